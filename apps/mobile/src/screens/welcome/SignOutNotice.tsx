import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { resumeAccount, useAccount } from '@/store/account';

/** Says why the athlete is back at Welcome. */
export function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useAccount((account) => account.lastSignOut?.reason);
  if (!reason) return null;

  if (reason === 'storageFailed' || reason === 'newerFormat') {
    return (
      <Notice tone="error" message={t(`account.problem.${reason}`)}>
        <Button kind="link" label={t('common.retry')} onPress={resumeAccount} />
      </Notice>
    );
  }
  return <Notice message={t(`account.signOutReason.${reason}`)} />;
}
