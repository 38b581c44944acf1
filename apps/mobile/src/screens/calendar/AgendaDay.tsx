import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RATING_STYLE } from '@/components/calendar/ratingStyle';
import { RatingPill } from '@/components/calendar/RatingPill';
import { SessionIcon, SessionTag } from '@/components/day/SessionHeading';
import { Column, IconBadge, Icon, Row, Tappable, Txt } from '@/components/ui';
import type { DaySession, TrainingDay } from '@/domain/day/types';
import { pacesOn } from '@/domain/running/paces';
import { isMovable } from '@/domain/schedule/calendarIndex';
import { conflictingRun } from '@/domain/schedule/overview';
import { weekdayOf } from '@/domain/time/civil';
import { sessionBadgeOf } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { joinWithDots, logSummary, sessionSummary, sessionTitle } from '@/i18n/phrases/day';
import { changeTag } from '@/i18n/phrases/moves';
import { size, spacing, themedStyles, usePalette } from '@/theme';

import type { CalendarViewProps } from './types';

interface EntryProps {
  disc: ReactElement;
  title: string;
  note: string;
  tags?: ReactNode;
  onPress: () => void;
}

function Entry({ disc, title, note, tags, onPress }: EntryProps): ReactElement {
  const name = <Txt as="strong">{title}</Txt>;
  return (
    <Tappable onPress={onPress} style={styles.entry}>
      {disc}
      <View style={styles.words}>
        {tags ? (
          <Row wrap style={styles.title}>
            {name}
            {tags}
          </Row>
        ) : (
          name
        )}
        <Txt as="note" ink="grey">
          {note}
        </Txt>
      </View>
    </Tappable>
  );
}

interface Props extends CalendarViewProps {
  day: TrainingDay;
  onMove: (sessionId: string) => void;
}

function SessionEntry(props: Props & { session: DaySession }): ReactElement {
  const { context, units, drag, session, onOpenDay, onMove } = props;
  const { t } = useTranslation();
  const isHeld = useStore(drag.state, ({ dragged }) => dragged?.session.id === session.id);
  const title = sessionTitle(session, units);
  const isInConflict = conflictingRun(context, session);
  const isDone = session.status === 'done';
  const isTagged = !isDone && !!(session.cleared || sessionBadgeOf(session));
  const canMove = isMovable(context.records, context.today, session.id);
  return (
    <View
      ref={canMove ? drag.rowRef(session) : undefined}
      collapsable={false}
      style={[styles.row, isHeld && styles.dragged]}
    >
      <Entry
        disc={<SessionIcon session={session} />}
        title={title}
        note={joinWithDots(
          isDone ? t('today.tag.done') : changeTag(session.planned),
          sessionSummary(session, units, pacesOn(context.records, session.date)),
        )}
        tags={
          (isTagged || isInConflict) && (
            <>
              {isTagged && <SessionTag session={session} />}
              {isInConflict && <RatingPill rating="conflict" />}
            </>
          )
        }
        onPress={() => onOpenDay(session.date)}
      />
      {canMove && (
        <Tappable
          aria-label={t('calendar.move.handle', { session: title })}
          onPress={() => drag.unlessDragged(() => onMove(session.id))}
          style={styles.handle}
        >
          <Icon icon="reorder-three" size={24} ink="muted" />
        </Tappable>
      )}
    </View>
  );
}

/** One day of the week's list. A session can be dropped on it. */
export function AgendaDay(props: Props): ReactElement {
  const { context, units, drag, day, onOpenDay } = props;
  const { date, sessions, extraLogs } = day;
  const { t } = useTranslation();
  const palette = usePalette();
  const { ruled } = useThemed();
  const rating = useStore(drag.state, ({ dragged }) => dragged?.ratings.get(date));
  const marked = rating === 'unavailable' ? undefined : rating;
  const tinted = marked && { backgroundColor: palette[RATING_STYLE[marked].hue].tint };
  const isEmpty = sessions.length + extraLogs.length === 0;
  const ink = date === context.today ? 'coral' : undefined;
  const open = (): void => onOpenDay(date);

  return (
    <View
      ref={drag.zoneRef({ dates: [date], scrolls: true })}
      collapsable={false}
      role="group"
      aria-label={dateText(date, 'long')}
      style={[styles.day, weekdayOf(date) > 0 && ruled, tinted]}
    >
      <View aria-hidden style={styles.date}>
        <Txt as="label" ink={ink ?? 'grey'} maxFontSizeMultiplier={1.3}>
          {dateText(date, 'weekdayShort')}
        </Txt>
        <Txt as="lead" ink={ink} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Txt>
      </View>
      <Column grow gap="xs">
        {sessions.map((session) => (
          <SessionEntry key={session.id} {...props} session={session} />
        ))}
        {extraLogs.map((log) => (
          <Row key={log.id}>
            <Entry
              disc={<IconBadge icon="checkmark" hue="green" />}
              title={t(log.kind === 'run' ? 'today.session.extraRun' : 'today.session.extraLift')}
              note={logSummary(log, units)}
              onPress={open}
            />
          </Row>
        ))}
        {isEmpty && (
          <Tappable onPress={open}>
            <Txt ink="grey">{t(day.position ? 'calendar.rest' : 'calendar.nothing')}</Txt>
          </Tappable>
        )}
      </Column>
      {marked && (
        <View style={[styles.rating, tinted]}>
          {isEmpty ? (
            <RatingPill rating={marked} />
          ) : (
            <Icon icon={RATING_STYLE[marked].icon} ink={RATING_STYLE[marked].hue} />
          )}
        </View>
      )}
    </View>
  );
}

const useThemed = themedStyles(({ line }) => ({
  ruled: { borderTopWidth: 1, borderTopColor: line },
}));

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: 3 },
  date: {
    width: size.touch,
    minHeight: size.touch,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row' },
  entry: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
  handle: { width: size.touch, alignItems: 'center' },
  title: { rowGap: 0 },
  dragged: { opacity: 0.35 },
  // It covers the handles, which have no use during a drag.
  rating: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xs,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
