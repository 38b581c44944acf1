import {
  TRACKED_LIFTS,
  type LiftProgramId,
  type LiftTaper,
  type PrescribedSet,
} from '@rlt/records';

import { isBundled } from '@/domain/exercises/bundled';
import type { SetLine } from '@/domain/logging/setLines';
import type { WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { capitalized } from './capitalized';
import { exerciseName } from './exercises';
import { weightText } from './measures';

type SetFigures = Pick<PrescribedSet, 'exercise' | 'reps' | 'kg' | 'allOut'>;

export { exerciseName };

export const programName = (program: LiftProgramId): string => t(`lifting.program.${program}`);

export const programAbout = (program: LiftProgramId): string => t(`lifting.about.${program}`);

export const taperText = (taper: LiftTaper): string => t(`lifting.taper.${taper}`);

const PROPER_NAMES = /^(Romanian|Bulgarian|Nordic|Copenhagen|Pallof)/;

const trackedLift = (id: string): (typeof TRACKED_LIFTS)[number] | undefined =>
  TRACKED_LIFTS.find((lift) => lift === id);

/** An exercise's name inside a sentence. */
export function shortName(id: string): string {
  const lift = trackedLift(id);
  if (lift) return t(`lifting.short.${lift}`);
  const name = exerciseName(id);
  return isBundled(id) && !PROPER_NAMES.test(name) ? name.toLowerCase() : name;
}

/** "A, B and C". */
export const listText = (items: readonly string[]): string =>
  items.length > 1
    ? t('lifting.and', { list: items.slice(0, -1).join(', '), last: items.at(-1) })
    : items.join();

type Lifts = readonly { exercise: string; role?: string }[];

const MOST_TITLE = { names: 3, letters: 48 };

const namesOf = (lifts: Lifts): string[] =>
  [...new Set(lifts.map(({ exercise }) => exercise))].map(shortName);

/** "Squat, bench, deadlift and press". */
export const liftNames = (lifts: Lifts): string => capitalized(listText(namesOf(lifts)));

/** "Squat, bench and row", or "Squat, bench and 3 more". It leaves out accessories. */
export function liftTitle(sets: Lifts): string {
  const all = namesOf(sets.filter(({ role }) => role !== 'accessory'));
  function naming(count: number): string {
    const rest = count < all.length ? [t('lifting.more', { count: all.length - count })] : [];
    return capitalized(listText([...all.slice(0, count), ...rest]));
  }
  const title = naming(all.length > MOST_TITLE.names ? MOST_TITLE.names - 1 : all.length);
  return (title.length > MOST_TITLE.letters ? naming(1) : title) || t('lifting.lift');
}

const repsFigure = ({ reps, allOut }: SetFigures): string => `${reps}${allOut ? '+' : ''}`;
const isBodyweight = (set: SetFigures): boolean => set.kg === 0 && !trackedLift(set.exercise);

/** Sets at one load: "5, 5, 4 × 100 kg", or "8, 7 reps" at bodyweight. */
export function repsAtLoad(sets: readonly SetFigures[], unit: WeightUnit): string {
  const last = sets.at(-1);
  if (!last) return '';
  const reps = sets.map(repsFigure).join(', ');
  return isBodyweight(last)
    ? t('lifting.sets.reps', { count: last.reps, reps })
    : t('lifting.sets.one', { reps, load: weightText(last.kg, unit) });
}

export const setText = (set: SetFigures, unit: WeightUnit): string => repsAtLoad([set], unit);

export const setName = ({ planned, role, n }: SetLine): string =>
  t(planned?.optional ? 'lifting.logger.topSet' : `lifting.logger.setName.${role}`, { n });

/** One line for each run of like sets: "5 × 5 × 100 kg". */
export function setLines(sets: readonly SetFigures[], unit: WeightUnit): string[] {
  const runs: { set: SetFigures; count: number }[] = [];
  for (const set of sets) {
    const last = runs.at(-1);
    if (last && last.set.kg === set.kg && repsFigure(last.set) === repsFigure(set)) last.count += 1;
    else runs.push({ set, count: 1 });
  }
  return runs.map(({ set, count }) =>
    t(isBodyweight(set) ? 'lifting.sets.unloaded' : 'lifting.sets.line', {
      count,
      reps: repsFigure(set),
      load: weightText(set.kg, unit),
    }),
  );
}
