import { LIMITS, type CivilDate, type LoggedRun, type RunDetail } from '@rlt/records';
import { z } from 'zod';

import {
  distanceRule,
  durationRule,
  optionalRule,
  integerRule,
  type FieldRule,
} from '@/components/forms/fieldRules';
import { isLoggable } from '@/domain/logging/logTarget';
import { mainSetKm } from '@/domain/running/mainSet';
import { readDuration } from '@/domain/units/parseInput';
import { toKm, type DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';
import { clockText, distanceFigure } from '@/i18n/phrases/measures';

export type RunFields = Record<
  'date' | 'km' | 'durationSec' | 'avgHr' | 'effort' | 'mainSetPaceSec',
  string
>;
export type RunValues = LoggedRun & { date: CivilDate };

/** A run of no length has no pace. */
const RUN_KM = { ...LIMITS.runKm, min: 0.01 };
const RUN_SEC = { ...LIMITS.durationSec, min: 1 };

/** The distance that the main set's field times: a km or a mile, or a whole time trial. */
const timedKm = (unit: DistanceUnit, asked?: RunDetail): number =>
  asked?.timeTrial ? mainSetKm(asked) : toKm(1, unit);

/** Returns seconds a km. "4.50" and "4,50" are 4:50, as watches and keypads write it. */
function mainSetRule(unit: DistanceUnit, asked?: RunDetail): FieldRule {
  const km = timedKm(unit, asked);
  const { min, max } = LIMITS.paceSec;
  const range = { min: clockText(Math.ceil(min * km)), max: clockText(Math.floor(max * km)) };
  return z.string().transform((text, context) => {
    const pace = (readDuration(text.trim().replace(/[.,'’](?=[0-5]\d$)/, ':')) ?? 0) / km;
    if (pace >= min && pace <= max) return pace;
    const message = t(asked?.timeTrial ? 'coaching.form.badTrial' : 'coaching.form.badPace', range);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** `filledKm` is what the distance was filled with; left alone, it keeps its exact value. */
export const runRules = (
  today: CivilDate,
  unit: DistanceUnit,
  filledKm?: number,
  asked?: RunDetail,
): z.ZodType<RunValues, RunFields> =>
  z.object({
    date: z.string().refine((date) => isLoggable(date, today), t('runLog.dateProblem')),
    km: distanceRule(RUN_KM, unit, filledKm),
    durationSec: durationRule(RUN_SEC),
    // With no main set the field is hidden, so what it still holds must not stop a save.
    mainSetPaceSec:
      asked && mainSetKm(asked)
        ? optionalRule(mainSetRule(unit, asked))
        : z.string().transform(() => undefined),
    avgHr: optionalRule(integerRule(LIMITS.avgHr)),
    effort: z.string().min(1, t('runLog.effortMissing')).pipe(integerRule(LIMITS.effort)),
  });

export const fieldsOf = (
  date: CivilDate,
  run: Partial<LoggedRun>,
  unit: DistanceUnit,
  asked?: RunDetail,
): RunFields => ({
  date,
  km: run.km ? distanceFigure(run.km, unit, 0.01) : '',
  durationSec: run.durationSec ? clockText(run.durationSec) : '',
  mainSetPaceSec: run.mainSetPaceSec ? clockText(run.mainSetPaceSec * timedKm(unit, asked)) : '',
  avgHr: String(run.avgHr ?? ''),
  effort: String(run.effort ?? ''),
});
