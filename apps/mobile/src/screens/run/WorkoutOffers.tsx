import type { CivilDate } from '@rlt/records';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceCard, Column, Heading, Notice, Txt } from '@/components/ui';
import { workoutsToOffer } from '@/domain/logging/runLog';
import type { StoreWorkout } from '@/domain/readings/workouts';
import { logsOf } from '@/domain/schedule/timeline';
import { useJournal, useUnits } from '@/hooks/useAthlete';
import { useStoreWorkouts } from '@/hooks/useStoreWorkouts';
import { clockText, distanceText } from '@/i18n/phrases/measures';

interface Props {
  date: CivilDate;
  plannedKm?: number;
  chosen?: StoreWorkout;
  onChoose: (workout?: StoreWorkout) => void;
}

export function WorkoutOffers({ date, plannedKm, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  const logs = logsOf(useJournal());
  const { workouts, retry } = useStoreWorkouts(date);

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

  function card(workout: StoreWorkout): ReactElement {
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
      <Column gap="tight" role="radiogroup" aria-label={t('runLog.fromStore')}>
        {offers.map(card)}
        <ChoiceCard label={t('runLog.typeInstead')} chosen={!chosen} onPress={() => onChoose()} />
      </Column>
    </>
  );
}
