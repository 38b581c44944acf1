import type { Absence } from '@rlt/records';

import { lastRampDay } from '@/domain/day/absenceEffect';
import { t } from '@/i18n';

import { spanText } from './calendar';
import { dateText } from './dates';
import { joinWithDots } from './day';

/** "4 Jan – 6 Jan, ramping back until Sat 9 Jan". */
export function absenceText(absence: Absence): string {
  const end = lastRampDay(absence);
  const span = absence.from === absence.to ? dateText(absence.from, 'dayMonth') : spanText(absence);
  const stopped = absence.stops?.map((part) => t(`today.absence.stopped.${part}`)) ?? [];
  return joinWithDots(
    ...stopped,
    end > absence.to ? t('today.absence.rampUntil', { span, date: dateText(end) }) : span,
  );
}
