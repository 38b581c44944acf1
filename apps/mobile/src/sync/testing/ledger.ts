/** One attempt to write a record. A run's distance is its serial, so any copy can be traced. */
export interface Attempt {
  serial: number;
  id: string;
  deletes: boolean;
  /** `unknown` when the app was killed before the save answered. */
  outcome: 'saved' | 'failed' | 'unknown';
  /** Every attempt that its author had already seen or made. */
  after: Set<Attempt>;
}

/** Knows nothing of stamps: only who had seen what, which is enough to tell a loss from a conflict. */
export class Ledger {
  private readonly attempts: Attempt[] = [];
  private readonly authors = new Map<Attempt, unknown>();

  begin(author: unknown, id: string, deletes: boolean, seenSerial?: number): Attempt {
    const known = this.attempts.filter(
      (earlier) =>
        earlier.id === id &&
        (earlier.serial === seenSerial ||
          (this.authors.get(earlier) === author && earlier.outcome === 'saved')),
    );
    const after = new Set(known.flatMap((earlier) => [earlier, ...earlier.after]));
    const attempt: Attempt = {
      serial: this.attempts.length + 1,
      id,
      deletes,
      outcome: 'unknown',
      after,
    };
    this.attempts.push(attempt);
    this.authors.set(attempt, author);
    return attempt;
  }

  /** A phone that has lost a shard no longer knows what it wrote there. */
  forget(author: unknown): void {
    for (const [attempt, by] of this.authors) if (by === author) this.authors.delete(attempt);
  }

  get savedCount(): number {
    return this.attempts.filter(({ outcome }) => outcome === 'saved').length;
  }

  /** The ids whose final state is not a write that no saved write came after. */
  losses(finalSerials: Map<string, number>): string[] {
    return [...new Set(this.attempts.map(({ id }) => id))].filter((id) => {
      const made = this.attempts.filter((it) => it.id === id && it.outcome !== 'failed');
      const saved = made.filter(({ outcome }) => outcome === 'saved');
      const serial = finalSerials.get(id);
      if (serial === undefined && saved.length === 0) return false;
      return !made
        .filter((attempt) => (serial === undefined ? attempt.deletes : attempt.serial === serial))
        .some((winner) => !saved.some(({ after }) => after.has(winner)));
    });
  }
}
