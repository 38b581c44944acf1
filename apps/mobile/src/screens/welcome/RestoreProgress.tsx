import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Card, Column, Notice, Row, Txt } from '@/components/ui';
import { thousandsText } from '@/i18n/phrases/measures';
import { signOut } from '@/store/account';
import { syncNow, useSyncState } from '@/store/sync';
import { usePalette } from '@/theme';

export function RestoreProgress(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const failureCause = useSyncState((sync) => sync.failureCause);
  const count = useSyncState((sync) => sync.pulled);
  const progress =
    count > 0
      ? t('account.restore.count', { count, records: thousandsText(count) })
      : t('account.restore.starting');
  return (
    <Card title={t('account.restore.title')}>
      {failureCause ? (
        <>
          <Notice
            tone="warning"
            icon={failureCause === 'connection' ? 'cloud-offline-outline' : undefined}
            title={t(`account.restore.failureCause.${failureCause}`)}
            message={t('account.restore.paused')}
          />
          <Button label={t('common.retry')} onPress={syncNow} />
        </>
      ) : (
        <Row role="status" gap="md">
          <ActivityIndicator aria-hidden size="large" color={palette.coral.mark} />
          <Column grow>
            <Txt ink="muted">{progress}</Txt>
          </Column>
        </Row>
      )}
      <Button kind="link" label={t('account.restore.signOut')} onPress={signOut} />
    </Card>
  );
}
