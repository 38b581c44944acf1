import type { LiftPreferences, LiftProgramId, MainLift } from '@rlt/records';

import { isLowerBody } from './exercises';

export interface LiftSlot {
  lifts: MainLift[];
  lowerBody: boolean;
}

/** Each lift comes once a week, so the cycle takes four weeks at any number of days. */
const CYCLE_DAYS: Record<number, MainLift[][]> = {
  2: [
    ['squat', 'bench'],
    ['deadlift', 'press'],
  ],
  3: [['squat', 'bench'], ['press'], ['deadlift']],
  4: [['press'], ['deadlift'], ['bench'], ['squat']],
};

/** Placeholders: whether a day holds workout A or B is decided from the logs. */
const ALTERNATING_DAYS: MainLift[][] = [
  ['squat', 'bench'],
  ['squat', 'press', 'deadlift'],
  ['squat', 'bench'],
];

/** The default comes first. */
export const liftsPerWeekOptions = (program: LiftProgramId): number[] =>
  program === '5/3/1' ? [3, 2, 4] : [3, 2];

/** A week's lifts in order. A number of days that the program lacks gives its default. */
export function weeklyLifts(
  program: LiftProgramId,
  { liftsPerWeek }: LiftPreferences = {},
): LiftSlot[] {
  const options = liftsPerWeekOptions(program);
  const count = options.find((option) => option === liftsPerWeek) ?? options[0] ?? 0;
  const days = program === '5/3/1' ? (CYCLE_DAYS[count] ?? []) : ALTERNATING_DAYS.slice(0, count);
  return days.map((lifts) => ({ lifts, lowerBody: lifts.some(isLowerBody) }));
}
