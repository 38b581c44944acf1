import { LIMITS, type CivilDate, type LoggedRun } from '@rlt/records';
import { z } from 'zod';

import {
  distanceRule,
  durationRule,
  optionalRule,
  integerRule,
} from '@/components/forms/fieldRules';
import { isLoggable } from '@/domain/logging/logTarget';
import type { DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';
import { clockText, distanceFigure } from '@/i18n/phrases/measures';

export type RunFields = Record<'date' | 'km' | 'durationSec' | 'avgHr' | 'effort', string>;
export type RunValues = LoggedRun & { date: CivilDate };

/** A run of no length has no pace. */
const RUN_KM = { ...LIMITS.runKm, min: 0.01 };
const RUN_SEC = { ...LIMITS.durationSec, min: 1 };

/** `filledKm` is what the distance was filled with; left alone, it keeps its exact value. */
export const runRules = (
  today: CivilDate,
  unit: DistanceUnit,
  filledKm?: number,
): z.ZodType<RunValues, RunFields> =>
  z.object({
    date: z.string().refine((date) => isLoggable(date, today), t('runLog.dateProblem')),
    km: distanceRule(RUN_KM, unit, filledKm),
    durationSec: durationRule(RUN_SEC),
    avgHr: optionalRule(integerRule(LIMITS.avgHr)),
    effort: z.string().min(1, t('runLog.effortMissing')).pipe(integerRule(LIMITS.effort)),
  });

export const fieldsOf = (
  date: CivilDate,
  run: Partial<LoggedRun>,
  unit: DistanceUnit,
): RunFields => ({
  date,
  km: run.km ? distanceFigure(run.km, unit, 0.01) : '',
  durationSec: run.durationSec ? clockText(run.durationSec) : '',
  avgHr: String(run.avgHr ?? ''),
  effort: String(run.effort ?? ''),
});
