import type { CivilDate, LiftProgramId, PlannedLift, PrescribedSet } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { calendarOf, currentEnrollment, logsOf } from '../schedule/timeline';
import type { WeightUnit } from '../units/units';
import { isTracked } from './exercises';
import { foldInputsOf, foldLifts, progressAfter, type LiftCheckpoint } from './fold';
import { loadOriginOf, type LoadOrigin } from './loadOrigins';
import { taperPausesProgress } from './programs';
import { inProgram, liftStateIn, withLiftState, type LiftProgress } from './progress';
import { afterWorkout, nextStep } from './progression';
import { accessorySets, exercisesOf, liftSets } from './sets';

export interface LiftPrescription {
  readonly sets: PrescribedSet[];
  /** Where each main lift's load came from. */
  readonly origins: LoadOrigin[];
}

export interface PrescribeOptions {
  checkpoint?: LiftCheckpoint;
  /** True for an upcoming session that will move no load. */
  isNeutral?: (session: Saved<PlannedLift>) => boolean;
  /** True for one that will not take place, so the next session gets its exercises. */
  isCleared?: (session: Saved<PlannedLift>) => boolean;
}

/** A screen reads a few sessions out of hundreds, so sets are worked out when first asked for. */
function prescription(
  program: LiftProgramId,
  progress: LiftProgress,
  session: PlannedLift,
  unit: WeightUnit,
  assumed: readonly string[] = [],
): LiftPrescription {
  const { taper } = session.detail;
  let sets: PrescribedSet[] | undefined;
  let origins: LoadOrigin[] | undefined;
  return {
    get sets() {
      return (sets ??= exercisesOf(program, progress, session).flatMap((exercise) =>
        isTracked(exercise)
          ? liftSets(program, exercise, liftStateIn(progress, exercise), unit, taper)
          : accessorySets(exercise, progress, unit, taper),
      ));
    },
    get origins() {
      return (origins ??= exercisesOf(program, progress, session)
        .filter(isTracked)
        .map((lift) => ({
          ...loadOriginOf(program, progress, lift, unit),
          taper,
          provisional: assumed.includes(lift),
        })));
    },
  };
}

/** The sets of every lift in the calendar, by session id. */
export function prescribeLifts(
  records: RecordSet,
  today: CivilDate,
  { checkpoint, isNeutral, isCleared }: PrescribeOptions = {},
): Map<string, LiftPrescription> {
  const inputs = foldInputsOf(records);
  const { unit } = inputs;
  const programs = new Map(records.Enrollment.map((plan) => [plan.id, plan.liftProgramId]));
  const usual = currentEnrollment(records, today)?.liftProgramId ?? '5/3/1';
  const programOf = (session: PlannedLift): LiftProgramId =>
    programs.get(session.enrollmentId) ?? usual;

  const steps = foldLifts(logsOf(records), inputs, today, checkpoint);
  const sessions = calendarOf(records).filter((session) => session.kind === 'lift');
  const logged = new Map(
    steps.flatMap(({ event, before }) =>
      'log' in event
        ? [[event.log.plannedSessionId, { before, unit: event.log.unit }] as const]
        : [],
    ),
  );

  const result = new Map<string, LiftPrescription>();
  const upcoming: Saved<PlannedLift>[] = [];
  for (const session of sessions) {
    const done = logged.get(session.id);
    if (!done && session.date >= today) {
      upcoming.push(session);
      continue;
    }
    const program = programOf(session);
    const then = inProgram(done?.before ?? progressAfter(steps, session.date), program);
    result.set(session.id, prescription(program, then, session, done?.unit ?? unit));
  }

  // Each upcoming session assumes that those before it get done.
  let progress = progressAfter(steps);
  let assumed: string[] = [];
  for (const session of upcoming) {
    const program = programOf(session);
    progress = inProgram(progress, program);
    result.set(session.id, prescription(program, progress, session, unit, assumed));
    if (isCleared?.(session)) continue;
    const exercises = exercisesOf(program, progress, session);
    progress = afterWorkout(progress, exercises);
    if (isNeutral?.(session) || taperPausesProgress(program, session.detail.taper)) continue;
    for (const lift of exercises.filter(isTracked)) {
      const before = liftStateIn(progress, lift);
      const after = program === '5/3/1' ? nextStep(before, lift, unit) : before;
      const known = program === '5/3/1' ? after.kg === before.kg : !!before.hold;
      if (!known && !assumed.includes(lift)) assumed = [...assumed, lift];
      if (after !== before) progress = withLiftState(progress, lift, after);
    }
  }
  return result;
}
