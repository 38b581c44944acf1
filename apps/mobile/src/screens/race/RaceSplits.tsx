import type { Race } from '@rlt/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitTable } from '@/components/running/SplitTable';
import { Button, Card, Row, Tile, Txt } from '@/components/ui';
import { pacesFor } from '@/domain/running/paces';
import { RACE_KM } from '@/domain/running/runs';
import { useRecords, useUnits } from '@/hooks/useAthlete';
import { clockText, paceText } from '@/i18n/phrases/measures';

interface Props {
  race: Race;
  onFinish: () => void;
}

export function RaceSplits({ race, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  const prediction = pacesFor(useRecords(), race)?.outlook;
  const secPerKm = (prediction?.goalSec ?? 0) / RACE_KM[race.distance];
  return (
    <Card title={t('plans.raceDay.title')}>
      {prediction ? (
        <>
          <Row>
            <Tile bare label={t('running.racePace')} value={paceText(secPerKm, unit)} />
            <Tile bare label={t('plans.raceDay.goal')} value={clockText(prediction.goalSec)} />
          </Row>
          {race.targetTimeSec && prediction.goalSec !== race.targetTimeSec ? (
            <Txt ink="muted">{t('plans.raceDay.fromResult')}</Txt>
          ) : null}
          <SplitTable distance={race.distance} secPerKm={secPerKm} unit={unit} />
        </>
      ) : (
        <>
          <Txt>{t('plans.raceDay.noPace')}</Txt>
          <Button
            kind="link"
            label={t('plans.raceDay.addTarget')}
            onPress={() => router.push('/plan/race')}
          />
        </>
      )}
      <Button kind="outline" label={t('plans.raceDay.enter')} onPress={onFinish} />
    </Card>
  );
}
