import { civilDate } from '@rlt/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagerHeader } from '@/components/calendar/PagerHeader';
import { Page } from '@/components/ui';
import { reviewLoad } from '@/domain/review/load';
import { PROGRESS_WEEKS } from '@/domain/review/running';
import { strengthTrends, TREND_WEEKS } from '@/domain/review/strength';
import { weekTotalsOf, weekToReview } from '@/domain/review/weekTotals';
import { mondayOf, plusDays, weekOf } from '@/domain/time/civil';
import { unitsOf } from '@/domain/units/units';
import { useDayContext } from '@/hooks/useDay';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { spanText } from '@/i18n/phrases/calendar';

import { goBack } from '../shell/goBack';
import { OnceArrived } from '../welcome/OnceArrived';
import { LoadCard } from './LoadCard';
import { RunningCard } from './RunningCard';
import { StrengthCard } from './StrengthCard';
import { WeekHero } from './WeekHero';
import { WeekSessions } from './WeekSessions';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const { records, today } = context;
  const { week = '' } = useLocalSearchParams<{ week?: string }>();
  const [monday, setMonday] = useState(() =>
    week && civilDate.safeParse(week).success && week <= today
      ? mondayOf(week)
      : weekToReview(context),
  );
  const units = unitsOf(records.User[0]);

  const sunday = plusDays(monday, 6);
  useLoadSpan({ from: plusDays(monday, -7 * Math.max(TREND_WEEKS, PROGRESS_WEEKS)), to: sunday });

  const totals = weekTotalsOf(context, monday);
  return (
    <Page title={t('today.review.title')} onBack={goBack}>
      <PagerHeader
        unit="week"
        title={spanText(weekOf(monday))}
        isFirst={!records.Enrollment.some(({ startDate }) => startDate < monday)}
        isLast={monday >= mondayOf(today)}
        onTurn={(weeks) => setMonday(plusDays(monday, 7 * weeks))}
      />
      <OnceArrived from={monday}>
        <WeekHero totals={totals} units={units} />
        <LoadCard review={reviewLoad(records, monday, today)} />
        <RunningCard records={records} date={sunday < today ? sunday : today} />
        <StrengthCard trends={strengthTrends(records, monday)} unit={units.weight} />
        <WeekSessions days={totals.days} units={units} />
      </OnceArrived>
    </Page>
  );
}
