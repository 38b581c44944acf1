import { isBundled } from '@/domain/exercises/bundled';
import { ownNameIn } from '@/domain/exercises/catalogue';
import { t } from '@/i18n';

/** An exercise that this version does not know keeps the name that it was logged under. */
export const exerciseName = (id: string): string =>
  isBundled(id) ? t(`exercises.name.${id}`) : (ownNameIn(id) ?? id);
