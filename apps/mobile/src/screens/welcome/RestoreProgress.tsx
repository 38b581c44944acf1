import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Waiting } from '@/components/ui';
import { signOut } from '@/store/account';
import { syncNow, useSyncState } from '@/store/sync';

export function RestoreProgress(): ReactElement {
  const { t } = useTranslation();
  const paused = useSyncState((sync) => sync.state === 'waiting');
  const count = useSyncState((sync) => sync.pulled);
  const progress =
    count > 0
      ? t('account.restore.count', { count, records: count.toLocaleString() })
      : t('account.restore.starting');
  return (
    <Card title={t('account.restore.title')}>
      {paused ? (
        <>
          <Notice
            tone="warning"
            glyph="cloud-offline-outline"
            title={t('account.restore.pausedTitle')}
            message={t('account.restore.paused')}
          />
          <Button label={t('common.retry')} onPress={syncNow} />
        </>
      ) : (
        <Waiting message={progress} />
      )}
      <Button kind="link" label={t('account.restore.signOut')} onPress={signOut} />
    </Card>
  );
}
