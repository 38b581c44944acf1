export interface Limit {
  min: number;
  max: number;
}

/** Each input's range, shared by the forms and by the schemas that the server enforces. */
export const LIMITS = {
  weightKg: { min: 30, max: 250 },
  heightCm: { min: 120, max: 230 },
  birthYear: { min: 1900, max: 2100 },
  raceWeeks: { min: 3, max: 52 },
  runsPerWeek: { min: 2, max: 7 },
  weeklyKm: { min: 0, max: 300 },
  longestKm: { min: 0, max: 100 },
  reps: { min: 0, max: 50 },
  loadKg: { min: 0, max: 500 },
  sets: { min: 1, max: 10 },
  exercisesPerWorkout: { min: 1, max: 12 },
  workouts: { min: 1, max: 6 },
  stepKg: { min: 0.1, max: 25 },
  barKg: { min: 1, max: 50 },
  plateKg: { min: 0.1, max: 50 },
  platePairs: { min: 1, max: 40 },
  exerciseName: { min: 1, max: 60 },
  exerciseNote: { min: 0, max: 300 },
  rpe: { min: 1, max: 10 },
  effort: { min: 1, max: 10 },
  restSec: { min: 30, max: 600 },
  runKm: { min: 0, max: 500 },
  /** A fixed run, or a planned run that the athlete edits. */
  ownRunKm: { min: 1, max: 50 },
  durationSec: { min: 0, max: 360_000 },
  paceSec: { min: 120, max: 900 },
  avgHr: { min: 30, max: 250 },
  hrvMs: { min: 1, max: 500 },
  restingHr: { min: 20, max: 150 },
  sleepMin: { min: 1, max: 1440 },
} as const satisfies Record<string, Limit>;
