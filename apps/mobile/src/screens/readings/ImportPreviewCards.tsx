import type { HrvMethod } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_ICON } from '@/components/recovery/recoveryStyle';
import { HrvMethodChoice } from '@/components/recovery/HrvMethodChoice';
import { ReadingsTable } from '@/components/recovery/ReadingsTable';
import { Button, Card, Divider, ListRow, Notice, Pill, Row, Tile, Txt } from '@/components/ui';
import type { ParsedFile } from '@/domain/readings/csv/types';
import { hasReadings, READING_FIELDS, type ReadingField } from '@/domain/readings/types';
import { t as phrase } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { thousandsText } from '@/i18n/phrases/measures';
import { rowNoteText } from '@/i18n/phrases/readingsFile';
import type { ImportPreview } from '@/store/healthImport';

const DAYS_SHOWN = 5;
const NOTES_AT_A_TIME = 20;

function columnText({ headings, hrvMethod, sleepUnit }: ParsedFile, field: ReadingField): string {
  const heading = headings[field];
  if (!heading) return phrase('recovery.file.noColumn');
  const as =
    field === 'sleepMin'
      ? sleepUnit && phrase(`recovery.file.unit.${sleepUnit}`)
      : field === 'hrvMs' && hrvMethod && phrase(`recovery.method.${hrvMethod}`);
  return as
    ? phrase('recovery.file.columnAs', { heading, as })
    : phrase('recovery.file.column', { heading });
}

interface Props {
  preview: ImportPreview;
  onMethod: (method: HrvMethod | undefined) => void;
}

export function ImportPreviewCards({ preview, onMethod }: Props): ReactElement {
  const { t } = useTranslation();
  const [notesShown, setNotesShown] = useState(NOTES_AT_A_TIME);
  const { name, file, plan, method } = preview;
  const usable = file.days.filter(hasReadings);
  const [first, last] = [usable[0], usable[usable.length - 1]];
  const hasHrv = usable.some((day) => day.hrvMs);
  const period =
    first &&
    last &&
    t('recovery.file.range', {
      from: dateText(first.date, 'full'),
      to: dateText(last.date, 'full'),
    });

  return (
    <>
      {!last && <Notice tone="warning" message={t('recovery.file.nothingUsable')} />}
      {last && plan.edits.length === 0 && (
        <Notice tone="good" message={t('recovery.file.nothingNew')} />
      )}
      {last && !hasHrv && <Notice tone="warning" message={t('recovery.file.noHrv')} />}
      <Card
        title={t('recovery.file.understood')}
        aside={<Pill hue="blue" label={t(`recovery.file.format.${file.format}`)} />}
      >
        <ListRow hue="grey" icon="document-text-outline" title={name} note={period} />
        {READING_FIELDS.map((field) => (
          <ListRow
            key={field}
            hue="grey"
            icon={FIELD_ICON[field]}
            title={t(`recovery.field.${field}`)}
            note={columnText(file, field)}
          />
        ))}
        <Divider />
        <Row align="flex-end">
          {(['fresh', 'changed', 'same'] as const).map((kind) => (
            <Tile
              bare
              key={kind}
              label={t(`recovery.file.counts.${kind}`)}
              value={thousandsText(plan.counts[kind])}
            />
          ))}
        </Row>
        {plan.typedDays > 0 && (
          <Txt as="note">{t('recovery.file.typedWins', { count: plan.typedDays })}</Txt>
        )}
      </Card>
      {file.notes.length > 0 && (
        <Card title={t('recovery.file.leftOut', { count: file.notes.length })}>
          {file.notes.slice(0, notesShown).map((note, index) => (
            <Txt key={index}>{rowNoteText(note)}</Txt>
          ))}
          {file.notes.length > notesShown && (
            <Button
              kind="link"
              label={t('recovery.file.showMore')}
              onPress={() => setNotesShown(notesShown + NOTES_AT_A_TIME)}
            />
          )}
        </Card>
      )}
      {last && (
        <Card title={t('recovery.file.newest')}>
          <ReadingsTable
            label={t('recovery.file.newest')}
            days={usable.slice(-DAYS_SHOWN).reverse()}
          />
        </Card>
      )}
      {hasHrv && !file.hrvMethod && (
        <Card>
          <HrvMethodChoice method={method} onChange={onMethod} />
        </Card>
      )}
    </>
  );
}
