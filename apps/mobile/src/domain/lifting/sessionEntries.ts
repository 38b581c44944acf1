import type { LiftPreferences, LiftProgramId } from '@rlt/records';

import type { LiftSpec, SessionSpec } from '../schedule/sessionSpec';
import { hasCycle } from './programs';
import { UNSTARTED, type ProgramProgress } from './progress';
import { workoutsOf, type Entry, type Workout } from './workouts';

export interface SessionEntries {
  entries: Entry[];
  /** Where workouts take turns, the one whose turn this takes. */
  workout?: number;
}

type Turns = Pick<ProgramProgress, 'turns' | 'workoutsDone'>;
type LiftSlot = Pick<LiftSpec, 'detail' | 'lowerBody'>;

const SHORT_SESSION_LIFTS = 2;

/** Main lifts before accessories, and each exercise once. */
function inOrder(entries: readonly Entry[]): Entry[] {
  const sorted = [...entries].sort((a, b) => Number(a.isAccessory) - Number(b.isAccessory));
  return sorted.filter(
    (entry, at) => sorted.findIndex((e) => e.exercise === entry.exercise) === at,
  );
}

/** What a planned lift holds. There is heavy leg work only where the slot is `lowerBody`. */
export function sessionEntries(
  program: LiftProgramId,
  workouts: readonly Workout[],
  { turns, workoutsDone }: Turns,
  { detail, lowerBody }: LiftSlot,
): SessionEntries {
  const entriesIn = (some: readonly Workout[]): Entry[] =>
    inOrder(some.flatMap(({ entries }) => entries)).filter(
      ({ from = 0, until = Infinity, lowerBody: isLegWork }) =>
        (lowerBody || !isLegWork) && workoutsDone >= from && workoutsDone < until,
    );
  const liftsOf = (entries: Entry[]): Entry[] => entries.filter((entry) => !entry.isAccessory);

  /** The lifts that the slot names, or failing those any that it may hold. */
  function shortSession(): Entry[] {
    const lifts = liftsOf(entriesIn(workouts));
    const named = detail.lifts.flatMap((name) => lifts.filter(({ usual }) => usual === name));
    return named.length > 0 ? named : lifts.slice(0, SHORT_SESSION_LIFTS);
  }

  const isRaceWeek = detail.taper === 'raceWeek';
  if (hasCycle(program)) {
    const named = detail.lifts.flatMap((name) => workouts.filter((w) => w.lifts.includes(name)));
    // A day that has lost its leg lift loses that lift's accessories too.
    const keepsLift = ({ hasWork, entries }: Workout): boolean =>
      !hasWork || lowerBody || liftsOf(entries).some((entry) => !entry.lowerBody);
    const entries = entriesIn(named.filter(keepsLift));
    return { entries: isRaceWeek || !liftsOf(entries).length ? shortSession() : entries };
  }

  const waiting = workouts
    .filter((workout) => workout.hasWork)
    .sort((a, b) => turns.indexOf(a.index) - turns.indexOf(b.index));
  const fitting = waiting.find((workout) => workout.lowerBody === lowerBody);
  const next = fitting ?? waiting[0];
  const entries = entriesIn(next ? [next] : []);
  // Without its leg work a workout may have one exercise left, which is too little for a session.
  const isEnough = liftsOf(entries).length > 0 && (!!fitting || entries.length > 1);
  return { entries: isEnough && !isRaceWeek ? entries : shortSession(), workout: next?.index };
}

/** Makes a filter that drops a lift with nothing in it, such as race week's if only legs are lifted. */
export const hasWorkIn =
  (program: LiftProgramId, preferences: LiftPreferences) =>
  (spec: SessionSpec): boolean =>
    spec.kind === 'run' ||
    sessionEntries(program, workoutsOf(program, preferences), UNSTARTED, spec).entries.length > 0;
