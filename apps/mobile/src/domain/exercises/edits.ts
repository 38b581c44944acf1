import { LIMITS, type Exercise } from '@rlt/records';

import { putRecord, type Edit } from '../records/recordSet';
import {
  exerciseRecordId,
  exerciseRecordOf,
  nameKey,
  ownExerciseId,
  type ExerciseRecords,
} from './catalogue';

export type NameProblem = 'empty' | 'tooLong' | 'repeated';

/** One line, without control characters or marks that turn the text around. */
export const tidyName = (typed: string): string =>
  typed.replace(/[\s\p{Cc}\u200b\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();

/** `taken` holds the names of the exercises that can be chosen now. */
export function nameProblem(typed: string, taken: readonly string[]): NameProblem | undefined {
  const name = tidyName(typed);
  if (name.length > LIMITS.exerciseName.max) return 'tooLong';
  const key = nameKey(name);
  if (!key) return 'empty';
  return taken.some((other) => nameKey(other) === key) ? 'repeated' : undefined;
}

/** Changes what is stored about any exercise, such as its note, and keeps the rest. */
export const editExercise = (records: ExerciseRecords, id: string, change: Exercise): Edit =>
  putRecord('Exercise', { ...exerciseRecordOf(records, id), ...change, id: exerciseRecordId(id) });

/**
 * Adds an own exercise, and gives the id that logs and routines name it by. A name that was used
 * before brings that exercise back with its history, as it was first spelt.
 */
export function defineExercise(
  records: ExerciseRecords,
  typed: Exercise & { name: string },
): { id: string; edit: Edit } {
  const tidy = tidyName(typed.name);
  const name = exerciseRecordOf(records, ownExerciseId(tidy))?.name ?? tidy;
  const id = ownExerciseId(name);
  return { id, edit: editExercise(records, id, { ...typed, name, deleted: undefined }) };
}
