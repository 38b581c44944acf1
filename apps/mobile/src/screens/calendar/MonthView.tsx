import type { CivilDate } from '@rlt/records';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { chipAt } from '@/components/calendar/DayCell';
import { Legend } from '@/components/calendar/Legend';
import { Pager } from '@/components/calendar/Pager';
import { PageTurner } from '@/components/calendar/PageTurner';
import { useOneByOne } from '@/components/calendar/useOneByOne';
import { usePaging } from '@/components/calendar/usePaging';
import { WeekCells, WeekdayNames } from '@/components/calendar/WeekCells';
import { Card, Row, Txt } from '@/components/ui';
import { dayOf } from '@/domain/day/day';
import { tallyWeek } from '@/domain/review/tally';
import { isMovable } from '@/domain/schedule/board';
import { mondaysIn, weekPosition } from '@/domain/schedule/overview';
import { BY_MONTH } from '@/domain/schedule/pages';
import { positionText, totalsText } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { corner, NO_LAYER, space, themedStyles } from '@/theme';

import { DropMarks } from './drag/DropMarks';
import { DragScroller } from './drag/DragScroller';
import type { Choose } from './drag/sessionDrag';
import type { CalendarParts, PagedView } from './parts';

interface WeekProps extends CalendarParts {
  monday: CivilDate;
  month: string;
}

// A turn of the page must not draw the weeks that stay again.
const MonthWeek = memo(function MonthWeek(props: WeekProps): ReactElement {
  const { context, units, drag, monday, month, onOpenDay } = props;
  const styles = useStyles();
  const tally = tallyWeek(context, monday);
  const { days } = tally;
  const position = weekPosition(days);
  const dates = days.map(({ date }) => date);
  return (
    <View style={styles.week}>
      <Row spread wrap style={styles.caption}>
        <Txt as="label" ink="body">
          {position ? positionText(position) : ' '}
        </Txt>
        <Txt as="note" ink="grey">
          {totalsText(tally, monday <= context.today, units)}
        </Txt>
      </Row>
      <WeekCells
        ref={drag.zoneRef({ dates, scrolls: true })}
        days={days}
        today={context.today}
        units={units}
        month={month}
        backdrop={<DropMarks drag={drag} dates={dates} />}
        onOpen={onOpenDay}
      />
    </View>
  );
});

function MonthPage(props: CalendarParts & { page: number; isInView: boolean }): ReactElement[] {
  const { page, isInView, ...parts } = props;
  const span = BY_MONTH.spanOf(page);
  return useOneByOne(mondaysIn(span), isInView).map((monday) => (
    <MonthWeek key={monday} {...parts} monday={monday} month={span.from.slice(0, 7)} />
  ));
}

export function MonthView({ page, onPage, ...parts }: PagedView): ReactElement {
  const { context, units, drag } = parts;
  const styles = useStyles();
  const { t } = useTranslation();
  const paging = usePaging({ page, onPage, onRelease: drag.ignoreNextClick });

  // One gesture serves the whole grid: it takes the chip under the finger, or the day's other one.
  const pick: Choose = (date, depth) => {
    const sessions = date ? dayOf(context, date).sessions : [];
    return [sessions[chipAt(depth)], ...[...sessions].reverse()].find(
      (session) => session && isMovable(context.journal, context.today, session.id),
    );
  };

  return (
    <DragScroller drag={drag}>
      <Card style={styles.month}>
        <PageTurner
          unit="month"
          title={dateText(BY_MONTH.spanOf(page).from, 'month')}
          onTurn={paging.turn}
        />
        <WeekdayNames />
        <GestureDetector gesture={drag.gesture(pick)} touchAction="pan-y">
          <View collapsable={false}>
            <Pager paging={paging}>
              {(one) => <MonthPage {...parts} page={one} isInView={one === page} />}
            </Pager>
          </View>
        </GestureDetector>
      </Card>
      <Legend unit={units.distance} />
      <Txt as="note" center>
        {t('calendar.hint.month')}
      </Txt>
    </DragScroller>
  );
}

const useStyles = themedStyles((palette) => ({
  month: { gap: space.hair, padding: space.hair },
  week: { ...NO_LAYER, gap: 2, paddingBottom: space.hair },
  caption: {
    rowGap: 0,
    marginHorizontal: 2,
    paddingHorizontal: space.tight,
    paddingVertical: 1,
    borderRadius: corner.tag,
    backgroundColor: palette.inset,
  },
}));
