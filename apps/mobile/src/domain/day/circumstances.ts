import type { Adjustment, Band, Relief, SessionChoice } from '@rlt/records';

import type { DaySession, Disruption } from './types';

/** What bears on one session, besides its prescription and its log. */
export interface Circumstances {
  isPast: boolean;
  band: Band | null;
  disruption: Disruption | null;
  choice: SessionChoice | undefined;
}

export function clearedBy({
  disruption,
  choice,
}: Pick<Circumstances, 'disruption' | 'choice'>): DaySession['cleared'] {
  if (disruption && !disruption.ramp && disruption.absence.mode === 'clear') {
    return disruption.absence.reason;
  }
  return choice?.relief === 'rest' ? 'rest' : undefined;
}

export const reliefOf = ({ ramp, absence }: Disruption): Relief => (ramp ? 'ramp' : absence.reason);

/** A session with a log keeps the adjustment that it started with, whatever the score says later. */
export function settleAdjustment(
  asked: Adjustment,
  choice: SessionChoice | undefined,
  log: { adjustment?: Adjustment } | undefined,
): Pick<DaySession, 'adjustment' | 'suggested'> {
  if (!log) return { suggested: asked, adjustment: choice?.undone ? 'none' : asked };
  const adjustment = log.adjustment ?? 'none';
  return { suggested: adjustment === 'none' && choice?.undone ? asked : adjustment, adjustment };
}
