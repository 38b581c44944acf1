import { civilDate, type CivilDate } from '@rlt/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NutritionStrip } from '@/components/day/NutritionStrip';
import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { EmptyNotice, Button, Card, Hero, IconButton, Page, Row } from '@/components/ui';
import { trainingDayOn } from '@/domain/day/day';
import { isLoggable } from '@/domain/logging/logTarget';
import { planSpan } from '@/domain/schedule/overview';
import { plusDays } from '@/domain/time/civil';
import { useDayContext } from '@/hooks/useDay';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { positionText } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { joinWithDots } from '@/i18n/phrases/day';

import { WatchExport } from '../run/WatchExport';
import { goBack } from '../shell/goBack';
import { OnceArrived } from '../welcome/OnceArrived';
import { ExtraEntry, PlannedEntry } from './DayEntries';
import { useMoveSheets } from './useMoveSheets';

/** The recovery score looks this far back. */
const BASELINE_DAYS = 14;

function DayPage({ date }: { date: CivilDate }): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const [moveSheets, moveHandlers] = useMoveSheets();
  useLoadSpan({ from: plusDays(date, -BASELINE_DAYS), to: date });

  const { today, records } = context;
  const day = trainingDayOn(context, date);
  const { sessions, extraLogs, recovery } = day;
  const position = date <= (planSpan(records, context.today)?.to ?? date) ? day.position : null;
  const step = (days: number) => (): void => router.setParams({ date: plusDays(date, days) });
  const arrows = (
    <Row gap="none">
      <IconButton
        repeats
        icon="chevron-back"
        label={t('calendar.previous.day')}
        onPress={step(-1)}
      />
      <IconButton repeats icon="chevron-forward" label={t('calendar.next.day')} onPress={step(1)} />
    </Row>
  );

  return (
    <Page
      title={dateText(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full')}
      subtitle={joinWithDots(date === today && t('common.today'), positionText(position))}
      onBack={goBack}
      aside={arrows}
    >
      <OnceArrived from={date}>
        {recovery?.state === 'scored' && (
          <Hero label={dateText(date, 'long')}>
            <RecoverySummary recovery={recovery} isPast={date < today} />
          </Hero>
        )}
        {sessions.map((session) => (
          <PlannedEntry key={session.id} context={context} session={session} {...moveHandlers} />
        ))}
        <WatchExport context={context} date={date} />
        {extraLogs.map((log) => (
          <ExtraEntry key={log.id} log={log} />
        ))}
        {sessions.length + extraLogs.length === 0 && (
          <Card>
            <EmptyNotice
              icon={position ? 'bed-outline' : 'calendar-outline'}
              title={t(position ? 'calendar.day.restTitle' : 'calendar.nothing')}
              message={t(position ? 'calendar.day.restMessage' : 'calendar.day.outsideMessage')}
            />
          </Card>
        )}
        {isLoggable(date, today) && (
          <Row>
            {(['run', 'lift'] as const).map((kind) => (
              <Button
                key={kind}
                grow
                kind="outline"
                icon="add"
                label={t(`calendar.day.add.${kind}`)}
                onPress={() => router.push(`/${kind}?date=${date}`)}
              />
            ))}
          </Row>
        )}
        {position && <NutritionStrip day={day} />}
      </OnceArrived>
      {moveSheets}
    </Page>
  );
}

export function DayScreen(): ReactElement {
  const { t } = useTranslation();
  const { date } = useLocalSearchParams<{ date: string }>();
  // A link can hold anything, and dates in other millennia do not survive date arithmetic.
  if (civilDate.safeParse(date).success && date.startsWith('2')) {
    return <DayPage date={date} />;
  }
  return (
    <Page title={t('common.tabs.calendar')} onBack={goBack}>
      <EmptyNotice
        icon="calendar-outline"
        title={t('calendar.day.invalid')}
        message={t('calendar.day.invalidHelp')}
      />
    </Page>
  );
}
