interface Item {
  /** Each device's entry for it. */
  entries: Set<string>;
  /** `doubtful`: one phone deleted it while another may have been changing it. */
  state: 'kept' | 'deleted' | 'doubtful';
  touches: number;
}

const ALLOWED_COUNTS = { kept: [1], deleted: [0], doubtful: [0, 1] };

/** What the athlete really did: each set and run once, on however many devices they entered it. */
export class TrainingDiary {
  private readonly items = new Map<string, Item>();

  get size(): number {
    return this.items.size;
  }

  get enteredTwice(): number {
    return [...this.items.values()].filter(({ entries }) => entries.size > 1).length;
  }

  /** A device said that `entry` was saved. `name` tells which set or run it was. */
  entered(name: string, entry: string): void {
    const { entries = [], touches = 0 } = this.items.get(name) ?? {};
    const item = { entries: new Set([...entries, entry]), touches: touches + 1 };
    this.items.set(name, { ...item, state: 'kept' });
  }

  edited(entry: string): void {
    const item = this.itemOf(entry);
    item.touches++;
    if (item.state === 'deleted') item.state = 'doubtful';
  }

  deleted(entry: string): void {
    const item = this.itemOf(entry);
    item.state = item.touches === 1 ? 'deleted' : 'doubtful';
  }

  isAmong(name: string, counted: readonly string[]): boolean {
    return counted.some((entry) => this.items.get(name)?.entries.has(entry));
  }

  /** The sets and runs that a phone counts too often or not at all. */
  miscounted(counted: readonly string[]): string[] {
    return [...this.items].flatMap(([name, { entries, state }]) => {
      const times = counted.filter((entry) => entries.has(entry)).length;
      return ALLOWED_COUNTS[state].includes(times) ? [] : `${name}, ${state}: ${times} times`;
    });
  }

  private itemOf(entry: string): Item {
    const item = [...this.items.values()].find(({ entries }) => entries.has(entry));
    if (!item) throw new Error(`A phone shows ${entry}, which nobody entered`);
    return item;
  }
}
