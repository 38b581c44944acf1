import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Pager } from '@/components/calendar/Pager';
import { PagerHeader } from '@/components/calendar/PagerHeader';
import { useGridMargins } from '@/components/calendar/useGridMargins';
import { usePaging } from '@/components/calendar/usePaging';
import { WeekCells, WeekdayNames } from '@/components/calendar/WeekCells';
import { WeekTotals } from '@/components/calendar/WeekTotals';
import { EmptyNotice, Card, Txt } from '@/components/ui';
import { weekTotalsOf } from '@/domain/review/weekTotals';
import { daysOfWeek, weekPosition } from '@/domain/schedule/overview';
import { BY_WEEK } from '@/domain/schedule/pages';
import { positionText, spanText } from '@/i18n/phrases/calendar';
import { spacing } from '@/theme';

import { OnceArrived } from '../welcome/OnceArrived';
import { AgendaDay } from './AgendaDay';
import { DragScroller } from './drag/DragScroller';
import { DropHighlights } from './drag/DropHighlights';
import type { CalendarViewProps, PagedViewProps } from './types';

/** A mouse cannot mean to scroll, so it need not hold first. */
const hasMouse = (): boolean => Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

function Strip(props: CalendarViewProps & { page: number }): ReactElement {
  const { context, units, drag, page, onOpenDay } = props;
  const monday = BY_WEEK.spanOf(page).from;
  const days = daysOfWeek(context, monday);
  const dates = days.map(({ date }) => date);
  return (
    <WeekCells
      ref={drag.zoneRef({ dates, scrolls: false })}
      compact
      days={days}
      today={context.today}
      units={units}
      background={<DropHighlights drag={drag} dates={dates} />}
      onOpen={onOpenDay}
    />
  );
}

/** The strip stays in view, so that all seven days can be dropped on however far the list scrolls. */
export function WeekView(
  props: PagedViewProps & { onMove: (sessionId: string) => void },
): ReactElement {
  const { page, onPage, onMove, ...parts } = props;
  const { t } = useTranslation();
  const { gesture, pickRow, ignoreNextClick, isCarrying } = parts.drag;
  const paging = usePaging({ page, onPage, onRelease: ignoreNextClick, isCarrying });
  const hold = gesture(pickRow);
  const carry = hasMouse() ? Gesture.Race(hold, gesture(pickRow, true)) : hold;
  const room = useGridMargins();
  const span = BY_WEEK.spanOf(page);
  const totals = weekTotalsOf(parts.context, span.from);
  const { days } = totals;
  const position = weekPosition(days);
  const isEmpty = !position && days.every((day) => day.extraLogs.length === 0);

  return (
    <>
      <Card style={[styles.strip, room]}>
        <PagerHeader
          unit="week"
          title={positionText(position, true)}
          note={spanText(span)}
          onTurn={paging.turn}
        />
        <WeekdayNames />
        <Pager paging={paging}>{(one) => <Strip {...parts} page={one} />}</Pager>
      </Card>
      <DragScroller drag={parts.drag}>
        <OnceArrived from={span.from}>
          {isEmpty ? (
            <EmptyNotice
              icon="calendar-outline"
              title={t('calendar.emptyWeek.title')}
              message={t('calendar.emptyWeek.message')}
            />
          ) : (
            <>
              <WeekTotals
                totals={totals}
                begun={span.from <= parts.context.today}
                units={parts.units}
                onReview={() =>
                  router.navigate({ pathname: '/review', params: { week: span.from } })
                }
              />
              <GestureDetector gesture={carry} touchAction="pan-y">
                <View collapsable={false}>
                  <Card style={styles.agenda}>
                    {days.map((day, weekday) => (
                      <AgendaDay key={weekday} {...parts} day={day} onMove={onMove} />
                    ))}
                  </Card>
                </View>
              </GestureDetector>
              <Txt as="note" center>
                {t('calendar.hint.week')}
              </Txt>
            </>
          )}
        </OnceArrived>
      </DragScroller>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs, padding: spacing.xs },
  agenda: { gap: 0, padding: 0, overflow: 'hidden' },
});
