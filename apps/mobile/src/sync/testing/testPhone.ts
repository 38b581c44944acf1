import { randomUUID } from 'node:crypto';

import type { Credentials } from '@rlt/records';

import { inProcessLocks, type KeyValue } from '@/data/storage/keyValue';

import { Device } from '../device';
import type { OpenAccount } from '../openAccount';
import type { DevicePorts } from '../ports';

export type Network = DevicePorts['fetch'];

export const OFFLINE: Network = () => Promise.reject(new TypeError('Network request failed'));

const NEVER = new Promise<never>(() => {});

/** Lets everything run that waits only on storage. */
export const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

interface Timer {
  work(): void;
  ms: number;
}

/** The real engine on a simulated phone, whose disk, clock, network and life a test controls. */
export class TestPhone {
  readonly disk = new Map<string, string>();
  readonly reports: unknown[] = [];
  /** Timers never fire by themselves. */
  readonly timers = new Set<Timer>();
  readonly traffic = { read: 0, written: 0 };
  keychain: string | null = null;
  build = 'first';
  readsOlderSummaries = false;
  clockErrorMs = 0;
  foreground = true;
  /** Writes that succeed before the disk is full. */
  writesUntilFull = Infinity;
  /** Writes that finish before the app is killed. The next one is torn. */
  writesUntilKill = Infinity;
  device!: Device;
  /** Settles when the running app is killed. */
  killed!: Promise<void>;
  private life = { alive: false, end: () => {}, locks: inProcessLocks() };

  constructor(
    public network: Network,
    private readonly random: () => number = Math.random,
    private readonly newId: () => string = randomUUID,
  ) {}

  get alive(): boolean {
    return this.life.alive;
  }

  get account(): OpenAccount {
    const { account } = this.device.state;
    if (!account) throw new Error('No one is signed in');
    return account;
  }

  /** Starts the app afresh from its disk, killing the one that is running. */
  async launch(): Promise<this> {
    this.kill();
    const life = { alive: true, end: () => {}, locks: inProcessLocks() };
    this.life = life;
    this.killed = new Promise((resolve) => (life.end = resolve));
    this.device = this.openTab();
    await Promise.race([this.device.resume(), this.killed]);
    return this;
  }

  kill(): void {
    this.life.alive = false;
    this.life.end();
    this.timers.clear();
  }

  /** Launches, signs in or up, and waits for the first sync. */
  async signInOrUp(kind: 'signin' | 'signup', credentials: Credentials): Promise<this> {
    if (!this.alive) await this.launch();
    await this.device.signInOrUp(kind, credentials);
    await this.sync();
    return this;
  }

  sync(): Promise<boolean> {
    return this.account.loop.now();
  }

  fireTimers(): void {
    for (const timer of [...this.timers]) if (this.timers.delete(timer)) timer.work();
  }

  /** Another copy of the engine on the same storage and locks, as a second browser tab is. */
  openTab(): Device {
    const { life } = this;
    const ifAlive = <Result>(work: () => Result): Promise<Awaited<Result>> =>
      life.alive ? Promise.resolve().then(() => (life.alive ? work() : NEVER) as never) : NEVER;
    return new Device({
      storage: this.storage(ifAlive, life.locks),
      vault: {
        read: () => ifAlive(() => this.keychain),
        write: (text) => ifAlive(() => this.apply([() => (this.keychain = text)])),
        clear: () => ifAlive(() => this.apply([() => (this.keychain = null)])),
      },
      serverUrl: 'https://server.test',
      build: this.build,
      canReadSummary: () => this.readsOlderSummaries,
      fetch: (url, init) => ifAlive(() => this.network(url, init)),
      now: () => Date.now() + this.clockErrorMs,
      later: (work, ms) => {
        const timer = { work, ms };
        if (life.alive) this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
      random: this.random,
      newId: this.newId,
      isForeground: () => this.foreground,
      report: (error) => void this.reports.push(error),
    });
  }

  private storage(
    ifAlive: <Result>(work: () => Result) => Promise<Awaited<Result>>,
    exclusive: KeyValue['exclusive'],
  ): KeyValue {
    const { disk, traffic } = this;
    return {
      read: (keys) =>
        ifAlive(() =>
          keys.map((key) => {
            traffic.read += disk.get(key)?.length ?? 0;
            return disk.get(key);
          }),
        ),
      write: (values) =>
        ifAlive(() => {
          if (this.writesUntilFull-- <= 0) throw new Error('database or disk is full');
          for (const [, text] of values) traffic.written += text.length;
          return this.apply(values.map((value) => () => disk.set(...value)));
        }),
      remove: (keys) => ifAlive(() => this.apply(keys.map((key) => () => disk.delete(key)))),
      keys: () => ifAlive(() => [...disk.keys()]),
      exclusive,
    };
  }

  /** A kill leaves any part of a batch behind, in no order, as AsyncStorage can on iOS. */
  private async apply(steps: (() => unknown)[]): Promise<void> {
    const torn = this.writesUntilKill-- <= 0;
    for (const step of steps) if (!torn || this.random() < 0.5) step();
    if (!torn) return;
    this.writesUntilKill = Infinity;
    this.kill();
    return NEVER;
  }
}
