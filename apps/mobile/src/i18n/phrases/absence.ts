import type { Absence } from '@rlt/records';

import { lastRampDay } from '@/domain/day/disruption';
import type { DateSpan } from '@/domain/time/civil';
import { t } from '@/i18n';

import { dateText } from './dates';

export const spanText = ({ from, to }: DateSpan, style: 'short' | 'dayMonth' = 'short'): string =>
  from === to
    ? dateText(from, style)
    : t('today.absence.span', { from: dateText(from, style), to: dateText(to, style) });

/** "Mon 4 Jan to Wed 6 Jan, ramping back until Sat 9 Jan". */
export function absenceText(absence: Absence): string {
  const end = lastRampDay(absence);
  const span = spanText(absence);
  return end > absence.to ? t('today.absence.rampUntil', { span, date: dateText(end) }) : span;
}
