export interface CrashReporter {
  start(): void;
  record(error: Error): void;
  /** An empty id clears it. */
  identify(accountId: string): void | Promise<unknown>;
}
