import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/day/FigureRow';
import { Card, ListRow, Sheet } from '@/components/ui';
import { READING_FIELDS } from '@/domain/readings/types';
import { rangePositionOf } from '@/domain/recovery/trend';
import { useRecovery } from '@/hooks/useRecovery';
import { readingText } from '@/i18n/phrases/recovery';
import { useHealth } from '@/store/health';

import { AddReadingsButtons } from '../readings/AddReadingsButtons';
import { HealthAccessCard } from '../readings/HealthAccessCard';
import { useSheet } from './useSheet';

/** Shows only while the health store is not connected, or brings no HRV. */
function HealthStoreRow(): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useSheet();
  const status = useHealth(({ access, found }) => (access === 'granted' ? found : access));
  const title = t('recovery.access.title');
  const needsHelp = status !== null && status !== 'hrv' && status !== 'unavailable';
  return (
    <>
      {needsHelp && (
        <ListRow
          icon="heart-outline"
          hue="amber"
          title={title}
          note={t(`recovery.access.status.${status}`)}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title={t('today.readings.title')} onClose={() => setOpen(false)}>
          <HealthAccessCard />
        </Sheet>
      )}
    </>
  );
}

/** The score's three inputs, or the ways to bring them in. */
export function ReadingsCard({ today }: { today: CivilDate }): ReactElement {
  const { t } = useTranslation();
  const { recovery, readings } = useRecovery(today);
  const inputs = recovery.state === 'scored' ? recovery.inputs : [];
  const isDenied = recovery.state === 'denied';
  const figures = READING_FIELDS.map((field) => {
    const value = readings?.[field];
    const input = inputs.find((each) => each.field === field);
    const scale = field === 'sleepMin' ? 'sleep' : 'normal';
    return {
      label: t(`recovery.field.${field}`),
      value: value ? readingText(field, value) : t('today.readings.none'),
      note: input && t(`today.readings.${scale}.${rangePositionOf(input.value, input.range)}`),
    };
  });
  return (
    <Card title={t('today.readings.title')}>
      {!isDenied && readings && <FigureRow figures={figures} />}
      {!isDenied && !readings?.hrvMs && <AddReadingsButtons />}
      {(isDenied || !readings?.hrvMs) && <HealthStoreRow />}
    </Card>
  );
}
