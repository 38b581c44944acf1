import type { CivilDate } from '@rlt/records';

import { plusDays } from '../time/civil';

const GLITCH = { times: 2, days: 14, fewest: 5 };

/** A day's highest HRV in one series, counted or not. */
export interface MeasuredHrv {
  date: CivilDate;
  hrvMs: number;
}

/**
 * The highest HRV of the 14 days before, if `hrvMs` is over twice that; otherwise undefined.
 * `earlier` is the series up to the day before, oldest first.
 */
export function highestIfGlitch(
  { date, hrvMs }: MeasuredHrv,
  earlier: readonly MeasuredHrv[],
): number | undefined {
  // Nearly every reading is settled here, with no date arithmetic.
  if (hrvMs <= GLITCH.times * (earlier.at(-1)?.hrvMs ?? Infinity)) return undefined;
  const from = plusDays(date, -GLITCH.days);
  const recent = earlier.slice(-GLITCH.days).filter((each) => each.date >= from);
  const highest = Math.max(...recent.map((each) => each.hrvMs));
  return recent.length >= GLITCH.fewest && hrvMs > GLITCH.times * highest ? highest : undefined;
}
