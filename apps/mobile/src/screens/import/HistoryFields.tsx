import { MAIN_LIFTS } from '@rlt/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useFormContext, useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { startingPointOf } from '@/domain/files/history/startingPoint';
import { useProfile, useRecords, useToday } from '@/hooks/useAthlete';
import { exerciseName } from '@/i18n/phrases/exercises';
import { clockText, distanceFigure, weightFigure, weightText } from '@/i18n/phrases/measures';

import type { SignUpAnswers } from '../onboarding/signUpAnswers';
import { resultText, StartRow, volumeText } from './StartRow';

type Filled = [Path<SignUpAnswers>, string][];

/** In a plan's form: the way to the Import page while signing up, and then what the history says. */
export function HistoryFields({ holds }: { holds: 'runs' | 'sets' }): ReactElement | null {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<SignUpAnswers>();
  const { units } = useWatch({ control }) as SignUpAnswers;
  const isSigningUp = !useProfile();
  const { bests, running, result } = startingPointOf(useRecords(), useToday());

  function fill(fields: Filled): void {
    for (const [name, text] of fields) setValue(name, text, { shouldDirty: true });
  }
  const filling = (fields: Filled): { isUsed: boolean; onUse: () => void } => ({
    isUsed: fields.every(([name, text]) => getValues(name) === text),
    onUse: () => fill(fields),
  });
  const volume: Filled = running
    ? [
        ['weeklyDistance', distanceFigure(running.weeklyKm, units.distance, 1)],
        ['longestRun', distanceFigure(running.longestKm, units.distance, 1)],
      ]
    : [];
  const { from } = useLocalSearchParams<{ from?: string }>();
  const fillVolume = useEffectEvent(() => fill(volume));
  useEffect(() => (from === 'history' ? fillVolume() : undefined), [from]);

  const lifts = MAIN_LIFTS.flatMap((lift) => (bests[lift] ? { lift, ...bests[lift] } : []));
  const bestLines = lifts.map(({ lift, kg, reps }) =>
    t('files.start.best', { name: exerciseName(lift), load: weightText(kg, units.weight), reps }),
  );
  const bestSets = lifts.flatMap(({ lift, kg, reps }): Filled => [
    [`loads.${lift}`, weightFigure(kg, units.weight)],
    [`reps.${lift}`, String(reps)],
  ]);
  const hasFigures = holds === 'runs' ? !!running : lifts.length > 0;
  if (!hasFigures && !isSigningUp) return null;

  return (
    <Card title={hasFigures ? t('files.start.title') : undefined}>
      {holds === 'sets' && hasFigures && (
        <StartRow what="maxes" note={bestLines.join('\n')} {...filling(bestSets)} />
      )}
      {holds === 'runs' && running && (
        <StartRow what="running" note={volumeText(running, units.distance)} {...filling(volume)} />
      )}
      {holds === 'runs' && result && isSigningUp && (
        <StartRow
          what="result"
          note={resultText(result)}
          {...filling([
            ['resultDistance', result.distance],
            ['resultTime', clockText(result.timeSec)],
          ])}
        />
      )}
      {isSigningUp && (
        <ListRow
          icon="document-text-outline"
          hue={holds === 'runs' ? 'blue' : 'coral'}
          title={t('files.start.bring')}
          note={hasFigures ? undefined : t(`files.start.bringNote.${holds}`)}
          onPress={() => router.push(`/bring-history?holds=${holds}`)}
        />
      )}
    </Card>
  );
}
