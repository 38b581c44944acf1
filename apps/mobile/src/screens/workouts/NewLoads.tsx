import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Txt } from '@/components/ui';
import type { DayContext } from '@/domain/day/types';
import { currentLoadsOf } from '@/domain/lifting/currentLoads';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { programOf } from '@/domain/lifting/programs';
import { loadKey } from '@/domain/lifting/workouts';
import { useUnits } from '@/hooks/useAthlete';
import { exerciseName } from '@/i18n/phrases/exercises';
import { loadText } from '@/i18n/phrases/loads';

const loadsIn = ({ records, today, liftCheckpoint }: DayContext): LoadOrigin[] =>
  currentLoadsOf(records, today, liftCheckpoint);

const nameOf = (lift: LoadOrigin): string => `${lift.program} ${loadKey(lift)}`;

/** The first loads of the lifts that a change of plan brings in. */
export function NewLoads({
  before,
  after,
}: Record<'before' | 'after', DayContext>): ReactElement | null {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const known = loadsIn(before).map(nameOf);
  const lifts = loadsIn(after).filter((lift) => lift.kg > 0 && !known.includes(nameOf(lift)));
  if (!lifts[0]) return null;
  return (
    <Card title={t(`programs.maxes.title.${programOf(lifts[0].program).progression}`)}>
      {lifts.map((lift) => (
        <Row key={loadKey(lift)} spread wrap>
          <Txt>{exerciseName(lift.exercise)}</Txt>
          <Txt as="strong">{loadText(lift, unit)}</Txt>
        </Row>
      ))}
    </Card>
  );
}
