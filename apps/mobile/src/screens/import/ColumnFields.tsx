import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Picker, SegmentedButtons } from '@/components/ui';
import { hasNeededRoles, HOLDS, type ColumnMap, type Holds } from '@/domain/files/formats/types';
import { likelyColumns } from '@/domain/files/table/columns';
import type { TableTop } from '@/domain/files/types';

const ASKED = {
  readings: ['date', 'hrvMs', 'restingHr', 'sleepMin'],
  sets: ['date', 'exercise', 'weight', 'reps', 'type'],
  runs: ['date', 'distance', 'duration', 'type', 'avgHr'],
} as const;
const LONGEST_EXAMPLE = 20;

interface Pointed {
  holds: Holds;
  at: ColumnMap;
}

interface Props {
  table: TableTop & Partial<Pointed>;
  onRead: (columns: Pointed) => void;
}

/** Lets the athlete say what each column holds, when its heading does not. */
export function ColumnFields({ table, onRead }: Props): ReactElement {
  const { t } = useTranslation();
  const startFor = (holds: Holds): Pointed => ({
    holds,
    at: (holds === table.holds && table.at) || likelyColumns(table.headings, holds),
  });
  const [{ holds, at }, setPointed] = useState(() => startFor(table.holds ?? 'readings'));
  const [hasTried, setHasTried] = useState(false);
  const isUsable = hasNeededRoles(holds, at);
  const options = table.headings.map((text, index) => {
    const heading = text || t('files.point.unnamed', { number: index + 1 });
    const example = table.example[index]?.slice(0, LONGEST_EXAMPLE);
    return {
      value: String(index),
      label: example ? t('files.point.option', { heading, example }) : heading,
    };
  });

  function point(role: keyof ColumnMap, value: string): void {
    // A second column for the same figure would overrule the one pointed at.
    const rival =
      role === 'duration' ? { moving: undefined } : role === 'distance' && { metres: undefined };
    setPointed({
      holds,
      at: { ...at, ...rival, [role]: value === 'none' ? undefined : Number(value) },
    });
  }

  return (
    <>
      <SegmentedButtons
        label={t('files.point.holds')}
        options={HOLDS.map((value) => ({ value, label: t(`files.holds.${value}`) }))}
        value={holds}
        onChange={(value) => setPointed(startFor(value))}
      />
      {ASKED[holds].map((role) => (
        <Picker
          key={role}
          label={t(`files.role.${role}`)}
          options={[{ value: 'none', label: t('files.point.none') }, ...options]}
          value={String(at[role] ?? 'none')}
          onChange={(value) => point(role, value)}
        />
      ))}
      {hasTried && !isUsable && <Notice tone="error" message={t(`files.point.needs.${holds}`)} />}
      <Button
        label={t('files.point.read')}
        onPress={() => (isUsable ? onRead({ holds, at }) : setHasTried(true))}
      />
    </>
  );
}
