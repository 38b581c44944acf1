import type { Network } from './testPhone';

/** Holds every request and reply until a step moves it on, drops it or repeats it. */
export class UnreliableNetwork {
  readonly mishaps = { dropped: 0, repliesLost: 0, duplicated: 0 };
  private readonly inFlight: (() => unknown)[] = [];
  private faulty = true;

  constructor(
    private readonly server: Network,
    private readonly random: () => number,
  ) {}

  readonly send: Network = (url, init) =>
    new Promise((resolve, reject) => {
      if (!this.faulty) return resolve(this.server(url, init));
      const fail = (): void => reject(new TypeError('Network request failed'));
      init.signal?.addEventListener('abort', fail);
      this.inFlight.push(async () => {
        if (this.befalls('dropped')) return fail();
        if (this.befalls('duplicated')) this.inFlight.push(() => this.server(url, init));
        const reply = await this.server(url, init);
        this.inFlight.push(() => (this.befalls('repliesLost') ? fail() : resolve(reply)));
      });
    });

  /** Messages overtake one another. */
  async step(): Promise<void> {
    const [next] = this.inFlight.splice(Math.floor(this.random() * this.inFlight.length), 1);
    await next?.();
  }

  async heal(): Promise<void> {
    this.faulty = false;
    while (this.inFlight.length > 0) await this.step();
  }

  private befalls(mishap: keyof UnreliableNetwork['mishaps']): boolean {
    const happens = this.faulty && this.random() < 0.12;
    if (happens) this.mishaps[mishap]++;
    return happens;
  }
}
