import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui';
import { loadsFromBests } from '@/domain/files/history/startingLoads';
import { startingPointOf } from '@/domain/files/history/startingPoint';
import { changeMax } from '@/domain/lifting/currentLoads';
import { addResult, resultsOf } from '@/domain/running/results';
import { RACE_KM } from '@/domain/running/runs';
import { useRecords, useToday, useUnits } from '@/hooks/useAthlete';
import { useCurrentLoads } from '@/hooks/useCurrentLoads';
import { exerciseName } from '@/i18n/phrases/exercises';
import { loadText } from '@/i18n/phrases/loads';
import { saveWithUndo } from '@/store/records';

import { resultText, StartRow, volumeText } from './StartRow';

/** Offers an athlete who has a plan what their imported history says. */
export function StartCard(): ReactElement | null {
  const { t } = useTranslation();
  const [records, today, units] = [useRecords(), useToday(), useUnits()];
  const { bests, running, result } = startingPointOf(records, today);
  const loads = loadsFromBests(records, useCurrentLoads(), bests);
  if (loads.length === 0 && !running && !result) return null;

  const loadLines = loads.map(({ program, exercise, kg, fromKg }) =>
    t('files.start.load', {
      name: exerciseName(exercise),
      before: loadText({ program, kg: fromKg }, units.weight),
      after: loadText({ program, kg }, units.weight),
    }),
  );
  const setLoads = (): void =>
    void saveWithUndo(
      loads.map((load) => changeMax(records, today, load)),
      t('files.start.maxesSaved'),
    );
  return (
    <Card title={t('files.start.title')}>
      {loads.length > 0 && (
        <StartRow what="loads" note={loadLines.join('\n')} isUsed={false} onUse={setLoads} />
      )}
      {running && (
        <StartRow
          what="running"
          note={volumeText(running, units.distance)}
          isUsed={false}
          onUse={() => router.push('/plan/running?from=history')}
        />
      )}
      {result && (
        <StartRow
          what="result"
          note={resultText(result)}
          isUsed={resultsOf(records).some(({ date }) => date === result.date)}
          onUse={() => {
            const entry = {
              date: result.date,
              timeSec: result.timeSec,
              km: RACE_KM[result.distance],
            };
            void saveWithUndo(addResult(records, entry), t('files.start.resultSaved'));
          }}
        />
      )}
    </Card>
  );
}
