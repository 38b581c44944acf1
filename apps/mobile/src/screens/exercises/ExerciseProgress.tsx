import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Button, Card, Column, EmptyNotice, Row, Tile, Txt } from '@/components/ui';
import {
  bestSetOf,
  heaviestSetOf,
  outingsOf,
  setsOf,
  strengthOf,
} from '@/domain/exercises/history';
import { logsOf } from '@/domain/schedule/timeline';
import { fromKg } from '@/domain/units/units';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useEveryLog } from '@/hooks/useEveryLog';
import { dateText } from '@/i18n/phrases/dates';
import { doneSetsTexts } from '@/i18n/phrases/gym';
import { setText } from '@/i18n/phrases/lifting';
import { spacing } from '@/theme';

const PAGE = 20;
/** With fewer recent sessions than this, the older ones are read unasked. */
const ENOUGH_FOR_A_TREND = 4;

/** An exercise's bests, its trend and its sessions, newest first. */
export function ExerciseProgress({ exercise }: { exercise: string }): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const [count, setCount] = useState(PAGE);
  const { records, liftCheckpoint } = useDayContext();
  const { before = '', bests = [] } = liftCheckpoint ?? {};
  const olderBests = bests.filter((set) => set.exercise === exercise);
  const recent = outingsOf(logsOf(records), exercise).filter(({ date }) => date >= before);
  const wantsOlder = count > PAGE || recent.length < ENOUGH_FOR_A_TREND;
  const everyLog = useEveryLog(olderBests.length > 0 && wantsOlder);
  const outings = everyLog ? outingsOf(everyLog, exercise) : recent;
  const isPartial = olderBests.length > 0 && !everyLog;
  const sets = [...olderBests, ...setsOf(outings)];
  const [best, heaviest] = [bestSetOf(sets), heaviestSetOf(sets)];
  if (!best || !heaviest) {
    return <EmptyNotice icon="barbell-outline" message={t('gym.history.empty')} />;
  }
  const isLoaded = heaviest.kg > 0;
  const measure = isLoaded
    ? t('gym.history.estimate', { unit: t(`common.unit.${unit}`) })
    : t('gym.history.reps');
  const bars = outings.slice(-PAGE).map((outing) => {
    const top = bestSetOf(outing.sets) ?? { kg: 0, reps: 0 };
    const value = isLoaded ? Math.round(fromKg(strengthOf(top), unit)) : top.reps;
    return { value, label: dateText(outing.date, 'dayMonth'), hue: 'coral' as const };
  });
  const trend = { measure, first: bars[0]?.value, last: bars.at(-1)?.value, count: bars.length };
  return (
    <>
      <Card>
        <Row align="flex-start">
          <Tile bare label={t('gym.history.best')} value={setText(best, unit)} />
          {isLoaded && (
            <Tile bare label={t('gym.history.heaviest')} value={setText(heaviest, unit)} />
          )}
        </Row>
        {bars.length > 1 && (
          <BarChart summary={t('gym.history.chart', trend)} unit={measure} bars={bars} />
        )}
      </Card>
      <Card title={t('gym.history.sessions')}>
        {outings
          .slice(-count)
          .reverse()
          .map((outing) => (
            <Column key={outing.logId} gap="none">
              <Txt as="note">{dateText(outing.date, 'full')}</Txt>
              <Row wrap gap="none" style={styles.sets}>
                {doneSetsTexts(outing.sets, unit).map((text, index) => (
                  <Txt key={index} as="strong">
                    {text}
                  </Txt>
                ))}
              </Row>
            </Column>
          ))}
        {(isPartial || outings.length > count) && (
          <Button
            kind="link"
            label={t('gym.history.older')}
            busy={isPartial && wantsOlder}
            onPress={() => setCount(count + PAGE)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ sets: { columnGap: spacing.lg } });
