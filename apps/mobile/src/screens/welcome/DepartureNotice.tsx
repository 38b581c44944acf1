import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { resumeAccount, useAccount } from '@/store/account';

/** Says why the athlete is back at Welcome. */
export function DepartureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const departure = useAccount((account) => account.departure);
  if (!departure) return null;

  const { reason, unsent } = departure;
  if (reason === 'storageFailed' || reason === 'newerFormat') {
    return (
      <Notice tone="error" message={t(`account.problem.${reason}`)}>
        <Button kind="link" label={t('common.retry')} onPress={resumeAccount} />
      </Notice>
    );
  }
  const kept = unsent > 0 ? ` ${t('account.departure.unsent', { count: unsent })}` : '';
  return <Notice message={t(`account.departure.${reason}`) + kept} />;
}
