import {
  MAIN_LIFTS,
  type LiftPreferences,
  type LiftProgramId,
  type MainLift,
  type RoutineItem,
} from '@rlt/records';

import { exerciseOf } from '../exercises/catalogue';
import { EMPTY_RECORDS } from '../records/recordSet';
import { isOwnRoutine, programOf, type Slot } from './programs';

/** One exercise of a workout, after the athlete's swaps. */
export interface Entry extends Pick<Slot, 'exercise' | 'from' | 'until' | 'kg' | 'track'> {
  /** The exercise that the program itself has here. */
  usual: string;
  isAccessory: boolean;
  lowerBody: boolean;
  /** Its sets in each week of the cycle. A program with no cycle has one week. */
  weeks: Slot[][];
}

export interface Workout {
  index: number;
  /** The main lifts that the program itself has in it. A planned session names it by these. */
  lifts: MainLift[];
  entries: Entry[];
  /** Entries that the athlete left out. */
  dropped: Entry[];
  lowerBody: boolean;
  hasWork: boolean;
}

const isMainLift = (exercise: string): exercise is MainLift =>
  (MAIN_LIFTS as readonly string[]).includes(exercise);

export const accessoriesKey = (program: LiftProgramId, workout: number): string =>
  `${program} ${workout}`;

function entriesOf(slots: readonly Slot[]): Entry[] {
  const entries = new Map<string, Entry>();
  for (const slot of slots) {
    const { exercise, from, until, kg, track, role } = slot;
    const entry = entries.get(exercise) ?? {
      ...{ exercise, usual: exercise, from, until, kg, track },
      ...{ isAccessory: role === 'accessory', lowerBody: false, weeks: [] },
    };
    (entry.weeks[Math.floor(slot.dayIndex / 7)] ??= []).push(slot);
    entries.set(exercise, entry);
  }
  return [...entries.values()];
}

const accessoryEntry = (item: RoutineItem): Entry[] =>
  entriesOf([{ ...item, dayIndex: 0, pctTM: 100, role: 'accessory' }]);

/** A leg day stays one at every stage of its program, since the calendar is built around it. */
function withSteadyLegs(entries: Entry[]): Entry[] {
  const legs = entries.filter(({ lowerBody }) => lowerBody);
  if (legs.some(({ from, until }) => !from && !until)) return entries;
  return entries.map((entry) =>
    entry === legs[0] ? { ...entry, from: undefined, until: undefined } : entry,
  );
}

function resolve(program: LiftProgramId, preferences: LiftPreferences): Workout[] {
  const { accessories = {}, ownLegWork = [] } = preferences;
  const swaps = new Map(Object.entries(preferences.swaps ?? {}));
  const { slots } = programOf(program, preferences).template;

  function swapped(entry: Entry): Entry {
    const exercise = swaps.get(entry.usual) ?? entry.usual;
    const lowerBody =
      ownLegWork.includes(exercise) || exerciseOf(EMPTY_RECORDS, exercise).lowerBody;
    return { ...entry, exercise, lowerBody, kg: exercise === entry.usual ? entry.kg : undefined };
  }

  return [...new Set(slots.map(({ dayIndex }) => dayIndex % 7))].map((day, place) => {
    // A routine that is being written can have an empty workout, which has no slot.
    const index = isOwnRoutine(program) ? day : place;
    const usual = entriesOf(slots.filter(({ dayIndex }) => dayIndex % 7 === day));
    const chosen = accessories[accessoriesKey(program, index)]?.flatMap(accessoryEntry);
    const all = chosen ? [...usual.filter(({ isAccessory }) => !isAccessory), ...chosen] : usual;
    const entries = withSteadyLegs(
      all.filter((entry) => swaps.get(entry.usual) !== null).map(swapped),
    );
    return {
      index,
      lifts: usual.map((entry) => entry.usual).filter(isMainLift),
      entries,
      dropped: all.filter((entry) => swaps.get(entry.usual) === null),
      lowerBody: entries.some((entry) => entry.lowerBody),
      hasWork: entries.some((entry) => !entry.isAccessory),
    };
  });
}

const NO_CHANGES: LiftPreferences = {};
const resolved = new WeakMap<LiftPreferences, Partial<Record<LiftProgramId, Workout[]>>>();

/** A program's workouts as this athlete does them. */
export function workoutsOf(program: LiftProgramId, preferences = NO_CHANGES): Workout[] {
  const known = resolved.get(preferences) ?? {};
  resolved.set(preferences, known);
  return (known[program] ??= resolve(program, preferences));
}

/** An exercise's load is kept under this name. */
export const loadKey = ({ exercise, track }: Pick<Entry, 'exercise' | 'track'>): string =>
  track ? `${exercise}|${track}` : exercise;

/** Each lift of the program that has a load of its own, the main four first. */
export function liftsIn(workouts: readonly Workout[]): Entry[] {
  const lifts = workouts.flatMap(({ entries }) => entries.filter((entry) => !entry.isAccessory));
  const rank = ({ usual, track }: Entry): number =>
    isMainLift(usual) && !track ? MAIN_LIFTS.indexOf(usual) : MAIN_LIFTS.length;
  const distinct = new Map(lifts.map((entry) => [loadKey(entry), entry]));
  return [...distinct.values()].sort((a, b) => rank(a) - rank(b));
}
