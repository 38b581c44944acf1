import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, Sheet } from '@/components/ui';
import type { ParsedFile } from '@/domain/files/types';
import { READING_FIELDS } from '@/domain/readings/types';
import { t as phrase } from '@/i18n';

import { ColumnFields } from './ColumnFields';
import type { ImportFlow } from './useImport';

const SHOWN_ROLES = { readings: READING_FIELDS, sets: ['weight'], runs: ['distance'] } as const;

type ShownRole = (typeof SHOWN_ROLES)[keyof typeof SHOWN_ROLES][number];

function columnText(files: readonly ParsedFile[], role: ShownRole): string {
  const file = files.find(({ table }) => table?.at[role] !== undefined);
  const name = phrase(`files.role.${role}`);
  const heading = file?.table?.headings[file.table.at[role]!];
  if (!file || !heading) return phrase('files.noColumn', { name });
  const method = file.days.find((day) => day.hrvMethod)?.hrvMethod;
  const as =
    role === 'hrvMs'
      ? method && phrase(`recovery.method.${method}`)
      : role !== 'restingHr' && file.unit && phrase(`files.unit.${file.unit}`);
  return as
    ? phrase('files.columnAs', { name, heading, as })
    : phrase('files.column', { name, heading });
}

interface Props {
  files: readonly ParsedFile[];
  onAnswer: ImportFlow['answer'];
}

/** Where each figure was read from. Where the files are laid out alike, it opens to correct that. */
export function ColumnsRow({ files, onAnswer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [{ table, layout }] = files as [ParsedFile];
  const roles = new Set(files.flatMap((file) => (file.table ? SHOWN_ROLES[file.table.holds] : [])));
  if (roles.size === 0) return null;
  const canChange = table && files.every((file) => file.layout === layout);
  return (
    <>
      <Divider />
      <ListRow
        title={t('files.columns')}
        note={[...roles].map((role) => columnText(files, role)).join('\n')}
        onPress={canChange ? () => setOpen(true) : undefined}
      />
      {isOpen && canChange && (
        <Sheet title={t('files.point.title')} onClose={() => setOpen(false)}>
          <ColumnFields
            table={table}
            onRead={(columns) => {
              setOpen(false);
              onAnswer(layout, { columns });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
