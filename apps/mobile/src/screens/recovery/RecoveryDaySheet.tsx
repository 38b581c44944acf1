import type { CivilDate } from '@rlt/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { InsightList } from '@/components/recovery/InsightList';
import { ScoreBreakdown } from '@/components/recovery/ScoreBreakdown';
import { Button, Card, IconButton, Row, Sheet } from '@/components/ui';
import { countReading, setLeftOut } from '@/domain/readings/control';
import type { ReadingField } from '@/domain/readings/types';
import { isWithin, plusDays, type DateSpan } from '@/domain/time/civil';
import { useToday } from '@/hooks/useAthlete';
import { useHealthDays, useRecovery } from '@/hooks/useRecovery';
import { dateText } from '@/i18n/phrases/dates';
import { saveEdits } from '@/store/records';

import { HealthAccessCard } from '../readings/HealthAccessCard';
import { DayTraining } from './DayTraining';

interface Props {
  date: CivilDate;
  /** The days that it can step through, if any. */
  span?: DateSpan;
  onPick: (date: CivilDate | null) => void;
}

export function RecoveryDaySheet({ date, span, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const isPast = date < useToday();
  const { recovery, readings, insights } = useRecovery(date);
  const stored = useHealthDays();

  const count = (field: ReadingField, counts: boolean): void =>
    void saveEdits(
      counts ? countReading(stored, date, field) : setLeftOut(stored, date, field, true),
    );

  function leaveFor(pathname: '/readings' | '/day/[date]'): void {
    onPick(null);
    router.push({ pathname, params: { date } });
  }

  const stepper = (step: -1 | 1): ReactElement | undefined =>
    span && (
      <IconButton
        repeats
        filled
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(step < 0 ? 'recovery.history.dayBefore' : 'recovery.history.dayAfter')}
        disabled={!isWithin(plusDays(date, step), span)}
        onPress={() => onPick(plusDays(date, step))}
      />
    );
  const actions = (
    <Row spread>
      {stepper(-1)}
      {recovery.state !== 'denied' && (
        <Button
          grow
          kind="outline"
          label={t(`recovery.add.${readings ? 'edit' : 'type'}`)}
          onPress={() => leaveFor('/readings')}
        />
      )}
      {stepper(1)}
    </Row>
  );

  return (
    <Sheet
      title={dateText(date, 'long')}
      onClose={() => onPick(null)}
      actions={(span || recovery.state !== 'denied') && actions}
    >
      <Card>
        <RecoverySummary recovery={recovery} isPast={isPast} />
        {readings && (
          <ScoreBreakdown recovery={recovery} readings={readings} showSources onCount={count} />
        )}
      </Card>
      {recovery.state === 'denied' && <HealthAccessCard />}
      {!isPast && <InsightList insights={insights} />}
      <DayTraining date={date} onOpen={() => leaveFor('/day/[date]')} />
    </Sheet>
  );
}
