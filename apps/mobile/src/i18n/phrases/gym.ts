import type { Equipment, LoggedSet } from '@rlt/records';

import type { BarLoad } from '@/domain/exercises/loads';
import { fromKg, roundTo, type WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { repsAtLoad } from './lifting';
import { weightText } from './measures';

/** Finer than a load's figure, for plates such as 1.25 lb. */
export const plateFigure = (kg: number, unit: WeightUnit): string =>
  String(roundTo(fromKg(kg, unit), 0.01));

/** "20 + 10 + 2.5 a side". */
export function platesText(perSideKg: readonly number[], unit: WeightUnit): string {
  if (perSideKg.length === 0) return t('gym.plates.emptyBar');
  const plates = perSideKg.map((kg) => plateFigure(kg, unit)).join(' + ');
  return t('gym.plates.perSide', { plates });
}

export function barLoadText(load: BarLoad, kg: number, unit: WeightUnit): string {
  if (load.kind === 'plates') return platesText(load.perSideKg, unit);
  if (load.kind === 'belowBar') return t('lifting.sets.belowBar');
  const nearest = weightText(load.nearestKg, unit);
  return t('gym.plates.cannotMake', { load: weightText(kg, unit), nearest });
}

export const tooFewPlatesText = (heaviestKg: number, unit: WeightUnit): string =>
  t('gym.plates.tooFew', { load: weightText(heaviestKg, unit) });

export const equipmentText = (equipment: Equipment | undefined, unit: WeightUnit): string =>
  equipment
    ? t('gym.equipment.summary', {
        bar: weightText(equipment.barKg, unit),
        count: equipment.platesKg.length,
      })
    : t('gym.equipment.usual');

/** "5 × 65 kg · 5, 4 × 75 kg". */
export function doneSetsTexts(sets: readonly LoggedSet[], unit: WeightUnit): string[] {
  const runs: LoggedSet[][] = [];
  for (const set of sets) {
    const run = runs.at(-1);
    if (run?.[0]?.kg === set.kg) run.push(set);
    else runs.push([set]);
  }
  return runs.map((run) => repsAtLoad(run, unit));
}

export const doneSetsText = (sets: readonly LoggedSet[], unit: WeightUnit): string =>
  doneSetsTexts(sets, unit).join(' · ');
