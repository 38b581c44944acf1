import type { DevicePorts } from './ports';

export const POLL_MS = 5000;
/** Leaves another phone's change 10 s of the 30 that it may take. */
export const SLOWEST_POLL_MS = 20_000;
/** The wait doubles each time this many rounds in a row have brought nothing. */
const QUIET_ROUNDS = 6;
/** Lets the saves of one action go in one push. */
const AFTER_SAVE_MS = 200;
/** Between two rounds of one long job, so that the screen has a turn. */
const BREATHER_MS = 300;
/** Even after a 15 s timeout, the longest delay lets a change arrive within 30 s. */
const RETRY_MS = { first: 1000, longest: 10_000 };

type Ports = Pick<DevicePorts, 'later' | 'random' | 'isForeground'>;

/** Decides when to sync: soon after a save, every few seconds while open, and less often
 * when nothing changes or rounds fail. */
export class SyncLoop {
  stopped = false;
  private failures = 0;
  private quietRounds = 0;
  private holds = 0;
  private cancelTimer: (() => void) | undefined;
  private running: Promise<boolean> | undefined;
  private queued: Promise<boolean> | undefined;

  /** `round` never throws; it returns false for a failure. */
  constructor(
    private readonly ports: Ports,
    private readonly round: () => Promise<boolean>,
    private readonly hasWorkLeft: () => boolean = () => false,
  ) {}

  /** Returns the outcome of a round that starts after this call. Rounds never overlap. */
  now(): Promise<boolean> {
    if (this.stopped) return Promise.resolve(false);
    if (this.running) {
      return (this.queued ??= this.running.then(() => {
        this.queued = undefined;
        return this.now();
      }));
    }
    this.cancelTimer?.();
    return (this.running = this.round().then((succeeded) => {
      this.running = undefined;
      this.quietRounds++;
      this.failures = succeeded ? 0 : this.failures + 1;
      if (this.ports.isForeground()) this.wait(succeeded ? this.pollMs() : this.backoffMs());
      return succeeded;
    }));
  }

  /** Something has changed, so more is likely to. */
  noteActivity(): void {
    this.quietRounds = 0;
  }

  afterSave(): void {
    this.noteActivity();
    // Timers stop in the background, where the watch still delivers sets.
    if (!this.ports.isForeground()) void this.now();
    else if (this.holds > 0) return;
    else if (this.running && this.failures === 0) void this.now();
    else if (this.failures === 0) this.wait(AFTER_SAVE_MS);
  }

  /** For many saves in a row: they wait in the stored queue, and one round at the end sends them. */
  async heldDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    this.holds++;
    if (this.isPaused) this.cancelTimer?.();
    try {
      return await work();
    } finally {
      this.holds--;
      if (this.ports.isForeground()) this.wait(AFTER_SAVE_MS);
      else void this.now();
    }
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  /** A hold never stops the work that is left, since the holder may be waiting for it. */
  private get isPaused(): boolean {
    return this.holds > 0 && !this.hasWorkLeft();
  }

  private pollMs(): number {
    if (this.hasWorkLeft()) return BREATHER_MS;
    return Math.min(SLOWEST_POLL_MS, POLL_MS * 2 ** Math.floor(this.quietRounds / QUIET_ROUNDS));
  }

  /** Jitter keeps every phone from returning at once after an outage. */
  private backoffMs(): number {
    const ceiling = Math.min(RETRY_MS.longest, RETRY_MS.first * 2 ** (this.failures - 1));
    return ceiling * (0.5 + this.ports.random() / 2);
  }

  private wait(ms: number): void {
    this.cancelTimer?.();
    if (this.stopped || this.isPaused) return;
    this.cancelTimer = this.ports.later(() => void this.now(), ms);
  }
}
