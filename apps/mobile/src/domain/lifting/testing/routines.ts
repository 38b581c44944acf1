import type { LiftPreferences, RoutineItem } from '@rlt/records';

const item = (exercise: string, sets: number, reps: number, kg?: number): RoutineItem => ({
  exercise,
  sets,
  reps,
  kg,
});

export const UPPER_LOWER = [
  [item('bench', 4, 6, 75), item('row', 4, 8, 60), item('pushUp', 2, 15, 0)],
  [item('squat', 4, 6, 100), item('romanianDeadlift', 3, 8, 80)],
  [item('press', 3, 8, 40), item('latPulldown', 3, 10)],
  [item('romanianDeadlift', 3, 8, 80), item('squat', 3, 10, 70)],
];

export const ROUTINES = [
  UPPER_LOWER,
  UPPER_LOWER.slice(0, 2),
  [[item('legPress', 3, 10), item('dumbbellBench', 3, 10, 20)]],
  [[item('frontSquat', 3, 5), item('calfRaise', 3, 15)]],
];

export const SWAPS: LiftPreferences['swaps'][] = [
  undefined,
  { press: null },
  { deadlift: 'romanianDeadlift', bench: 'pushUp' },
  { squat: null, chinUp: 'walkingLunge' },
  { deadlift: 'cableRow', press: 'dumbbellPress' },
];
