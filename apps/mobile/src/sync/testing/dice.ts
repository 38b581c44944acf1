export type Weighted = [weight: number, action: () => unknown];

/** Seeded chance, so that a history can be played again. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x9e3779b1) | 1;
  }

  readonly random = (): number => {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  };

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)]!;
  }

  /** Carries out one of the actions, the heavier ones more often. */
  async doOneOf(actions: readonly Weighted[]): Promise<void> {
    let roll = this.random() * actions.reduce((sum, [weight]) => sum + weight, 0);
    await actions.find(([weight]) => (roll -= weight) < 0)![1]();
  }
}
