import { LIMITS, type Exercise } from '@rlt/records';

import { isBundled } from '../../exercises/bundled';
import { allExercises, nameKey, ownNameIn } from '../../exercises/catalogue';
import { defineExercise, tidyName } from '../../exercises/edits';
import type { Edit, RecordSet } from '../../records/recordSet';
import { NAME_HINTS, OTHER_NAMES } from '../formats/exerciseNames';
import type { FileContents } from '../types';

export interface ExerciseMatch {
  /** As the file has it. */
  name: string;
  sets: number;
  id: string;
  /** Adds it as the athlete's own, when nothing matched. */
  edit?: Edit;
}

export interface Matching {
  records: Pick<RecordSet, 'Exercise' | 'Import'>;
  nameOf: (id: string) => string;
  /** The athlete's choices, by the file's name. Null keeps the name as an exercise of their own. */
  chosen?: ReadonlyMap<string, string | null>;
}

/** Whole names match, in any order of words, so "Squat (Smith Machine)" is no "Squat". */
function wordsOf(name: string): string {
  const words = name.toLowerCase().split(/[\s(),_-]+/);
  return [...new Set(words.map((word) => word.replace(/([^s])s$/, '$1')))].sort().join('');
}

function bundledByWords({ records, nameOf }: Matching): Map<string, string> {
  const named = allExercises(records).flatMap(({ id, equipment }) => {
    if (!isBundled(id)) return [];
    const names = [nameOf(id), id.replace(/[A-Z]/g, ' $&'), ...(OTHER_NAMES[id] ?? [])];
    return names.map((name) => ({ id, name, equipment }));
  });
  return new Map([
    ...named.map(({ id, name, equipment }) => [wordsOf(`${name} ${equipment}`), id] as const),
    ...named.map(({ id, name }) => [wordsOf(name), id] as const),
  ]);
}

const guessed = (name: string): Exercise & { name: string } => ({
  name: tidyName(name)
    .slice(0, LIMITS.exerciseName.max)
    .replace(/[\ud800-\udbff]$/, ''),
  equipment: NAME_HINTS.equipment.find(([, hint]) => hint.test(name))?.[0] ?? 'other',
  lowerBody: NAME_HINTS.lowerBody.test(name),
});

/** A match for each name in the files, the most used first. */
export function matchExercises(
  files: readonly FileContents[],
  matching: Matching,
): ExerciseMatch[] {
  const { records, chosen } = matching;
  const sets = new Map<string, number>();
  for (const workout of files.flatMap(({ workouts }) => workouts)) {
    if (workout.kind !== 'lift' || workout.original) continue;
    for (const { exercise } of workout.sets) sets.set(exercise, (sets.get(exercise) ?? 0) + 1);
  }
  if (sets.size === 0) return [];
  const bundled = bundledByWords(matching);
  const own = new Map(
    allExercises(records).flatMap(({ id }) =>
      isBundled(id) ? [] : [[nameKey(ownNameIn(id)!), id]],
    ),
  );
  const oldestFirst = [...records.Import].sort((a, b) => (a.at < b.at ? -1 : 1));
  const remembered = new Map(oldestFirst.flatMap(({ matches = {} }) => Object.entries(matches)));
  const added = new Map<string, ReturnType<typeof defineExercise>>();

  function match(name: string): Pick<ExerciseMatch, 'id' | 'edit'> {
    const exercise = guessed(name);
    const key = nameKey(exercise.name);
    const choice = chosen?.get(name);
    const id =
      choice === null
        ? own.get(key)
        : (choice ?? remembered.get(name) ?? own.get(key) ?? bundled.get(wordsOf(name)));
    if (id) return { id };
    if (!added.has(key)) added.set(key, defineExercise(records, exercise));
    return added.get(key)!;
  }
  return [...sets]
    .sort((a, b) => b[1] - a[1])
    .map(([name, count]) => ({ name, sets: count, ...match(name) }));
}
