/** The ways in which the system starts the app with no screen. It may stop it once `work` settles. */
export interface WakeUps {
  onWatchMessage(work: (message: unknown) => Promise<void>): void;
  onInterval(work: () => Promise<void>): void;
  /** Kept by the system from one launch to the next. */
  setIntervalOn(on: boolean): Promise<void>;
}
