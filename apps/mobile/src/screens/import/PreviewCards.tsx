import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, ListRow, Notice, Pill, Row, Tile, Txt } from '@/components/ui';
import { countsOf, spanOfFiles } from '@/domain/files/plan';
import type { ParsedFile } from '@/domain/files/types';
import { READING_FIELDS } from '@/domain/readings/types';
import type { DateSpan } from '@/domain/time/civil';
import { t as phrase } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { othersText, rowNoteText } from '@/i18n/phrases/files';
import { thousandsText } from '@/i18n/phrases/measures';
import type { ImportDraft, ImportPreview } from '@/store/fileImport';

import { HealthAccessCard } from '../readings/HealthAccessCard';
import { ColumnsCard } from './ColumnsCard';
import { ReadingCards, TodayNotice } from './ReadingCards';
import { ShowMore } from './ShowMore';
import type { ImportFlow } from './useImport';
import { WorkoutCards } from './WorkoutCards';

const SHOWN_ROLES = { readings: READING_FIELDS, sets: ['weight'], runs: ['distance'] } as const;

type ShownRole = (typeof SHOWN_ROLES)[keyof typeof SHOWN_ROLES][number];

function columnText(files: readonly ParsedFile[], role: ShownRole): string {
  const file = files.find(({ table }) => table?.at[role] !== undefined);
  const heading = file?.table?.headings[file.table.at[role]!];
  if (!file || !heading) return phrase('files.noColumn');
  const method = file.days.find((day) => day.hrvMethod)?.hrvMethod;
  const as =
    role === 'hrvMs'
      ? method && phrase(`recovery.method.${method}`)
      : role !== 'restingHr' && file.unit && phrase(`files.unit.${file.unit}`);
  return as ? phrase('files.columnAs', { heading, as }) : phrase('files.column', { heading });
}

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
  const [pointedIn, setPointedIn] = useState<ImportPreview>();
  const { files, plan, needsAccess } = preview;
  const [first] = files as [ParsedFile];
  if (pointedIn === preview && first.table) {
    return (
      <ColumnsCard table={first.table} onRead={(columns) => onAnswer(first.layout, { columns })} />
    );
  }

  const span = spanOfFiles(files);
  const { days, lifts, runs } = countsOf(plan);
  const hasWorkouts = files.some(({ workouts }) => workouts.length > 0);
  const { fresh, changed, same } = plan.readings.counts;
  const tiles = [
    ...(hasWorkouts
      ? [[t('files.holds.sets'), lifts] as const, [t('files.holds.runs'), runs] as const]
      : []),
    ...(plan.days.length
      ? [[t('files.counts.fresh'), fresh] as const, [t('files.counts.changed'), changed] as const]
      : []),
  ].filter(([, count]) => count > 0 || !hasWorkouts);
  const roles = [...new Set(files.flatMap(({ table }) => (table ? SHOWN_ROLES[table.holds] : [])))];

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
        {roles.map((role) => (
          <ListRow key={role} title={t(`files.role.${role}`)} note={columnText(files, role)} />
        ))}
        {first.format === 'own' && <Txt as="note">{t('files.ownExport')}</Txt>}
        {first.table && files.every(({ layout }) => layout === first.layout) && (
          <Button kind="link" label={t('files.point.open')} onPress={() => setPointedIn(preview)} />
        )}
        <Divider />
        <Row align="flex-end">
          {[...tiles, [t('files.counts.same'), same + plan.history.same] as const].map(
            ([label, count]) => (
              <Tile bare key={label} label={label} value={thousandsText(count)} />
            ),
          )}
        </Row>
        {plan.readings.typedDays > 0 && (
          <Txt as="note">{t('files.typedWins', { count: plan.readings.typedDays })}</Txt>
        )}
        {plan.clashes > 0 && <Txt as="note">{t('files.clashes', { count: plan.clashes })}</Txt>}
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
