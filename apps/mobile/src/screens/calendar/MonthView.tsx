import type { CivilDate } from '@rlt/records';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { chipAt } from '@/components/calendar/DayCell';
import { Legend } from '@/components/calendar/Legend';
import { Pager } from '@/components/calendar/Pager';
import { PagerHeader } from '@/components/calendar/PagerHeader';
import { usePaging } from '@/components/calendar/usePaging';
import { WeekCells, WeekdayNames } from '@/components/calendar/WeekCells';
import { Card, Row, Txt } from '@/components/ui';
import { trainingDayOn } from '@/domain/day/day';
import { weekTotalsOf } from '@/domain/review/weekTotals';
import { isMovable } from '@/domain/schedule/calendarIndex';
import { mondaysIn, weekPosition } from '@/domain/schedule/overview';
import { BY_MONTH } from '@/domain/schedule/pages';
import { positionText, totalsText } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { radius, spacing, themedStyles } from '@/theme';

import { OnceArrived } from '../welcome/OnceArrived';
import { DropHighlights } from './drag/DropHighlights';
import { DragScroller } from './drag/DragScroller';
import type { PickSession } from './drag/sessionDrag';
import type { CalendarViewProps, PagedViewProps } from './types';

interface WeekProps extends CalendarViewProps {
  monday: CivilDate;
  month: string;
}

// A turn of the page must not draw the weeks that stay again.
const MonthWeek = memo(function MonthWeek(props: WeekProps): ReactElement {
  const { context, units, drag, monday, month, onOpenDay } = props;
  const styles = useStyles();
  const totals = weekTotalsOf(context, monday);
  const { days } = totals;
  const position = weekPosition(days);
  const dates = days.map(({ date }) => date);
  return (
    <View style={styles.week}>
      <Row spread wrap style={styles.caption}>
        <Txt as="label" ink="body">
          {position ? positionText(position) : ' '}
        </Txt>
        <Txt as="note" ink="grey">
          {totalsText(totals, monday <= context.today, units)}
        </Txt>
      </Row>
      <WeekCells
        ref={drag.zoneRef({ dates, scrolls: true })}
        days={days}
        today={context.today}
        units={units}
        month={month}
        background={<DropHighlights drag={drag} dates={dates} />}
        onOpen={onOpenDay}
      />
    </View>
  );
});

function MonthPage(props: CalendarViewProps & { page: number }): ReactElement[] {
  const { page, ...parts } = props;
  const span = BY_MONTH.spanOf(page);
  return mondaysIn(span).map((monday) => (
    <MonthWeek key={monday} {...parts} monday={monday} month={span.from.slice(0, 7)} />
  ));
}

export function MonthView({ page, onPage, ...parts }: PagedViewProps): ReactElement {
  const { context, units, drag } = parts;
  const styles = useStyles();
  const { t } = useTranslation();
  const paging = usePaging({
    page,
    onPage,
    onRelease: drag.ignoreNextClick,
    isCarrying: drag.isCarrying,
  });

  // One gesture serves the whole grid: it takes the chip under the finger, or the day's other one.
  const pick: PickSession = ({ date, depth }) => {
    if (!date || paging.isSwiping.get()) return undefined;
    const { sessions } = trainingDayOn(context, date);
    return [sessions[chipAt(depth)], ...[...sessions].reverse()].find(
      (session) => session && isMovable(context.records, context.today, session.id),
    );
  };

  return (
    <DragScroller drag={drag}>
      <Card style={styles.month}>
        <PagerHeader
          unit="month"
          title={dateText(BY_MONTH.spanOf(page).from, 'month')}
          onTurn={paging.turn}
        />
        <WeekdayNames />
        <Pager drawsAhead paging={paging} hold={drag.gesture(pick)}>
          {(one) => (
            <OnceArrived from={BY_MONTH.spanOf(one).from}>
              <MonthPage {...parts} page={one} />
            </OnceArrived>
          )}
        </Pager>
      </Card>
      <Legend unit={units.distance} />
      <Txt as="note" center>
        {t('calendar.hint.month')}
      </Txt>
    </DragScroller>
  );
}

const useStyles = themedStyles((palette) => ({
  month: { gap: spacing.xs, padding: spacing.xs },
  week: { gap: 2, paddingBottom: spacing.xs },
  caption: {
    rowGap: 0,
    marginHorizontal: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.tag,
    backgroundColor: palette.inset,
  },
}));
