import { LIFT_PROGRAM_IDS, type LiftProgramId, type LiftProgramTemplate } from '@rlt/records';

import { ACCESSORIES, isTracked, type Exercise } from '@/domain/lifting/exercises';
import {
  CYCLE_ACCESSORY,
  CYCLE_WEEKS,
  schemeOf,
  workoutExercises,
} from '@/domain/lifting/programs';
import { weeklyLifts } from '@/domain/lifting/rotation';

type Slot = LiftProgramTemplate['slots'][number];

const NAMES = { '5/3/1': '5/3/1', '5x5': '5×5', RSS: 'RSS' } as const;
const FOUR_DAYS = [0, 1, 3, 4];
const ALTERNATE_DAYS = [0, 2, 4, 7, 9, 11];

function slotsOf(program: LiftProgramId, dayIndex: number, exercise: Exercise): Slot[] {
  if (!isTracked(exercise)) {
    const { sets, reps } = ACCESSORIES[exercise];
    return [{ dayIndex, exercise, sets, reps, pctTM: 0 }];
  }
  const slots: Slot[] = [];
  for (const { reps, percent } of schemeOf(program, exercise, Math.floor(dayIndex / 7))) {
    const last = slots.at(-1);
    if (last?.reps === reps && last.pctTM === percent) last.sets += 1;
    else slots.push({ dayIndex, exercise, sets: 1, reps, pctTM: percent });
  }
  return slots;
}

function cycleSlots(): Slot[] {
  const days = weeklyLifts('5/3/1', FOUR_DAYS.length);
  return Array.from({ length: CYCLE_WEEKS }, (_, week) =>
    FOUR_DAYS.flatMap((weekday, day) =>
      (days[day]?.lifts ?? [])
        .flatMap((lift) => [lift, CYCLE_ACCESSORY[lift]])
        .flatMap((exercise) => slotsOf('5/3/1', week * 7 + weekday, exercise)),
    ),
  ).flat();
}

/**
 * One cycle of a program in its classic layout, drawn from the tables that prescribe it. Outside
 * 5/3/1, `pctTM` is a percentage of the working load.
 */
export function liftProgramById(id: LiftProgramId): LiftProgramTemplate {
  if (id === '5/3/1')
    return { id, name: NAMES[id], cycleDays: CYCLE_WEEKS * 7, slots: cycleSlots() };
  const slots = ALTERNATE_DAYS.flatMap((dayIndex, done) =>
    workoutExercises(id, done % 2 ? 'B' : 'A', done).flatMap((exercise) =>
      slotsOf(id, dayIndex, exercise),
    ),
  );
  return { id, name: NAMES[id], cycleDays: 14, slots };
}

export const allLiftPrograms = (): LiftProgramTemplate[] => LIFT_PROGRAM_IDS.map(liftProgramById);
