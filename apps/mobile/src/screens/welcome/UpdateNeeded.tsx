import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Txt } from '@/components/ui';
import { signOut } from '@/store/account';

export function UpdateNeeded(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('account.update.title')}>
      <Txt>{t('account.update.plan')}</Txt>
      <Button kind="link" label={t('account.restore.signOut')} onPress={signOut} />
    </Card>
  );
}
