import type { CivilDate } from '@rlt/records';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Legend } from '@/components/calendar/Legend';
import { useGridMargins } from '@/components/calendar/useGridMargins';
import { WeekCells, WeekdayNames } from '@/components/calendar/WeekCells';
import { Card, Column, Icon, Row, Tappable, Txt } from '@/components/ui';
import { weekTotalsOf } from '@/domain/review/weekTotals';
import { mondaysIn, weekPosition } from '@/domain/schedule/overview';
import { mondayOf, weekOf, type DateSpan } from '@/domain/time/civil';
import { positionText, spanText, totalsText } from '@/i18n/phrases/calendar';
import { spacing } from '@/theme';

import type { CalendarViewProps } from './types';

interface Props extends CalendarViewProps {
  onOpenWeek: (monday: CivilDate) => void;
}

function PlanWeekCard(props: Props & { monday: CivilDate }): ReactElement {
  const { context, units, monday, onOpenDay, onOpenWeek } = props;
  const totals = weekTotalsOf(context, monday);
  const { days } = totals;
  const title = positionText(weekPosition(days), true);
  const isThisWeek = monday === mondayOf(context.today);
  return (
    <Card role="group" aria-label={title} style={styles.week}>
      <Tappable onPress={() => onOpenWeek(monday)} style={styles.heading}>
        <Row>
          <Column grow gap="none">
            <Txt as="strong" ink={isThisWeek ? 'coral' : 'ink'}>
              {title}
            </Txt>
            <Row spread wrap style={styles.figures}>
              <Txt as="note">{spanText(weekOf(monday))}</Txt>
              <Txt as="label" ink="body">
                {totalsText(totals, monday <= context.today, units)}
              </Txt>
            </Row>
          </Column>
          <Icon icon="chevron-forward" size={16} ink="muted" />
        </Row>
      </Tappable>
      <WeekCells days={days} today={context.today} units={units} onOpen={onOpenDay} />
    </Card>
  );
}

/** Every week of the plan, opened at the present one. */
export function PlanView({ span, ...parts }: Props & { span: DateSpan }): ReactElement {
  const room = useGridMargins();
  const mondays = mondaysIn(span);
  const present = mondays.findLastIndex((monday) => monday <= parts.context.today);
  return (
    <Column grow gap="xs" style={room}>
      <View style={styles.weekdays}>
        <WeekdayNames />
      </View>
      <FlashList
        data={mondays}
        keyExtractor={(monday) => monday}
        initialScrollIndex={present > 0 ? present : undefined}
        renderItem={({ item }) => <PlanWeekCard {...parts} monday={item} />}
        ListFooterComponent={<Legend unit={parts.units.distance} />}
        ListFooterComponentStyle={styles.footer}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingHorizontal: spacing.xs + 1 },
  week: { gap: 0, padding: spacing.xs, marginBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  figures: { rowGap: 0 },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
