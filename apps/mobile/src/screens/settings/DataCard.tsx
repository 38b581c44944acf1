import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Sheet } from '@/components/ui';
import { useHasUnsent, useSyncStage } from '@/hooks/useSync';
import { exportMyData } from '@/store/dataExport';
import { syncNow } from '@/store/sync';

import { SyncNote } from '../welcome/SyncNote';

const EXPORTS = [
  ['all', 'archive-outline'],
  ['runs', 'walk-outline'],
  ['sets', 'barbell-outline'],
] as const;

function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.export.title')} onClose={onClose}>
      <Card>
        {EXPORTS.map(([kind, icon]) => (
          <ListRow
            key={kind}
            icon={icon}
            hue="blue"
            title={t(`settings.export.${kind}`)}
            note={t(kind === 'all' ? 'settings.export.json' : 'settings.export.csv')}
            onPress={() => void exportMyData(kind).then(onClose)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
  const state = useSyncStage();
  const hasUnsent = useHasUnsent();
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
        title={t('settings.export.title')}
        onPress={() => setIsExporting(true)}
      />
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
      <ListRow
        icon="shield-checkmark-outline"
        hue="blue"
        title={t('settings.privacy.title')}
        onPress={() => router.push('/privacy')}
      />
    </Card>
  );
}
