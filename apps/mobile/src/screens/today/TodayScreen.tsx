import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NutritionStrip } from '@/components/day/NutritionStrip';
import { SPORT_STYLE } from '@/components/day/SessionHeading';
import { Card, IconButton, ListRow, Page } from '@/components/ui';
import { trainingDayOn } from '@/domain/day/day';
import { insightsOn } from '@/domain/recovery/insights';
import { pacesFor } from '@/domain/running/paces';
import { unitsOf } from '@/domain/units/units';
import { useDayContext } from '@/hooks/useDay';
import { useDayPart } from '@/hooks/useDayPart';
import { dateText } from '@/i18n/phrases/dates';
import { joinWithDots, extraTitle, logSummary } from '@/i18n/phrases/day';

import { MoveSheet } from '../move/MoveSheet';
import { SubscriptionGate } from '../paywall/SubscriptionGate';
import { RaceCard } from '../race/RaceCard';
import { RecoveryDetails } from '../recovery/RecoveryDetails';
import { SyncNote } from '../welcome/SyncNote';
import { Tomorrow, WeekSoFar } from './UpcomingCards';
import { CheckIn } from './CheckIn';
import { Countdown } from './Countdown';
import { DayHero } from './DayHero';
import { Offers } from './Offers';
import { openLog } from './routes';
import { SessionCard } from './SessionCard';

function DayPlan(): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  // Kept here, not in the card: a moved session's card unmounts while the sheet is still open.
  const [movingId, setMovingId] = useState<string | null>(null);
  const { records, today } = context;
  const [user] = records.User;
  const day = trainingDayOn(context, today);
  const units = unitsOf(user);
  const shared = { context, day, units, paces: pacesFor(records, day.position?.race) };
  // A warning that the score hides has to be read before the sessions, not after them.
  const hasWarning = insightsOn(records.HealthDaily, today, context.healthAccess).some(
    ({ kind }) => kind === 'lowHrvTrend' || kind === 'shortSleep',
  );
  const greeting = t(`today.greeting.${useDayPart()}`);
  const addRun = (
    <IconButton
      filled
      icon="add"
      label={t('today.action.addRun')}
      onPress={() => router.navigate({ pathname: '/run', params: { date: today } })}
    />
  );

  return (
    // A new day, or one that an absence has just changed, starts again at the top.
    <Page
      key={`${today} ${day.absenceEffect?.absence.id} ${records.Absence.length}`}
      title={t('common.today')}
      subtitle={joinWithDots(greeting, dateText(today))}
      aside={addRun}
    >
      <DayHero {...shared} />
      <SyncNote />
      <Offers context={context} units={units} />
      <RaceCard records={records} day={day} />
      {day.position && <Countdown position={day.position} today={today} />}
      {hasWarning && <RecoveryDetails />}
      {day.sessions.map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          onMove={() => setMovingId(session.id)}
          {...shared}
        />
      ))}
      {day.extraLogs.map((log) => (
        <Card key={log.id}>
          <ListRow
            {...SPORT_STYLE[log.kind]}
            title={extraTitle(log)}
            note={logSummary(log, units)}
            onPress={() => openLog(log)}
          />
        </Card>
      ))}
      <NutritionStrip day={day} />
      {!hasWarning && <RecoveryDetails />}
      <CheckIn context={context} units={units} />
      <Tomorrow {...shared} />
      <WeekSoFar {...shared} />
      {movingId && <MoveSheet sessionId={movingId} onClose={() => setMovingId(null)} />}
    </Page>
  );
}

export function TodayScreen(): ReactElement {
  return (
    <SubscriptionGate>
      <DayPlan />
    </SubscriptionGate>
  );
}
