export interface CrashReporter {
  record(error: Error): void;
  /** An empty id clears it. */
  identify(accountId: string): void | Promise<unknown>;
}
