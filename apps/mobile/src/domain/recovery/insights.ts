import type { CivilDate, HealthDaily } from '@rlt/records';

import { readingDaysOf } from '../readings/merge';
import { plusDays } from '../time/civil';
import { isRed, recoveryOn } from './score';
import { rangePositionOf, slumpOn } from './trend';
import type { HealthAccess, NormalRange, ScoredRecovery, ScoreInput } from './types';

const REST_SCORE = 10;
const REST_RED_DAYS = 3;
const SHORT_SLEEP_MIN = 360;

export type RestAdvice = { kind: 'veryLow'; score: number } | { kind: 'redStreak'; days: number };

/** Something in the readings that the score alone does not show. */
export type Insight =
  | RestAdvice
  | { kind: 'shortSleep'; sleepMin: number }
  | { kind: 'mixedSignals'; better: ScoreInput; worse: ScoreInput }
  | { kind: 'lowHrvTrend'; weekMean: number; range: NormalRange };

const isOutsideRange = ({ value, range }: ScoreInput): boolean =>
  rangePositionOf(value, range) !== 'within';

export function restAdviceOn(
  healthDays: readonly HealthDaily[],
  date: CivilDate,
  access: HealthAccess,
): RestAdvice | null {
  let days = 0;
  while (isRed(recoveryOn(healthDays, plusDays(date, -days), access))) days++;
  if (days >= REST_RED_DAYS) return { kind: 'redStreak', days };
  const recovery = recoveryOn(healthDays, date, access);
  return recovery.state === 'scored' && recovery.score <= REST_SCORE
    ? { kind: 'veryLow', score: recovery.score }
    : null;
}

/** A green day on little sleep is a special case of mixed signals, and is shown instead. */
function mixedSignals({ band, inputs }: ScoredRecovery): Insight | null {
  const sleep = inputs.find(({ field }) => field === 'sleepMin');
  if (band === 'green' && sleep && sleep.value < SHORT_SLEEP_MIN) {
    return { kind: 'shortSleep', sleepMin: sleep.value };
  }
  const outside = inputs.filter(isOutsideRange);
  const better = outside.find(({ z }) => z > 0);
  const worse = outside.find(({ z }) => z < 0);
  return better && worse ? { kind: 'mixedSignals', better, worse } : null;
}

/** The most pressing first. */
export function insightsOn(
  healthDays: readonly HealthDaily[],
  date: CivilDate,
  access: HealthAccess,
): Insight[] {
  const recovery = recoveryOn(healthDays, date, access);
  if (recovery.state === 'denied') return [];
  const slump = slumpOn(readingDaysOf(healthDays), date);
  const insights: (Insight | null)[] = [
    restAdviceOn(healthDays, date, access),
    recovery.state === 'scored' ? mixedSignals(recovery) : null,
    slump && { kind: 'lowHrvTrend', ...slump },
  ];
  return insights.filter((insight) => insight !== null);
}

/** A good score would lead the athlete to overlook it. */
export const isHiddenByScore = ({ kind }: Insight): boolean =>
  kind === 'lowHrvTrend' || kind === 'shortSleep';

/** The input that best explains the band; none on a yellow day with everything in range. */
export function mainDriverOf({ band, inputs }: ScoredRecovery): ScoreInput | undefined {
  const pull = ({ points }: ScoreInput): number =>
    band === 'red' ? -points : band === 'green' ? points : Math.abs(points);
  const candidates = band === 'yellow' ? inputs.filter(isOutsideRange) : [...inputs];
  return candidates.sort((a, b) => pull(b) - pull(a))[0];
}
