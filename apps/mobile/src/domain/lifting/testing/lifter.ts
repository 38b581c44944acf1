import {
  derivedId,
  type LiftLog,
  type LiftPreferences,
  type LiftProgramId,
  type LiftTaper,
  type MainLift,
  type PlannedLift,
  type PrescribedSet,
} from '@rlt/records';

import {
  applyEdits,
  EMPTY_RECORDS,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../../records/recordSet';
import { calendarOf } from '../../schedule/timeline';
import { plusDays } from '../../time/civil';
import { fromKg, roundTo, type WeightUnit } from '../../units/units';
import { startingMaxes } from '../maxes';
import { prescribeLifts, type LiftPrescription } from '../prescribe';
import { weeklyLifts } from '../rotation';
import { changeMax, currentLoadsOf, type MaxChange } from '../currentLoads';

export const START = '2027-02-01';
const WEEKDAYS: Record<number, number[]> = { 2: [0, 3], 3: [0, 2, 4], 4: [0, 1, 3, 4] };

export interface LifterOptions {
  unit?: WeightUnit;
  days?: number;
  preferences?: LiftPreferences;
  /** The lighter running weeks, counted from 1. */
  cutbacks?: number[];
  weeks?: number;
  oneRepMaxKg?: Partial<Record<MainLift, number>>;
  /** Applied to every slot. */
  taper?: LiftTaper;
}

type Slot = Saved<PlannedLift>;
type Effort = (set: PrescribedSet) => Partial<PrescribedSet> | null;

/** One rep short on every work set of a lift. */
export const short =
  (lift: string): Effort =>
  (set) =>
    set.exercise === lift && set.role === 'work' ? { reps: set.reps - 1 } : {};

/** An athlete with lifts only, who goes through them one by one. */
export class Lifter {
  records: RecordSet = EMPTY_RECORDS;
  today = START;
  readonly unit: WeightUnit;

  constructor(
    program: LiftProgramId,
    readonly options: LifterOptions = {},
  ) {
    this.unit = options.unit ?? 'kg';
    const maxes = { squat: 200, bench: 100, deadlift: 220, press: 60, ...options.oneRepMaxKg };
    const body = { sex: 'female', birthYear: 1990, heightCm: 170, weightKg: 65 } as const;
    const account = {
      id: derivedId('User'),
      email: 'a@example.com',
      createdAt: `${START}T06:00:00Z`,
    };
    this.apply(
      putRecord('User', { ...account, ...body, units: 'metric', weightUnit: this.unit }),
      ...startingMaxes(program, maxes, START, this.unit),
    );
    this.enrol(program);
  }

  apply(...edits: Edit[]): void {
    this.records = applyEdits(this.records, edits);
  }

  enrol(program: LiftProgramId, taper = this.options.taper): void {
    const count = this.records.Enrollment.length;
    const enrollmentId = derivedId('Enrollment', count);
    const preferences = { ...this.options.preferences, liftsPerWeek: this.options.days };
    const slots = Array.from({ length: this.options.weeks ?? 12 }).flatMap((_, index) =>
      weeklyLifts(program, preferences, plusDays(START, index * 7)).map(
        ({ lifts, lowerBody }, day, week) => {
          const date = plusDays(this.today, index * 7 + (WEEKDAYS[week.length]?.[day] ?? 0));
          return putRecord('PlannedSession', {
            id: derivedId('PlannedSession', enrollmentId, date),
            enrollmentId,
            date,
            kind: 'lift',
            detail: { lifts, taper },
            lowerBody: lowerBody && taper !== 'upperOnly' && taper !== 'raceWeek',
            isHard: false,
            adjustment: 'none',
            status: 'planned',
          });
        },
      ),
    );
    this.apply(
      ...slots,
      putRecord('Enrollment', {
        id: enrollmentId,
        raceId: derivedId('Race'),
        runPlanId: 'none',
        liftProgramId: program,
        startDate: this.today,
        builtAt: new Date(Date.parse(this.today) + count).toISOString(),
        status: 'active',
        preferences,
        cutbacks: (this.options.cutbacks ?? []).map((week) => plusDays(START, 7 * (week - 1))),
        phases: [],
      }),
    );
  }

  /** The sessions from today on that have no log, with their sets. */
  ahead(most = Infinity): ({ slot: Slot } & LiftPrescription)[] {
    const prescriptions = prescribeLifts(this.records, this.today);
    const logged = new Set(this.records.SessionLog.map((log) => log.plannedSessionId));
    return calendarOf(this.records)
      .filter((slot) => slot.kind === 'lift')
      .filter(({ id, date }) => date >= this.today && !logged.has(id))
      .slice(0, most)
      .map((slot) => ({ slot, ...prescriptions.get(slot.id)! }));
  }

  /** Each coming session of a lift, as "reps×load" in the athlete's unit. */
  plan(exercise: string, role = 'work'): string[] {
    return this.ahead()
      .map(({ sets }) =>
        sets
          .filter((set) => set.exercise === exercise && set.role === role)
          .map((set) => `${set.reps}${set.allOut ? '+' : ''}×${this.shown(set.kg)}`)
          .join(' '),
      )
      .filter(Boolean);
  }

  /** Does the next session. `effort` changes a set, or leaves it out with null. */
  lift(
    effort: Effort = () => ({}),
    fields: Partial<LiftLog> = {},
    session = this.ahead(1)[0]!,
  ): Saved<LiftLog> {
    const { slot, sets: prescribed, place } = session;
    const sets = prescribed.flatMap((set, index) => {
      const change = effort(set);
      const { exercise, reps, kg } = { ...set, ...change };
      return change ? { exercise, reps, kg, index } : [];
    });
    const log: Saved<LiftLog> = {
      id: derivedId('SessionLog', slot.id),
      kind: 'lift',
      source: 'manual',
      date: slot.date,
      plannedSessionId: slot.id,
      taper: slot.detail.taper,
      unit: this.unit,
      place,
      prescribed,
      sets,
      ...fields,
    };
    this.apply(putRecord('SessionLog', log));
    this.today = plusDays(slot.date, 1);
    return log;
  }

  repeat(times: number, effort?: Effort): void {
    for (let i = 0; i < times; i++) this.lift(effort);
  }

  miss(): void {
    this.today = plusDays(this.ahead(1)[0]!.slot.date, 1);
  }

  liftState(exercise: string) {
    return currentLoadsOf(this.records, this.today).find((lift) => lift.exercise === exercise)!;
  }

  load(exercise: string): number {
    return this.shown(this.liftState(exercise).kg);
  }

  set(exercise: string, change: Partial<MaxChange>): Edit {
    const edit = changeMax(this.records, this.today, { ...this.liftState(exercise), ...change });
    this.apply(edit);
    return edit;
  }

  private shown(kg: number): number {
    return roundTo(fromKg(kg, this.unit), 0.001);
  }
}
