import {
  derivedId,
  LIFT_PROGRAM_IDS,
  type CivilDate,
  type LiftProgramId,
  type WeekPreferences,
} from '@rlt/records';

import { allRunPlans, runPlansFor } from '@/data/runPlans';

import { enroll } from '../../builder/enroll';
import { putRecord, type Edit } from '../../records/recordSet';
import { liftsPerWeekOptions } from '../../lifting/rotation';
import { ROUTINES, SWAPS } from '../../lifting/testing/routines';
import { finishLift, liftLogEdit, startLift, completeRemainingSets } from '../../logging/liftLog';
import { saveAbsence } from '../../offers/absence';
import { offersFor } from '../../offers/offers';
import { withEdits } from '../../offers/preview';
import { addReadings } from '../../readings/edits';
import { conflictsIn } from '../../schedule/conflicts';
import { proposeMove } from '../../schedule/moves';
import { calendarOf, currentEnrollment, raceOf } from '../../schedule/timeline';
import { plusDays, weekdayOf } from '../../time/civil';
import { isChangeable, setAdjustmentUndone } from '../choices';
import { trainingDayOn } from '../day';
import type { DayContext, DaySession } from '../types';
import { athleteOn, runLogged, START } from './scenes';

const PROGRAMS = [...LIFT_PROGRAM_IDS, '5/3/1', 'own'] as const;
const HOME_GYM = { barKg: 15, platesKg: [20, 20, 10, 5, 5, 2.5, 0.5] };

/** One invented athlete's block. The same seed always lives the same life. */
export class Season {
  context: DayContext;
  /** Every log that was saved, with its day. */
  readonly logged = new Map<string, CivilDate>();
  /** The days of the lifts whose conflict the athlete was warned of. */
  readonly warned = new Set<CivilDate>();
  /** What has happened so far, to prove that the test met each kind of event. */
  readonly events = new Set<string>();
  private state: number;
  private hasMissed = false;

  constructor(seed: number) {
    this.state = parseInt(derivedId('User', seed).slice(0, 7), 16) + 1;
    const plan = this.pick(allRunPlans());
    const liftProgram = this.pick(LIFT_PROGRAM_IDS);
    const startedOn = plusDays(START, -5 - this.below(9));
    const raceDate = plusDays(START, plan.weeks * 7 - 1 - this.pick([0, 0, 1, 4]));
    const equipment = seed % 3 ? undefined : HOME_GYM;
    if (equipment) this.events.add('plates');
    const user = { units: seed % 2 ? ('metric' as const) : ('imperial' as const), equipment };
    const oneRepMaxKg = { squat: 40 + this.below(160), press: 20 + this.below(60) };
    const basics = { startedOn, planId: plan.id, race: { date: raceDate }, user, oneRepMaxKg };
    this.context = athleteOn(startedOn, { ...basics, liftProgram });
    this.rebuild(plan.id, this.pick(PROGRAMS));
  }

  get raceDate(): CivilDate {
    const { records } = this.context;
    return raceOf(records, currentEnrollment(records))?.date ?? '';
  }

  private below(limit: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % limit;
  }

  private happens = (percent: number): boolean => this.below(100) < percent;

  private pick = <Item>(items: readonly Item[]): Item => items[this.below(items.length)]!;

  private save(edits: Edit[], event?: string): void {
    if (edits.length === 0) return;
    if (event) this.events.add(event);
    this.context = withEdits(this.context, edits);
    for (const edit of edits) {
      if (edit.type === 'SessionLog' && edit.data) this.logged.set(edit.id, edit.data.date);
    }
  }

  private rebuild(planId: string, liftProgram: LiftProgramId, delay = 0): void {
    const { records, today } = this.context;
    const race = raceOf(records, currentEnrollment(records))!;
    const preferences: WeekPreferences = {
      longRunDay: this.pick([5, 6, 6, 2]),
      daysOff: this.pick([[], [], [0], [4], [0, 4]]),
      liftsPerWeek: this.pick(liftsPerWeekOptions(liftProgram).filter((days) => days < 5)),
      swaps: this.pick([undefined, ...SWAPS]),
      routine: this.pick(ROUTINES),
    };
    const built = enroll(records, {
      today,
      builtAt: `${today}T07:00:00.000Z`,
      race: { ...race, date: plusDays(race.date, delay) },
      plan: allRunPlans().find(({ id }) => id === planId)!,
      liftProgram,
      preferences,
    });
    if (!built.ok) return;
    this.save(built.edits, liftProgram === 'own' ? 'own routine' : preferences.swaps && 'swaps');
    // The builder warns once for each weekday.
    for (const { lift } of conflictsIn(calendarOf(this.context.records))) {
      const isWarned = built.warnings.some(({ date }) => weekdayOf(date) === weekdayOf(lift.date));
      if (isWarned) this.warned.add(lift.date);
    }
  }

