import { derivedId, type Credentials, type RunLog } from '@rlt/records';

import { deleteRecord, putRecord, type Saved } from '@/domain/records/recordSet';

import type { OpenAccount } from '../openAccount';
import { Dice } from './dice';
import { daysFromNow, planEdits, runEdit } from './edits';
import { Ledger } from './ledger';
import { checkingSummaries, summarize } from './summaries';
import { OFFLINE, settle, TestPhone, type Network } from './testPhone';
import { UnreliableNetwork } from './unreliableNetwork';

const MINUTE = 60_000;
const CLOCK_ERRORS = [0, 24 * 60 * MINUTE, -24 * 60 * MINUTE, 4 * MINUTE, -4 * MINUTE];
/** Days from now: in the record set, long out of it, and in other years. */
const DATES = [0, 0, -1, -35, 40, -200, -420, 300];
const PLAN_DATES = [0, 31, 62];
const CONTESTED_IDS = [1, 2, 3, 4].map((n) => derivedId('SessionLog', 'contested', n));

export const serialOf = (log: RunLog): number => Math.round(log.run.km * 10);

/** One random history of three phones on one account. It needs Jest's fake `Date`. */
export class Simulation {
  readonly ledger = new Ledger();
  readonly network: UnreliableNetwork;
  readonly phones: TestPhone[];
  readonly savedPlans: string[] = [];
  readonly events = {
    launches: 0,
    signIns: 0,
    damaged: 0,
    failedSaves: 0,
    summariesGiven: 0,
    stepsInBacklog: 0,
  };
  falseSummaries = 0;
  private readonly server: Network;
  private readonly dice: Dice;
  private ids = 0;

  constructor(
    private readonly seed: number,
    server: Network,
    private readonly credentials: Credentials,
  ) {
    this.dice = new Dice(seed);
    this.server = checkingSummaries(server, (isTrue) => {
      this.events.summariesGiven++;
      if (!isTrue) this.falseSummaries++;
    });
    this.network = new UnreliableNetwork(this.server, this.dice.random);
    this.phones = [0, 1, 2].map(() => new TestPhone(this.server, this.dice.random, this.newId));
  }

  async run(steps: number): Promise<void> {
    for (const [index, phone] of this.phones.entries()) {
      phone.clockErrorMs = this.dice.pick(CLOCK_ERRORS);
      await phone.signInOrUp(index === 0 ? 'signup' : 'signin', this.credentials);
      phone.network = this.network.send;
    }
    for (let step = 0; step < steps; step++) {
      const phone = this.dice.pick(this.phones);
      // A forced sign-out can land in the tick after `revive` has answered.
      const account = (await this.revive(phone)) && phone.device.state.account;
      if (account) await this.act(phone, account);
      // Left unsettled, the next action lands in the middle of this one's writes.
      if (this.dice.random() < 0.7) await settle();
      jest.setSystemTime(Date.now() + Math.floor(this.dice.random() ** 4 * 3000));
      this.phones.forEach((each) => this.expectWholePlans(each));
    }
    await this.calmDown();
  }

  private readonly newId = (): string => derivedId('SessionLog', this.seed, this.ids++);

  private async act(phone: TestPhone, account: OpenAccount): Promise<void> {
    const soon = Math.floor(this.dice.random() * 12);
    if (account.progress.hasBacklog) this.events.stepsInBacklog++;
    await this.dice.doOneOf([
      [50, () => this.network.step()],
      [12, () => void account.loop.now()],
      [2, () => phone.fireTimers()],
      [4, () => this.write(phone, this.newId())],
      [14, () => this.write(phone, this.dice.pick(CONTESTED_IDS))],
      [6, () => this.derivedRecord(account)],
      [2, () => this.plan(account)],
      [4, () => (phone.writesUntilKill = soon)],
      [1, () => (phone.writesUntilFull = soon)],
      [3, () => (phone.writesUntilFull = Infinity)],
      [2, () => (phone.clockErrorMs = this.dice.pick(CLOCK_ERRORS))],
      [0.5, () => jest.setSystemTime(Date.now() + 20 * MINUTE)],
      [0.5, () => this.damage(phone)],
      [0.3, () => void phone.device.signOut().catch(() => {})],
      [4, () => void summarize(account).catch(() => {})],
      [1, () => Promise.race([this.tradeIn(phone, account).catch(() => {}), phone.killed])],
    ]);
    phone.network = this.network.send;
  }

