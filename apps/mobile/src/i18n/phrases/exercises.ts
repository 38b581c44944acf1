import { isBundled } from '@/domain/exercises/bundled';
import { nameKey, ownNameIn, type ExerciseInfo } from '@/domain/exercises/catalogue';
import { t } from '@/i18n';

/** An exercise that this version does not know keeps the name that it was logged under. */
export const exerciseName = (id: string): string =>
  isBundled(id) ? t(`exercises.name.${id}`) : (ownNameIn(id) ?? id);

/** "Barbell · Heavy legs". */
export const exerciseTraits = ({ equipment, lowerBody }: ExerciseInfo): string =>
  [t(`exercises.equipment.${equipment}`), ...(lowerBody ? [t('exercises.heavyLegs')] : [])].join(
    ' · ',
  );

/** Those whose name or equipment holds every typed word, in the order of their names. */
export function exercisesMatching(exercises: ExerciseInfo[], query: string): ExerciseInfo[] {
  const words = query.split(/\s+/).map(nameKey);
  return exercises
    .map((exercise) => ({ exercise, name: exerciseName(exercise.id).toLowerCase() }))
    .filter(({ exercise, name }) => {
      const text = nameKey(name + exerciseTraits(exercise));
      return words.every((word) => text.includes(word));
    })
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ exercise }) => exercise);
}
