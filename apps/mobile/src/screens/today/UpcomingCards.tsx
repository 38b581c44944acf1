import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPORT_STYLE } from '@/components/day/SessionHeading';
import { Button, Card, Heading, ListRow, Row, Tile } from '@/components/ui';
import { trainingDayOn } from '@/domain/day/day';
import { weekTotalsOf, type PlannedVsDone, type Count } from '@/domain/review/weekTotals';
import { plusDays } from '@/domain/time/civil';
import { joinWithDots, sessionSummary, sessionTitle } from '@/i18n/phrases/day';
import { distanceText } from '@/i18n/phrases/measures';
import { extraText } from '@/i18n/phrases/review';

import type { DayProps } from './DayHero';
import { openDay } from './routes';

export function Tomorrow({ context, paces, units }: DayProps): ReactElement {
  const { t } = useTranslation();
  const date = plusDays(context.today, 1);
  const sessions = trainingDayOn(context, date).sessions.filter(({ cleared }) => !cleared);
  return (
    <Card title={t('common.tomorrow')}>
      {sessions.map((session) => (
        <ListRow
          key={session.id}
          {...SPORT_STYLE[session.kind]}
          title={sessionTitle(session, units)}
          note={sessionSummary(session, units, paces)}
          onPress={() => openDay(date)}
        />
      ))}
      {sessions.length === 0 && (
        <ListRow
          icon="moon-outline"
          hue="grey"
          title={t('today.tomorrow.rest')}
          onPress={() => openDay(date)}
        />
      )}
    </Card>
  );
}

export function WeekSoFar({ context, units }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { runs, km, lifts, sets } = weekTotalsOf(context, context.today);
  const tile = (
    label: string,
    amount: PlannedVsDone | Count,
    text: (value: number) => string = String,
  ) => (
    <Tile
      label={label}
      value={text(amount.done)}
      note={joinWithDots(
        t(amount.planned ? 'today.week.of' : 'today.week.none', {
          planned: text(amount.planned),
        }),
        'extra' in amount && extraText(amount),
      )}
    />
  );
  const review = (
    <Button
      kind="link"
      label={t('today.review.title')}
      onPress={() => router.navigate('/review')}
    />
  );
  return (
    <>
      <Heading title={t('today.week.title')} aside={review} />
      <Row gap="md" align="stretch">
        {tile(t('today.week.runs'), runs)}
        {tile(t('today.week.distance'), km, (value) => distanceText(value, units.distance))}
      </Row>
      <Row gap="md" align="stretch">
        {tile(t('today.week.lifts'), lifts)}
        {tile(t('today.week.sets'), sets)}
      </Row>
    </>
  );
}
