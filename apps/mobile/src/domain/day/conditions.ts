import type { Adjustment, Band, Relief, SessionChoice } from '@rlt/records';

import type { DaySession, AbsenceEffect } from './types';

/** What affects one session, besides its prescription and its log. */
export interface SessionConditions {
  isPast: boolean;
  band: Band | null;
  absenceEffect: AbsenceEffect | null;
  choice: SessionChoice | undefined;
}

export function clearedBy({
  absenceEffect,
  choice,
}: Pick<SessionConditions, 'absenceEffect' | 'choice'>): DaySession['cleared'] {
  if (absenceEffect && !absenceEffect.ramp && absenceEffect.absence.mode === 'clear') {
    return absenceEffect.absence.reason;
  }
  return choice?.relief === 'rest' ? 'rest' : undefined;
}

export const easeReasonOf = ({ ramp, absence }: AbsenceEffect): Relief =>
  ramp ? 'ramp' : absence.reason;

/** A session with a log keeps the adjustment that it started with, whatever the score says later. */
export function resolveAdjustment(
  asked: Adjustment,
  choice: SessionChoice | undefined,
  log: { adjustment?: Adjustment } | undefined,
): Pick<DaySession, 'adjustment' | 'suggested'> {
  if (!log) return { suggested: asked, adjustment: choice?.undone ? 'none' : asked };
  const adjustment = log.adjustment ?? 'none';
  return { suggested: adjustment === 'none' && choice?.undone ? asked : adjustment, adjustment };
}
