import type { CivilDate, Enrollment, PlannedLift, PrescribedSet, ProgramPlace } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet, Saved } from '../records/recordSet';
import { calendarOf, currentEnrollment } from '../schedule/timeline';
import { afterCycleSession, inCycleWeek, weekOfLift } from './cycleProgress';
import { foldOf, progressAfter, type LiftCheckpoint } from './fold';
import { gymIn, gymOf, type Gym } from './gym';
import { loadOriginOf, type LoadOrigin } from './loadOrigins';
import { hasCycle } from './programs';
import { liftStateIn, withLiftStates, type LiftProgress, type LiftState } from './progress';
import { afterWorkout, withHeaviest } from './progression';
import { progressOnFor } from './progressOn';
import { sessionEntries, type SessionEntries } from './sessionEntries';
import { accessoryLoad, setsOf } from './sets';
import { inProgram } from './switching';
import { isRaceNear, rowsOf, taperPausesProgress } from './taper';
import { loadKey, workoutsOf, type Entry } from './workouts';

export interface LiftPrescription {
  readonly sets: PrescribedSet[];
  /** Where each main lift's load came from. */
  readonly origins: LoadOrigin[];
  readonly place: ProgramPlace;
}

export interface PrescribeOptions {
  checkpoint?: LiftCheckpoint;
  /** True for an upcoming session that will move no load. */
  isNeutral?: (session: Saved<PlannedLift>) => boolean;
  /** True for one that will not take place, so the next session gets its exercises. */
  isCleared?: (session: Saved<PlannedLift>) => boolean;
}

const entriesFor = (session: PlannedLift, build: Enrollment, at: LiftProgress): SessionEntries =>
  sessionEntries(
    build.liftProgramId,
    workoutsOf(build.liftProgramId, build.preferences),
    at,
    session,
  );

const liftsOf = ({ entries }: SessionEntries): Entry[] => entries.filter((e) => !e.isAccessory);

/** A screen reads a few sessions out of hundreds, so each is worked out when first asked for. */
function prescription(
  session: PlannedLift,
  build: Enrollment,
  progressThen: () => LiftProgress,
  gym: Gym,
  isProvisional?: (origin: LoadOrigin) => boolean,
): LiftPrescription {
  const { taper } = session.detail;
  const program = build.liftProgramId;
  let known: LiftPrescription | undefined;

  function workOut(): LiftPrescription {
    const progress = progressThen();
    const held = entriesFor(session, build, progress);
    return {
      sets: held.entries.flatMap((entry) => setsOf(progress, program, entry, gym, taper)),
      origins: liftsOf(held).map((lift) => {
        const origin = loadOriginOf(progress, program, lift, gym);
        return { ...origin, taper, provisional: !!isProvisional?.(origin) };
      }),
      place: hasCycle(program) ? { cycle: progress.cycle } : { workout: held.workout },
    };
  }

  return {
    get sets() {
      return (known ??= workOut()).sets;
    },
    get origins() {
      return (known ??= workOut()).origins;
    },
    get place() {
      return (known ??= workOut()).place;
    },
  };
}

/** A lift after a session that is still to come. Only a cycle's next loads can be foreseen. */
function assumedDone(
  progress: LiftProgress,
  { liftProgramId: program }: Enrollment,
  lift: Entry,
  { detail: { taper } }: PlannedLift,
  gym: Gym,
): LiftState {
  const before = liftStateIn(progress, program, lift, gym);
  const top = rowsOf(program, lift, weekOfLift(before, progress.cycle) - 1, taper).at(-1);
  const state = isRaceNear(taper)
    ? before
    : withHeaviest(before, (before.kg * (top?.pctTM ?? 0)) / 100);
  return hasCycle(program) ? afterCycleSession(state, progress.cycle, program, gym) : state;
}

/** Where the loads will stand, and which of them rest on sessions that are still to do. */
interface Outlook {
  progress: LiftProgress;
  assumed: string[];
}

function outlookAfter(
  { progress: before, assumed }: Outlook,
  session: PlannedLift,
  build: Enrollment,
  gym: Gym,
  isNeutral: boolean,
): Outlook {
  const program = build.liftProgramId;
  const held = entriesFor(session, build, before);
  let progress = afterWorkout(before, held.workout);
  if (isNeutral || taperPausesProgress(program, session.detail.taper)) return { progress, assumed };
  const lifts = liftsOf(held).map((lift) => assumedDone(before, build, lift, session, gym));
  progress = withLiftStates(progress, lifts);
  for (const entry of held.entries) {
    if (!entry.isAccessory || loadKey(entry) in progress.accessoryKg) continue;
    const first = { [loadKey(entry)]: accessoryLoad(before, program, entry, gym) };
    progress = { ...progress, accessoryKg: { ...progress.accessoryKg, ...first } };
  }
  return { progress, assumed: [...new Set([...assumed, ...lifts.map(loadKey)])] };
}

/** The sets of every lift in the calendar, by session id. */
export function prescribeLifts(
  records: RecordSet,
  today: CivilDate,
  { checkpoint, isNeutral, isCleared }: PrescribeOptions = {},
): Map<string, LiftPrescription> {
  const result = new Map<string, LiftPrescription>();
  const current = currentEnrollment(records, today);
  if (!current) return result;
  const gym = gymOf(records);
  const builds = new Map(records.Enrollment.map((build) => [build.id, build]));
  const progressOn = progressOnFor(records, today, gym);
  const steps = foldOf(records, today, checkpoint);
  const logged = new Map(
    steps.flatMap(({ event, before }) =>
      'log' in event ? [[event.log.plannedSessionId, { before, log: event.log }] as const] : [],
    ),
  );

  // Each upcoming session assumes that those before it get done, and is worked out only if read.
  let outlook = (): Outlook => ({ progress: progressAfter(steps), assumed: [] });
  const now = progressOn(progressAfter(steps), current, today);
  for (const session of calendarOf(records)) {
    if (session.kind !== 'lift') continue;
    const build = builds.get(session.enrollmentId) ?? current;
    const program = build.liftProgramId;
    const done = logged.get(session.id);
    if (done) {
      const { place, unit } = done.log;
      const gymThen = unit ? gymIn(unit, gym) : gym;
      const then = (): LiftProgress =>
        inCycleWeek(inProgram(done.before, program, build), place?.cycle, program, gymThen);
      result.set(session.id, prescription(session, build, then, gymThen));
      continue;
    }
    if (session.date < today) {
      const then = (): LiftProgress =>
        progressOn(progressAfter(steps, session.date), build, session.date);
      result.set(session.id, prescription(session, build, then, gym));
      continue;
    }

    const previous = outlook;
    const before = memoizeOne(() => progressOn(previous().progress, build, session.date));
    const isProvisional = (lift: LoadOrigin): boolean =>
      previous().assumed.includes(loadKey(lift)) &&
      (hasCycle(program) ? lift.kg !== now.lifts[loadKey(lift)]?.kg : !lift.hold);
    result.set(session.id, prescription(session, build, before, gym, isProvisional));
    outlook = memoizeOne(() => {
      const reached = { ...previous(), progress: before() };
      if (isCleared?.(session)) return reached;
      return outlookAfter(reached, session, build, gym, !!isNeutral?.(session));
    });
  }
  return result;
}
