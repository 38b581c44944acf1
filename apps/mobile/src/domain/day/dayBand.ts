import type { DayNote } from '@rlt/records';

import type { Recovery } from '../recovery/types';
import type { DayBand } from './types';

/** From here up, a red day leaves room for a shorter workout. */
const MILD_RED_SCORE = 20;

/** What the day is adjusted for: its score, or red if the athlete felt drained and eased it. */
export function dayBandOf(recovery: Recovery | null, note: DayNote | undefined): DayBand {
  const scored = recovery?.state === 'scored' ? recovery : null;
  if (scored?.band === 'red') return { band: 'red', isMild: scored.score >= MILD_RED_SCORE };
  if (note?.eased) return { band: 'red', isMild: true, byFeel: true };
  return { band: scored?.band ?? null };
}
