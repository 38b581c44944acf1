import type { Adjustment, Relief, SessionChoice } from '@rlt/records';

import { stopsTraining } from './absenceEffect';
import type { DayBand, DaySession, AbsenceEffect } from './types';

/** What affects one session, besides its prescription and its log. */
export interface SessionConditions extends DayBand {
  isPast: boolean;
  /** The week's HRV is below its 60-day range. Worked out only for a green day. */
  inSlump: boolean;
  /** On the whole session. */
  absenceEffect: AbsenceEffect | null;
  effectOn: (exercise: string) => AbsenceEffect | null;
  choice: SessionChoice | undefined;
}

export function clearedBy({
  absenceEffect,
  choice,
}: Pick<SessionConditions, 'absenceEffect' | 'choice'>): DaySession['cleared'] {
  const absence = absenceEffect?.ramp === null ? absenceEffect.absence : undefined;
  if (absence && absence.reason !== 'slump' && stopsTraining(absence)) return absence.reason;
  return choice?.relief === 'rest' ? 'rest' : undefined;
}

// Format 1 cannot read a log with any other relief, so the newer absences borrow the nearest.
const RELIEF_OF = { ill: 'ill', away: 'away', injured: 'ill', slump: 'ramp' } as const;

export const easeReasonOf = ({ ramp, absence }: AbsenceEffect): Relief =>
  ramp ? 'ramp' : RELIEF_OF[absence.reason];

export function causeOf(effect: AbsenceEffect | null): DaySession['cause'] {
  const reason = effect?.absence.reason;
  return reason === 'injured' || reason === 'slump' ? reason : undefined;
}

/** A session with a log keeps the adjustment that it started with, whatever the score says later. */
export function resolveAdjustment(
  asked: Adjustment,
  choice: SessionChoice | undefined,
  log: { adjustment?: Adjustment } | undefined,
): Pick<DaySession, 'adjustment' | 'suggested'> {
  const isUndone = choice?.undone && (choice.undoneFor ?? asked) === asked;
  if (!log) return { suggested: asked, adjustment: isUndone ? 'none' : asked };
  const adjustment = log.adjustment ?? 'none';
  return { suggested: adjustment === 'none' && isUndone ? asked : adjustment, adjustment };
}
