import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { useServerDateIfOther } from '@/store/sync';

/** Shown before a plan is built, which starts from the phone's today. */
export function WrongClockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const serverDate = useServerDateIfOther();
  if (!serverDate) return null;
  const dates = { phone: dateText(today, 'full'), server: dateText(serverDate, 'full') };
  return (
    <Notice
      tone="warning"
      title={t('account.wrongClock.title')}
      message={t('account.wrongClock.body', dates)}
    />
  );
}
