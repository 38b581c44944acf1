import type { CivilDate } from '@rlt/records';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceCard, Column, Heading, Notice, Txt } from '@/components/ui';
import { workoutsToOffer } from '@/domain/logging/runLog';
import type { HealthWorkout } from '@/domain/readings/workouts';
import { logsOf } from '@/domain/schedule/timeline';
import { useRecords, useUnits } from '@/hooks/useAthlete';
import { useHealthWorkouts } from '@/hooks/useHealthWorkouts';
import { clockText, distanceText } from '@/i18n/phrases/measures';

interface Props {
  date: CivilDate;
  plannedKm?: number;
  chosen?: HealthWorkout;
  onChoose: (workout?: HealthWorkout) => void;
}

export function WorkoutOffers({ date, plannedKm, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  const logs = logsOf(useRecords());
  const { workouts, retry } = useHealthWorkouts(date);

  if (workouts === 'failed') {
    return (
      <Notice tone="warning" message={t('runLog.readFailed')}>
        <Button kind="link" label={t('common.retry')} onPress={retry} />
      </Notice>
    );
  }
  const offers = workoutsToOffer(workouts ?? [], logs, date, plannedKm);
  if (offers.length === 0)
    return <Txt ink="muted">{t(workouts ? 'runLog.none' : 'runLog.looking')}</Txt>;

  function card(workout: HealthWorkout): ReactElement {
    const { id, km, durationSec, start, avgHr } = workout;
    const figures = { distance: distanceText(km, unit, 0.01), time: clockText(durationSec) };
    const notes = [
      t('runLog.started', { time: format(new Date(start), 'HH:mm') }),
      avgHr && t('runLog.bpm', { bpm: avgHr }),
    ];
    return (
      <ChoiceCard
        key={id}
        label={t(km > 0 ? 'runLog.workout' : 'runLog.noDistance', figures)}
        note={notes.filter(Boolean).join(' · ')}
        chosen={id === chosen?.id}
        onPress={() => onChoose(workout)}
      />
    );
  }

  return (
    <>
      <Heading title={t('runLog.fromStore')} />
      <Column gap="sm" role="radiogroup" aria-label={t('runLog.fromStore')}>
        {offers.map(card)}
        <ChoiceCard label={t('runLog.typeInstead')} chosen={!chosen} onPress={() => onChoose()} />
      </Column>
    </>
  );
}
