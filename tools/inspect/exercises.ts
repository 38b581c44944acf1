import { allExercises } from '@/domain/exercises/catalogue';
import { stepKgOf } from '@/domain/exercises/loads';
import { EMPTY_RECORDS } from '@/domain/records/recordSet';
import { exerciseName } from '@/i18n/phrases/exercises';

import { InputProblem, printLine } from './output';

export function inspect(args: string[]): void {
  if (args.length > 0) throw new InputProblem('Usage: inspect exercises');
  for (const exercise of allExercises(EMPTY_RECORDS)) {
    const { id, lowerBody, equipment } = exercise;
    const stepKg = stepKgOf(exercise, 'kg');
    printLine({ id, name: exerciseName(id), lowerBody, equipment, stepKg });
  }
}
