import type { Import } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, ListRow } from '@/components/ui';
import type { Saved } from '@/domain/records/recordSet';
import { civilDateOf } from '@/domain/time/civil';
import { useRecords } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { countsText } from '@/i18n/phrases/files';
import { showToast } from '@/store/toast';

import { ShowMore } from './ShowMore';

interface Props {
  onTakeBack: (id: string) => Promise<boolean | undefined>;
}

export function EarlierImports({ onTakeBack }: Props): ReactElement | null {
  const { t } = useTranslation();
  const imports = [...useRecords().Import].sort((a, b) => (a.at < b.at ? 1 : -1));
  const [asked, setAsked] = useState<Saved<Import>>();
  if (imports.length === 0) return null;

  async function takeBack(id: string): Promise<void> {
    setAsked(undefined);
    if (await onTakeBack(id)) showToast({ message: t('files.takenBack') });
  }

  return (
    <Card title={t('files.earlier')}>
      <ShowMore items={imports}>
        {(record) => (
          <ListRow
            key={record.id}
            hue="grey"
            icon="document-text-outline"
            title={record.fileName}
            note={t('files.earlierNote', {
              what: countsText(record.counts),
              date: dateText(civilDateOf(new Date(record.at)), 'full'),
            })}
            onPress={() => setAsked(record)}
          />
        )}
      </ShowMore>
      {asked && (
        <ConfirmSheet
          destructive
          title={t('files.takeBackTitle')}
          message={t('files.takeBackBody', {
            what: countsText(asked.counts),
            name: asked.fileName,
          })}
          confirmLabel={t('files.takeBack')}
          onConfirm={() => void takeBack(asked.id)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Card>
  );
}
