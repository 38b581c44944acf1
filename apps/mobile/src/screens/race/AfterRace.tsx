import type { CivilDate, Race } from '@rlt/records';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Txt } from '@/components/ui';
import type { Saved } from '@/domain/records/recordSet';
import { raceLogOf, resultOfRace, stoppedShort } from '@/domain/running/results';
import { RACE_KM } from '@/domain/running/runs';
import { recoveryEndOf } from '@/domain/running/planDates';
import { useRecords, useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { clockText, distanceText, paceText } from '@/i18n/phrases/measures';
import { raceDistanceText } from '@/i18n/phrases/plans';
import { readLocal } from '@/store/local';

import { NoFinishSheet } from './NoFinishSheet';

interface Props {
  race: Saved<Race>;
  today: CivilDate;
  /** The next race has been chosen, so only the result is left to ask for. */
  hasNext: boolean;
  onFinish: () => void;
}

/** Format 1 kept on one phone that a race had no result. */
const FORMAT_1_DECLINED = 'raceWithoutResult';

/** Asks for the result, then offers the next race. */
export function AfterRace({ race, today, hasNext, onFinish }: Props): ReactElement | null {
  const { t } = useTranslation();
  const records = useRecords();
  const unit = useUnits().distance;
  const [isExplaining, setExplaining] = useState(false);
  const result = resultOfRace(records, race);

  if (!result && !race.outcome && readLocal(FORMAT_1_DECLINED) !== race.id) {
    const km = raceLogOf(records, race)?.run.km;
    const stopped = km !== undefined && stoppedShort(km, RACE_KM[race.distance]);
    return (
      <Card title={t('plans.raceDay.ask', { race: raceDistanceText(race.distance) })}>
        <Txt>
          {stopped
            ? t('paces.noFinish.stopped', { distance: distanceText(km, unit) })
            : t('plans.raceDay.askWhy')}
        </Txt>
        <Button kind="outline" label={t('plans.raceDay.enter')} onPress={onFinish} />
        <Button
          kind="link"
          label={t('plans.raceDay.noResult')}
          onPress={() => setExplaining(true)}
        />
        {isExplaining && <NoFinishSheet race={race} onClose={() => setExplaining(false)} />}
      </Card>
    );
  }

  if (hasNext) return null;

  const lastDay = recoveryEndOf(race);
  const spareSec = result ? (race.targetTimeSec ?? 0) - result.timeSec : 0;
  const title = result
    ? t('plans.raceDay.finished', {
        race: t(`common.race.${race.distance}`),
        time: clockText(result.timeSec),
      })
    : t('plans.raceDay.nextTitle');
  return (
    <Card title={title}>
      {result && (
        <Txt>
          {t(spareSec > 0 ? 'plans.raceDay.beatTarget' : 'plans.raceDay.averaged', {
            gap: clockText(Math.abs(spareSec)),
            pace: paceText(result.timeSec / result.km, unit),
          })}
        </Txt>
      )}
      <Txt ink="muted">
        {lastDay >= today
          ? t('plans.raceDay.recovering', { date: dateText(lastDay, 'long') })
          : t('plans.raceDay.recovered')}
      </Txt>
      <Button
        kind="outline"
        label={t('plans.raceDay.next')}
        onPress={() => router.push('/plan/next')}
      />
      <Button
        kind="link"
        label={t(result ? 'plans.raceDay.correct' : 'plans.raceDay.enter')}
        onPress={onFinish}
      />
    </Card>
  );
}
