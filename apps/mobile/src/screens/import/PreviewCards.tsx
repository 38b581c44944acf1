import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ListRow, Notice, Pill, Row, Txt } from '@/components/ui';
import { countsOf, spanOfFiles } from '@/domain/files/plan';
import type { ParsedFile } from '@/domain/files/types';
import type { DateSpan } from '@/domain/time/civil';
import { t as phrase } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { othersText, rowNoteText } from '@/i18n/phrases/files';
import { thousandsText } from '@/i18n/phrases/measures';
import type { ImportDraft, ImportPreview } from '@/store/fileImport';

import { HealthAccessCard } from '../readings/HealthAccessCard';
import { ColumnsRow } from './ColumnsRow';
import { ReadingCards, TodayNotice } from './ReadingCards';
import { ShowMore } from './ShowMore';
import type { ImportFlow } from './useImport';
import { WorkoutCards } from './WorkoutCards';

const spanText = ({ from, to }: DateSpan): string =>
  from === to
    ? dateText(to, 'full')
    : phrase('files.range', { from: dateText(from, 'full'), to: dateText(to, 'full') });

function LeftOut({ files }: { files: readonly ParsedFile[] }): ReactElement | null {
  const { t } = useTranslation();
  const notes = files.flatMap(({ name, notes: all }) => all.map((note) => ({ name, note })));
  const others = files
    .flatMap((file) => [...file.others.values()])
    .reduce((sum, count) => sum + count, 0);
  if (notes.length + others === 0) return null;
  return (
    <Card title={t('files.leftOut', { count: notes.length + others })}>
      {others > 0 && <Txt>{othersText(files)}</Txt>}
      <ShowMore items={notes}>
        {({ name, note }, index) => {
          const message = rowNoteText(note);
          return (
            <Txt key={index}>
              {files.length > 1 ? t('files.inFile', { name, message }) : message}
            </Txt>
          );
        }}
      </ShowMore>
    </Card>
  );
}

interface Props {
  draft: ImportDraft;
  preview: ImportPreview;
  onAnswer: ImportFlow['answer'];
  onRevise: ImportFlow['revise'];
}

export function PreviewCards({ draft, preview, onAnswer, onRevise }: Props): ReactElement {
  const { t } = useTranslation();
  const { files, plan, needsAccess } = preview;
  const [first] = files as [ParsedFile];
  const span = spanOfFiles(files);
  const { days, lifts, runs } = countsOf(plan);
  const { fresh, changed, same } = plan.readings.counts;
  const counts = [
    { label: t('files.holds.sets'), count: lifts },
    { label: t('files.holds.runs'), count: runs },
    { label: t('files.counts.fresh'), count: fresh },
    { label: t('files.counts.changed'), count: changed },
    { label: t('files.counts.same'), count: same + plan.history.same },
  ].filter(({ count }) => count > 0);

  return (
    <>
      {needsAccess && <Notice tone="warning" message={t('files.needsAccess')} />}
      {needsAccess && <HealthAccessCard />}
      {!span && !needsAccess && <Notice tone="warning" message={t('files.nothingUsable')} />}
      {span && days + lifts + runs === 0 && <Notice tone="good" message={t('files.nothingNew')} />}
      <TodayNotice plan={plan} />
      <Card
        title={t('files.understood')}
        aside={<Pill hue="blue" label={t(`files.format.${first.format}`)} />}
      >
        <ListRow
          hue="grey"
          icon="document-text-outline"
          title={
            files.length > 1
              ? t('files.andMore', { name: first.name, count: files.length - 1 })
              : first.name
          }
          note={span && spanText(span)}
        />
        <Row wrap gap="xl">
          {counts.map(({ label, count }) => (
            <Column key={label} gap="none" role="group" aria-label={label}>
              <Txt as="label">{label}</Txt>
              <Txt as="heading">{thousandsText(count)}</Txt>
            </Column>
          ))}
        </Row>
        {first.format === 'own' && <Txt as="note">{t('files.ownExport')}</Txt>}
        {plan.readings.typedDays > 0 && (
          <Txt as="note">{t('files.typedWins', { count: plan.readings.typedDays })}</Txt>
        )}
        {plan.clashes > 0 && <Txt as="note">{t('files.clashes', { count: plan.clashes })}</Txt>}
        <ColumnsRow files={files} onAnswer={onAnswer} />
      </Card>
      <ReadingCards
        preview={preview}
        method={draft.method}
        onMethod={(method) => onRevise({ method })}
      />
      <WorkoutCards
        plan={plan}
        onMatch={(name, id) => onRevise({ chosen: new Map(draft.chosen).set(name, id) })}
      />
      <LeftOut files={files} />
    </>
  );
}
