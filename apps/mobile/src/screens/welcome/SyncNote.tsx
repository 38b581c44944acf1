import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Notice, Row, Txt } from '@/components/ui';
import { useSyncState } from '@/store/sync';

/** Says nothing while sync is going well. */
export function SyncNote(): ReactElement {
  const { t } = useTranslation();
  const waiting = useSyncState((sync) => sync.state === 'waiting');
  const outdated = useSyncState((sync) => sync.unreadable.length > 0);
  const rejected = useSyncState((sync) => sync.rejected);
  const isFull = useSyncState((sync) => sync.isFull);
  return (
    <>
      {waiting && (
        <Row role="status">
          <Icon icon="cloud-offline-outline" size={16} ink="muted" />
          <Txt as="note">{t('account.sync.later')}</Txt>
        </Row>
      )}
      {outdated && <Notice title={t('account.update.title')} message={t('account.update.some')} />}
      {rejected > 0 && (
        <Notice
          tone="warning"
          message={
            isFull ? t('account.sync.full') : t('account.sync.rejected', { count: rejected })
          }
        />
      )}
    </>
  );
}
