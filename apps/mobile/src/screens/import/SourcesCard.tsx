import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Row, SegmentedButtons, Txt } from '@/components/ui';
import { HOLDS, type FormatId, type Holds } from '@/domain/files/formats/types';

/** How to export from the one app that the athlete picks. */
export function SourcesCard({ first }: { first?: string }): ReactElement {
  const { t } = useTranslation();
  const [holds, setHolds] = useState<Holds>(HOLDS.find((name) => name === first) ?? 'readings');
  const [picked, setPicked] = useState<string>();
  const sources = Object.entries(t(`files.howTo.${holds}`, { returnObjects: true }));
  const [shown, steps] = sources.find(([format]) => format === picked) ?? sources[0]!;
  return (
    <Card title={t('files.where')}>
      <SegmentedButtons
        label={t('files.point.holds')}
        options={HOLDS.map((value) => ({ value, label: t(`files.holds.${value}`) }))}
        value={holds}
        onChange={setHolds}
      />
      <Row wrap role="radiogroup" aria-label={t('files.where')}>
        {sources.map(([format]) => (
          <Chip
            key={format}
            role="radio"
            label={t(`files.format.${format as FormatId}`)}
            chosen={format === shown}
            onPress={() => setPicked(format)}
          />
        ))}
      </Row>
      <Txt aria-live="polite">{steps}</Txt>
      <Txt as="note">{t('files.intro')}</Txt>
    </Card>
  );
}
