import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SegmentedButtons } from '@/components/ui';
import { HOLDS, type FormatId, type Holds } from '@/domain/files/formats/types';

const HUES = { readings: 'grey', sets: 'coral', runs: 'blue' } as const;

export function SourcesCard({ first }: { first?: string }): ReactElement {
  const { t } = useTranslation();
  const [holds, setHolds] = useState<Holds>(HOLDS.find((name) => name === first) ?? 'readings');
  const sources = Object.entries(t(`files.howTo.${holds}`, { returnObjects: true }));
  return (
    <Card title={t('files.where')}>
      <SegmentedButtons
        label={t('files.where')}
        options={HOLDS.map((value) => ({ value, label: t(`files.holds.${value}`) }))}
        value={holds}
        onChange={setHolds}
      />
      {sources.map(([format, note]) => {
        const title = t(`files.format.${format as FormatId}`);
        return (
          <ListRow
            key={format}
            hue={HUES[holds]}
            letter={title.charAt(0).toUpperCase()}
            title={title}
            note={note}
          />
        );
      })}
    </Card>
  );
}
