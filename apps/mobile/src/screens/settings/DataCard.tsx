import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { exportMyData } from '@/store/dataExport';
import { syncNow, useSyncState } from '@/store/sync';

import { SyncNote } from '../welcome/SyncNote';

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  const state = useSyncState((sync) => sync.state);
  const hasUnsent = useSyncState((sync) => sync.unsent + sync.rejected > 0);
  // While the server is out of reach, the sync note below says so.
  const note = state === 'waiting' ? undefined : t(`settings.sync.${hasUnsent ? 'unsent' : state}`);
  return (
    <Card title={t('settings.data')}>
      <ListRow
        icon={state === 'waiting' ? 'cloud-offline-outline' : 'cloud-done-outline'}
        hue="blue"
        title={t('settings.sync.now')}
        note={note}
        onPress={syncNow}
      />
      <SyncNote />
      <ListRow
        icon="download-outline"
        hue="blue"
        title={t('settings.export')}
        note={t('settings.exportNote')}
        onPress={exportMyData}
      />
      <ListRow
        icon="shield-checkmark-outline"
        hue="blue"
        title={t('settings.privacy.title')}
        onPress={() => router.push('/privacy')}
      />
    </Card>
  );
}
