import {
  BANDS,
  derivedId,
  LIFT_PROGRAM_IDS,
  RECORD_TYPES,
  type CivilDate,
  type Credentials,
  type PrescribedSet,
  type SessionLog,
} from '@rlt/records';
import type { Tap } from '@rlt/watch';

import { runPlanById } from '@/data/runPlans';
import { enroll } from '@/domain/builder/enroll';
import { trainingDayOn } from '@/domain/day/day';
import type { DayContext, DayLift } from '@/domain/day/types';
import { deleteRecord, putRecord, type Edit, type Saved } from '@/domain/records/recordSet';
import { applyChange, applySet } from '@/domain/logging/applySet';
import { finishLift, nextIndex, withoutSet, withSet } from '@/domain/logging/liftLog';
import { setLinesOf } from '@/domain/logging/setLines';
import { newRunLog } from '@/domain/logging/runLog';
import { currentChoices } from '@/domain/running/changePlan';
import { applyToDuplicates } from '@/domain/schedule/timeline';
import { datesIn, plusDays } from '@/domain/time/civil';
import { applyTap } from '@/domain/watch/applyTap';
import { prescriptionText } from '@/domain/watch/prescription';
import { liftForWatch, remainingSetsOf, type RemainingSet } from '@/domain/watch/watchLift';

import { newAthlete } from '../../../../../tools/sample/athlete';
import { readingsForBand } from '../../../../../tools/sample/readings';
import { Dice } from './dice';
import { daysFromNow } from './edits';
import { OFFLINE, settle, TestPhone, type Network } from './testPhone';
import { TrainingDiary } from './trainingDiary';
import { UnreliableNetwork } from './unreliableNetwork';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A run's duration is its serial number, which no edit here changes. */
const entriesIn = (log: SessionLog): string[] =>
  log.kind === 'run' ? [`run ${log.run.durationSec}`] : log.sets.map(({ id }) => id!);

const setName = (date: CivilDate, { exercise, role }: PrescribedSet, n: number): string =>
  `${date} ${exercise} ${role === 'warmup' ? 'warm-up' : 'set'} ${n}`;

/** Some days of one athlete, who logs, edits and rebuilds on three phones and a watch. */
export class TrainingSimulation {
  readonly diary = new TrainingDiary();
  readonly phones: TestPhone[];
  readonly events = { rebuilds: 0, watchSets: 0, edits: 0, deletions: 0 };
  private readonly dice: Dice;
  private readonly network: UnreliableNetwork;
  private readonly firstDay = daysFromNow(0);
  private readonly ranKm = new Map<CivilDate, number>();
  private shown: { session: string; prescription?: string; sets: RemainingSet[] } | undefined;
  private taps: { name: string; tap: Tap }[] = [];
  private serial = 0;

  constructor(
    private readonly seed: number,
    private readonly server: Network,
    private readonly credentials: Credentials,
  ) {
    this.dice = new Dice(seed);
    this.network = new UnreliableNetwork(server, this.dice.random);
    this.phones = [0, 1, 2].map(() => new TestPhone(server, this.dice.random, this.newId));
  }

