import type { LiftProgramId, LiftTaper, PrescribedSet } from '@rlt/records';

import { isTracked, SAME_LOAD_KG } from '@/domain/lifting/exercises';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import {
  FAILURES_BEFORE_CUT,
  RACE_WEEK_PERCENT,
  ROW_SHARE_OF_BENCH,
  START_SHARE,
} from '@/domain/lifting/programs';
import type { SetLine } from '@/domain/logging/setLines';
import type { WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { weightText } from './measures';

type SetFigures = Pick<PrescribedSet, 'exercise' | 'reps' | 'kg' | 'allOut'>;

export { exerciseName } from './exercises';

export const programName = (program: LiftProgramId): string => t(`lifting.program.${program}`);

export const programAbout = (program: LiftProgramId): string => t(`lifting.about.${program}`);

export const taperText = (taper: LiftTaper): string => t(`lifting.taper.${taper}`);

/** "Squat, bench and row". */
export function liftTitle(sets: readonly { exercise: string }[]): string {
  const lifts = [...new Set(sets.map((set) => set.exercise))].filter(isTracked);
  const names = lifts.map((lift) => t(`lifting.short.${lift}`));
  const last = names.pop();
  if (!last) return t('lifting.lift');
  const title = names.length > 0 ? t('lifting.and', { list: names.join(', '), last }) : last;
  return title.charAt(0).toUpperCase() + title.slice(1);
}

const repsFigure = ({ reps, allOut }: SetFigures): string => `${reps}${allOut ? '+' : ''}`;
const isBodyweight = (set: SetFigures): boolean => set.kg === 0 && !isTracked(set.exercise);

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

function causeText(origin: LoadOrigin, unit: WeightUnit): string {
  const { program, exercise, cause, cycle, week, failures } = origin;
  const load = weightText(origin.kg, unit);
  if (origin.taper === 'raceWeek') {
    return t('lifting.origin.light', { percent: RACE_WEEK_PERCENT, load });
  }
  if (program === '5/3/1') {
    return t(origin.deload ? 'lifting.origin.deload' : 'lifting.origin.cycle', {
      cycle,
      week,
      load,
    });
  }
  if (origin.provisional) return t('lifting.origin.provisional');
  const limit = FAILURES_BEFORE_CUT[program];
  if (failures > 0) return t('lifting.origin.repeat', { failures, limit });
  if (cause === 'start' && exercise === 'row') {
    return t('lifting.origin.rowStart', { percent: Math.round(ROW_SHARE_OF_BENCH * 100) });
  }
  if (cause === 'cut' && origin.kg >= origin.fromKg - SAME_LOAD_KG) {
    return t('lifting.origin.tooLightToCut', { limit });
  }
  const percent = Math.round(START_SHARE[program] * 100);
  return t(`lifting.origin.${cause}`, { percent, limit, from: weightText(origin.fromKg, unit) });
}

/** Where a load came from, in a sentence or two. */
export function originText(origin: LoadOrigin, unit: WeightUnit, usualKg?: number): string {
  const assumed = origin.provisional && origin.program === '5/3/1';
  if (usualKg && origin.program !== '5/3/1') {
    return t('lifting.origin.eased', { load: weightText(usualKg, unit) });
  }
  return [
    causeText(origin, unit),
    origin.hold && t(origin.hold === 'always' ? 'lifting.origin.held' : 'lifting.origin.heldCycle'),
    assumed && t('lifting.origin.assumed'),
  ]
    .filter(Boolean)
    .join(' ');
}