  private changePlan(): void {
    const { distance } = trainingDayOn(this.context, this.context.today).position!.race;
    const plan = this.pick(runPlansFor(distance));
    const before = this.context;
    this.rebuild(plan.id, this.pick(PROGRAMS), this.pick([0, 0, 7]));
    if (this.context !== before) this.events.add('plan change');
  }

  private move(): void {
    const { records, today } = this.context;
    const [session] = trainingDayOn(this.context, plusDays(today, this.below(5))).sessions.slice(
      -1,
    );
    const move = session && proposeMove(records, today, session.id, plusDays(today, this.below(7)));
    if (!move || move.verdict === 'refused') return;
    for (const { lift } of move.warnings) this.warned.add(lift.date);
    this.save(move.edits, `${move.verdict} move`);
  }

  private fallAbsent(): void {
    const { records, today: from } = this.context;
    const reason = this.pick(['ill', 'away'] as const);
    const mode = this.pick(['clear', 'lighten'] as const);
    const id = derivedId('Absence', from);
    const to = plusDays(from, this.below(8));
    this.save(saveAbsence(records, { id, reason, mode, from, to }), reason);
  }

  /** The morning: readings, whatever life brings, and answers to the day's offers. */
  wake(): void {
    const readings = {
      date: this.context.today,
      hrvMs: 45 + this.below(35),
      restingHr: 47 + this.below(7),
      // Short nights make 28% of scored days red, as real readings do.
      sleepMin: 250 + this.below(210),
    };
    if (this.happens(85)) this.save(addReadings([], [readings], 'file'));
    if (this.happens(1)) this.changePlan();
    if (this.happens(1)) this.fallAbsent();
    if (this.happens(6)) this.move();

    const { sessions } = trainingDayOn(this.context, this.context.today);
    const isEased = sessions.some(({ adjustment }) => adjustment === 'eased');
    if (isEased) this.events.add('red day');
    if (this.happens(10))
      this.save(setAdjustmentUndone(this.context.records, sessions, true), 'undo');
    if ((isEased || this.hasMissed) && this.happens(60)) {
      const [offer] = offersFor(this.context, 1);
      if (offer?.actions.length) this.save(this.pick(offer.actions).edits, offer.kind);
    }
  }

  private logOf(session: DaySession): Edit {
    if (session.kind === 'run') return runLogged(session.date, {}, session);
    const start = { id: derivedId('SessionLog', session.id), date: session.date };
    const log = finishLift(completeRemainingSets(startLift(this.context.records, session, start)));
    const struggles = this.happens(15);
    const sets = log.sets.map((set) => (struggles ? { ...set, reps: set.reps - 1 } : set));
    return liftLogEdit({ ...log, sets });
  }

  /** Does most of the day's work. Returns true after a hard run that the plan did not ask for. */
  train(): boolean {
    const { today, records } = this.context;
    const { sessions } = trainingDayOn(this.context, today);
    const open = sessions.filter(isChangeable);
    const done = open.filter(() => this.happens(85));
    const racesAFriend = !sessions.some(({ kind }) => kind === 'run') && this.happens(3);
    const extra = racesAFriend ? [runLogged(today, { km: 8, effort: 9 })] : [];
    this.save([...done.map((session) => this.logOf(session)), ...extra]);
    this.hasMissed = done.length < open.length || racesAFriend;
    if (this.below(400) === 0) {
      const user = records.User[0]!;
      const units = user.units === 'metric' ? 'imperial' : 'metric';
      this.save([putRecord('User', { ...user, units })], 'unit change');
    }
    return racesAFriend;
  }

  sleep(): void {
    this.context = { ...this.context, today: plusDays(this.context.today, 1) };
  }
}