  async run(days: number, stepsADay: number): Promise<void> {
    await this.signUp();
    for (let day = 0; day < days; day++) {
      for (let step = 0; step < stepsADay; step++) {
        await this.act(this.dice.pick(this.phones));
        await this.staySignedIn();
        jest.setSystemTime(Date.now() + 1000);
      }
      this.shown = undefined;
      jest.setSystemTime(Date.now() + DAY_MS);
    }
    await this.deliverTaps();
    await this.network.heal();
    for (const phone of this.phones) phone.network = this.server;
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) {
      await this.staySignedIn();
      await phone.sync();
    }
  }

  /** The logs as the phone's days show them. */
  logsOn(phone: TestPhone): Saved<SessionLog>[] {
    const context = this.contextOf(phone);
    return datesIn({ from: this.firstDay, to: context.today }).flatMap((date) => {
      const { sessions, extraLogs } = trainingDayOn(context, date);
      return [...sessions.flatMap(({ log }) => log ?? []), ...extraLogs];
    });
  }

  miscountedOn(phone: TestPhone): string[] {
    return this.diary.miscounted(this.entriesOn(phone));
  }

  private entriesOn(phone: TestPhone): string[] {
    return this.logsOn(phone).flatMap(entriesIn);
  }

  private readonly newId = (): string => derivedId('SessionLog', this.seed, this.serial++);

  private async signUp(): Promise<void> {
    const [first, ...others] = this.phones;
    await first!.signInOrUp('signup', this.credentials);
    const athlete = newAthlete({
      startedOn: this.firstDay,
      planId: '5k-advanced-5',
      liftProgram: this.dice.pick(LIFT_PROGRAM_IDS),
    });
    const edits = RECORD_TYPES.flatMap((type) => athlete[type].map((one) => putRecord(type, one)));
    await this.save(first!, edits);
    await first!.sync();
    for (const phone of others) await phone.signInOrUp('signin', this.credentials);
    for (const phone of this.phones) phone.network = this.network.send;
  }

  /** A repeated refresh that arrives very late ends its sign-in. */
  private async staySignedIn(): Promise<void> {
    await settle();
    for (const phone of this.phones.filter(({ device }) => !device.state.account)) {
      const { network } = phone;
      phone.network = this.server;
      await phone.signInOrUp('signin', this.credentials);
      phone.network = network;
    }
  }

  private act(phone: TestPhone): Promise<void> {
    const { dice } = this;
    return dice.doOneOf([
      [25, () => this.network.step()],
      [5, () => void phone.account.loop.now()],
      [6, () => this.syncFully(phone)],
      [2, () => (phone.network = dice.pick([OFFLINE, this.network.send]))],
      [3, () => this.logRun(phone, 'planned')],
      [0.5, () => this.logRun(phone, 'extra')],
      [14, () => this.logSet(phone)],
      [1, () => this.addSet(phone)],
      [0.5, () => this.finish(phone)],
      [2, () => this.edit(phone)],
      [1.5, () => this.delete(phone)],
      [1.5, () => this.rebuild(phone)],
      [1, () => this.save(phone, readingsForBand(dice.pick(BANDS), daysFromNow(0)))],
      [2, () => this.briefWatch()],
      [6, () => this.tapWatch()],
      [1, () => this.deliverTaps()],
    ]);
  }

  private contextOf({ account }: TestPhone): DayContext {
    return { records: account.replica.records, today: daysFromNow(0), healthAccess: 'unavailable' };
  }

  private async save({ account }: TestPhone, edits: Edit[]): Promise<void> {
    await account.save(applyToDuplicates(account.replica.records, edits));
  }

  private async syncFully(phone: TestPhone): Promise<void> {
    let isDone = false;
    void phone.sync().then(() => (isDone = true));
    while (!isDone) await this.network.step().then(settle);
  }

  /** The day's run has one distance, whichever plan a phone holds. */
  private async logRun(phone: TestPhone, kind: 'planned' | 'extra'): Promise<void> {
    const context = this.contextOf(phone);
    const date = context.today;
    const runs = trainingDayOn(context, date).sessions.filter((one) => one.kind === 'run');
    const session = kind === 'planned' ? runs.find(({ log }) => !log) : undefined;
    if (kind === 'planned' && !session) return;
    if (session && !this.ranKm.has(date)) this.ranKm.set(date, session.run.km);
    const durationSec = 1800 + this.serial;
    const run = { km: session ? this.ranKm.get(date)! : 4, durationSec, effort: 5 };
    const log = newRunLog(this.newId(), { date, run, session });
    await this.save(phone, [putRecord('SessionLog', log)]);
    this.diary.entered(session ? `${date} run` : `${date} extra ${log.id}`, entriesIn(log)[0]!);
  }

  private openLift(phone: TestPhone): DayLift | undefined {
    const lift = liftForWatch(this.contextOf(phone), Date.now());
    return lift?.status === 'done' ? undefined : lift;
  }

  private async logSet(phone: TestPhone): Promise<void> {
    const lift = this.openLift(phone);
    if (!lift) return;
    const sheet = lift.log ?? { prescribed: lift.sets, sets: [] };
    const { planned, index, n } = setLinesOf(sheet)[nextIndex(sheet) ?? -1] ?? {};
    if (!planned) return;
    const report = { ...planned, id: this.newId(), at: Date.now(), index: index! };
    await this.save(phone, applySet(this.contextOf(phone), { sessionId: lift.id }, report)!.edits);
    this.diary.entered(setName(lift.date, planned, n!), report.id);
  }

  private change(phone: TestPhone, logId: string, change: Parameters<typeof applyChange>[3]) {
    const act = { id: this.newId(), at: Date.now() };
    return this.save(phone, applyChange(this.contextOf(phone), { logId }, act, change).edits);
  }

  private async addSet(phone: TestPhone): Promise<void> {
    const { log } = this.openLift(phone) ?? {};
    if (!log) return;
    const set = { id: this.newId(), exercise: 'curl', reps: 10, kg: 20 };
    await this.change(phone, log.id, (lift) => withSet(lift, set));
    this.diary.entered(`${log.date} added ${set.id}`, set.id);
  }

  private async finish(phone: TestPhone): Promise<void> {
    const { log } = this.openLift(phone) ?? {};
    if (log) await this.change(phone, log.id, finishLift);
  }

  private async edit(phone: TestPhone): Promise<void> {
    const log = this.dice.pick(this.logsOn(phone));
    const entry = log && this.dice.pick(entriesIn(log));
    if (!entry) return;
    const figure = this.dice.pick([2, 3, 4, 6, 7]);
    await (log.kind === 'run'
      ? this.save(phone, [putRecord('SessionLog', { ...log, run: { ...log.run, effort: figure } })])
      : this.change(phone, log.id, (lift) => ({
          ...lift,
          sets: lift.sets.map((set) => (set.id === entry ? { ...set, reps: figure } : set)),
        })));
    this.diary.edited(entry);
    this.events.edits++;
  }

  private async delete(phone: TestPhone): Promise<void> {
    const log = this.dice.pick(this.logsOn(phone));
    if (!log) return;
    const entries = entriesIn(log);
    const isWhole = log.kind === 'run' || this.dice.random() < 0.25;
    const gone = isWhole ? entries : entries.slice(-1);
    await (isWhole
      ? this.save(phone, [deleteRecord('SessionLog', log.id)])
      : this.change(phone, log.id, (lift) => withoutSet(lift, entries.length - 1)));
    gone.forEach((entry) => this.diary.deleted(entry));
    this.events.deletions++;
  }

  private async rebuild(phone: TestPhone): Promise<void> {
    const { records, today } = this.contextOf(phone);
    const choices = currentChoices(records, runPlanById)!;
    const change = this.dice.pick([
      { liftProgram: this.dice.pick(LIFT_PROGRAM_IDS) },
      { preferences: { longRunDay: this.dice.pick([2, 5, 6]) } },
      { race: { ...choices.race, date: plusDays(choices.race.date, 1) } },
    ]);
    const builtAt = new Date().toISOString();
    const built = enroll(records, { ...choices, ...change, today, builtAt });
    if (!built.ok) return;
    await this.save(phone, built.edits);
    this.events.rebuilds++;
  }

  /** The watch belongs to the first phone, and hears from it only once it has nothing to tell. */
  private briefWatch(): void {
    if (this.taps.length > 0) return;
    const phone = this.phones[0]!;
    const lift = this.openLift(phone);
    this.shown = lift && {
      session: lift.id,
      prescription: prescriptionText(phone.account.replica.records, lift),
      sets: remainingSetsOf(lift, phone.account.replica.records),
    };
  }

  private tapWatch(): void {
    const set = this.shown?.sets.shift();
    if (!set) return;
    const { session, prescription } = this.shown!;
    const { index, exercise, reps, kg } = set;
    const account = this.phones[0]!.account.identity.userId;
    const made = { id: this.newId(), account, session, prescription, at: Date.now() };
    this.taps.push({
      name: setName(daysFromNow(0), set, set.n),
      tap: { ...made, kind: 'set', set: { index, exercise, reps, kg } },
    });
  }

  private async deliverTaps(): Promise<void> {
    const phone = this.phones[0]!;
    for (const { name, tap } of this.taps.splice(0)) {
      const { edits } = applyTap(this.contextOf(phone), tap);
      if (edits.length === 0 && this.diary.isAmong(name, this.entriesOn(phone))) continue;
      await this.save(phone, edits);
      this.diary.entered(name, tap.id);
      this.events.watchSets++;
    }
  }
}
