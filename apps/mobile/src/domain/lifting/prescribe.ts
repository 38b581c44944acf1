import type { CivilDate, LiftProgramId, PlannedLift, PrescribedSet } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { calendarOf, currentEnrollment, logsOf } from '../schedule/timeline';
import { unitsOf, type WeightUnit } from '../units/units';
import type { LiftCheckpoint } from './checkpoint';
import { isTracked } from './exercises';
import { afterEvent, eventsOf, isUnderWay, liftLogsOf, type LiftEvent } from './history';
import { loadOriginOf, type LoadOrigin } from './loadOrigins';
import { taperPausesProgress } from './programs';
import { inProgram, NO_PROGRESS, liftStateIn, withLiftState, type LiftProgress } from './progress';
import { afterWorkout, nextStep } from './progression';
import { accessorySets, exercisesOf, liftSets } from './sets';

export interface LiftPrescription {
  readonly sets: PrescribedSet[];
  /** Where each main lift's load came from. */
  readonly origins: LoadOrigin[];
}

export interface PrescribeOptions {
  checkpoint?: LiftCheckpoint;
  /** Marks sessions still to come that will not count. */
  isNeutral?: (session: Saved<PlannedLift>) => boolean;
  /** Marks those that will not take place, so that the next one takes their turn. */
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
  const unit = unitsOf(records.User[0]).weight;
  const defaults = { enrollments: records.Enrollment, unit };
  const programs = new Map(records.Enrollment.map((plan) => [plan.id, plan.liftProgramId]));
  const usual = currentEnrollment(records, today)?.liftProgramId ?? '5/3/1';
  const programOf = (session: PlannedLift): LiftProgramId =>
    programs.get(session.enrollmentId) ?? usual;

  const logs = liftLogsOf(logsOf(records));
  const events = eventsOf(logs, records.TrainingMax).filter(
    (event) => !('log' in event && isUnderWay(event.log, today)),
  );
  const logged = new Set(events.map((event) => 'log' in event && event.log.plannedSessionId));
  const sessions = calendarOf(records).filter((session) => session.kind === 'lift');
  const byId = new Map(sessions.map((session) => [session.id, session]));
  const open = sessions.filter((session) => !logged.has(session.id));
  const missed = open.filter((session) => session.date < today);

  const result = new Map<string, LiftPrescription>();
  let progress = NO_PROGRESS;
  let unused = checkpoint;
  function prescribePast(session: Saved<PlannedLift>, unitThen = unit): void {
    const program = programOf(session);
    result.set(session.id, prescription(program, inProgram(progress, program), session, unitThen));
  }
  // Older months may be in the record set in part, so the checkpoint replaces what they add up to.
  function reach(date: CivilDate): void {
    if (unused && date >= unused.before) [progress, unused] = [unused.progress, undefined];
  }
  function passMissed(before?: LiftEvent): void {
    for (let first = missed[0]; first && (!before || first.date < before.date); first = missed[0]) {
      reach(first.date);
      prescribePast(first);
      missed.shift();
    }
  }
  for (const event of events) {
    passMissed(event);
    reach(event.date);
    const session = 'log' in event && byId.get(event.log.plannedSessionId ?? '');
    if (session) prescribePast(session, event.log.unit);
    progress = afterEvent(progress, event, defaults);
  }
  passMissed();
  reach(today);

  // The rest assume that each session before them gets done.
  let assumed: string[] = [];
  for (const session of open.filter(({ date }) => date >= today)) {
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
