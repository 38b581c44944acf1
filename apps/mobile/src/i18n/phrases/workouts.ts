import type { LiftPreferences, LiftProgramId } from '@rlt/records';

import { isWritable, itemOf } from '@/domain/lifting/editWorkouts';
import type { LiftingProblem } from '@/domain/lifting/problems';
import { workoutsOf, type Entry } from '@/domain/lifting/workouts';
import type { WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { exerciseName } from './exercises';
import { shortName } from './lifting';
import { weightText } from './measures';

export const liftingProblemText = (problem: LiftingProblem): string =>
  t(`programs.problem.${problem.problem}`, {
    ...problem,
    name: 'exercise' in problem ? exerciseName(problem.exercise) : '',
  });

/** "3 × 8 × 80 kg", or "Main lift · In place of press". */
export function entryText(
  program: LiftProgramId,
  entry: Entry,
  kg: number | undefined,
  unit: WeightUnit,
): string {
  const { exercise, usual, from, until } = entry;
  const scheme = t('programs.workouts.scheme', { ...itemOf(entry) });
  const sets = kg ? `${scheme} × ${weightText(kg, unit)}` : scheme;
  return [
    isWritable(program, entry) ? sets : t('programs.workouts.mainLift'),
    exercise !== usual && t('programs.workouts.inPlaceOf', { name: shortName(usual) }),
    from && t('programs.workouts.from', { n: from + 1 }),
    until && t('programs.workouts.until', { n: until }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The workouts that a change takes away, and those that it brings. */
export function workoutChanges(
  program: LiftProgramId,
  was?: LiftPreferences,
  now?: LiftPreferences,
): { before: string; text: string } {
  const linesOf = (preferences?: LiftPreferences): string[] =>
    workoutsOf(program, preferences).map(({ entries }) =>
      entries
        .map((entry) => {
          const name = exerciseName(entry.exercise);
          const scheme = t('programs.workouts.scheme', { ...itemOf(entry) });
          return isWritable(program, entry) ? `${name} ${scheme}` : name;
        })
        .join(', '),
    );
  const onlyIn = (lines: string[], others: string[]): string =>
    lines.filter((line) => line && !others.includes(line)).join('\n') ||
    t('programs.workouts.none');
  const [before, after] = [linesOf(was), linesOf(now)];
  return { before: onlyIn(before, after), text: onlyIn(after, before) };
}
