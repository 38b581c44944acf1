import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Sheet } from '@/components/ui';
import { exportMyData } from '@/store/dataExport';
import { syncNow, useSyncState } from '@/store/sync';

import { SyncNote } from '../welcome/SyncNote';

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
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
        icon="document-text-outline"
        hue="blue"
        title={t('files.row')}
        note={t('files.rowNote')}
        onPress={() => router.push('/import')}
      />
      <ListRow
        icon="download-outline"
        hue="blue"
        title={t('settings.export')}
        note={t('settings.exportNote')}
        onPress={() => void exportMyData('all')}
      />
      <ListRow
        icon="download-outline"
        hue="blue"
        title={t('files.out.open')}
        note={t('files.out.note')}
        onPress={() => setIsExporting(true)}
      />
      {isExporting && (
        <Sheet title={t('files.out.open')} onClose={() => setIsExporting(false)}>
          {(['runs', 'sets'] as const).map((kind) => (
            <Button
              key={kind}
              kind="outline"
              label={t(`files.out.${kind}`)}
              onPress={() => void exportMyData(kind).then(() => setIsExporting(false))}
            />
          ))}
        </Sheet>
      )}
      <ListRow
        icon="shield-checkmark-outline"
        hue="blue"
        title={t('settings.privacy.title')}
        onPress={() => router.push('/privacy')}
      />
    </Card>
  );
}