  /** Syncs and signs out, so that the next sign-in is that of a new phone. */
  private async tradeIn(phone: TestPhone, account: OpenAccount): Promise<void> {
    phone.network = this.server;
    await account.syncAfresh();
    await summarize(account);
    await account.syncAfresh();
    await phone.device.signOut();
  }

  /** Restarts a killed app and signs in again where needed. False if it cannot be used yet. */
  private async revive(phone: TestPhone): Promise<boolean> {
    if (!phone.alive) {
      this.events.launches++;
      await phone.launch();
    }
    if (phone.alive && !phone.device.state.account) {
      this.events.signIns++;
      phone.writesUntilFull = Infinity;
      // A backlog is left for the unreliable network.
      phone.network = (url, init) => (url.includes('limit=') ? OFFLINE : this.server)(url, init);
      const entered = phone.device.signInOrUp('signin', this.credentials);
      await Promise.race([entered.then(() => phone.sync()), phone.killed]);
      phone.network = this.network.send;
    }
    return phone.alive && !!phone.device.state.account;
  }

  /** Creates, edits, moves to another month, or deletes. */
  private async write(phone: TestPhone, id: string): Promise<void> {
    const { account } = phone;
    const read = account.replica.history('SessionLog').catch(() => undefined);
    const logs = await Promise.race([read, phone.killed]);
    if (!logs || phone.device.state.account !== account) return;
    const seen = logs.find((log) => log.id === id) as RunLog | undefined;
    // The app derives an id from its record's day, so it never makes one that an older month holds.
    if (!seen && account.progress.hasBacklog && CONTESTED_IDS.includes(id)) return;
    const deletes = !!seen && this.dice.random() < 0.25;
    const attempt = this.ledger.begin(phone, id, deletes, seen && serialOf(seen));
    const date = daysFromNow(this.dice.pick(DATES));
    account
      .save([deletes ? deleteRecord('SessionLog', id) : runEdit(attempt.serial / 10, date, id)])
      .then(
        () => (attempt.outcome = 'saved'),
        () => {
          attempt.outcome = 'failed';
          this.events.failedSaves++;
        },
      );
  }

  /** Rewrites a record with the distance that this phone sees, which may be out of date. */
  private derivedRecord(account: OpenAccount): void {
    const logs = account.replica.records.SessionLog as Saved<RunLog>[];
    const log = this.dice.pick(logs.filter(({ id }) => CONTESTED_IDS.includes(id)));
    if (!log) return;
    const run = { ...log.run, effort: ((log.run.effort ?? 0) % 10) + 1 };
    account.save([putRecord('SessionLog', { ...log, run })], true).catch(() => {});
  }

  private plan(account: OpenAccount): void {
    const edits = planEdits(PLAN_DATES.map(daysFromNow), this.newId);
    account.save(edits).then(
      () => this.savedPlans.push(edits.at(-1)!.id),
      () => {},
    );
  }

  /** Spoils a value that holds nothing unsent, which no one could bring back. */
  private async damage(phone: TestPhone): Promise<void> {
    await settle();
    phone.kill();
    const keys = [...phone.disk.keys()];
    if (keys.some((key) => key.includes('/redo/'))) return;
    const backup = keys.filter((key) => /\/(SessionLog|head)/.test(key));
    const key = this.dice.pick(backup.filter((it) => !phone.disk.get(it)!.includes('"floor"')));
    if (!key) return;
    if (this.dice.random() < 0.3) phone.disk.delete(key);
    else phone.disk.set(key, phone.disk.get(key)!.slice(0, -1));
    this.ledger.forget(phone);
    this.events.damaged++;
  }

  private expectWholePlans(phone: TestPhone): void {
    const records = phone.device.state.account?.replica.records;
    for (const { id } of records?.Enrollment ?? []) {
      const sessions = records!.PlannedSession.filter((session) => session.enrollmentId === id);
      if (sessions.length !== PLAN_DATES.length) throw new Error('A plan lacks its sessions');
    }
  }

  private async calmDown(): Promise<void> {
    for (const phone of this.phones) phone.writesUntilKill = phone.writesUntilFull = Infinity;
    await this.network.heal();
    // A pass to send, one to find damage in old months, and one to receive.
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) {
      do {
        await settle();
        await this.revive(phone);
      } while (!(await phone.sync()) || phone.account.progress.hasBacklog);
      await phone.account.replica.history('SessionLog');
    }
  }
}
