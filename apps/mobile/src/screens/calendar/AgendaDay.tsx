import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RATING_LOOK } from '@/components/calendar/ratingLook';
import { RatingPill } from '@/components/calendar/RatingPill';
import { SessionDisc, SessionTag } from '@/components/day/SessionMarks';
import { Column, Disc, Icon, Row, Tappable, Txt } from '@/components/ui';
import type { DaySession, TrainingDay } from '@/domain/day/types';
import { pacesFor } from '@/domain/running/paces';
import { isMovable } from '@/domain/schedule/board';
import { runInTheWay } from '@/domain/schedule/overview';
import { positionOn } from '@/domain/schedule/position';
import { dateText } from '@/i18n/phrases/dates';
import { dotted, logSummary, sessionSummary, sessionTitle } from '@/i18n/phrases/day';
import { size, space, usePalette } from '@/theme';

import { DragHandle } from './drag/DragHandle';
import type { CalendarParts } from './parts';

interface EntryProps {
  disc: ReactElement;
  title: string;
  note: string;
  tag?: ReactElement;
  onPress: () => void;
}

function Entry({ disc, title, note, tag, onPress }: EntryProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.entry}>
      <Row>
        {disc}
        <Column grow gap="none">
          <Row wrap style={styles.title}>
            <Txt as="strong">{title}</Txt>
            {tag}
          </Row>
          <Txt as="note" ink="grey">
            {note}
          </Txt>
        </Column>
      </Row>
    </Tappable>
  );
}

interface Props extends CalendarParts {
  day: TrainingDay;
  onMove: (sessionId: string) => void;
}

function SessionEntry(props: Props & { session: DaySession }): ReactElement {
  const { context, units, drag, session, onOpenDay, onMove } = props;
  const { t } = useTranslation();
  const isHeld = useStore(drag.state, ({ held }) => held?.session.id === session.id);
  const title = sessionTitle(session, units);
  const isInConflict = runInTheWay(context, session);
  return (
    <Row gap="none" style={isHeld && styles.held}>
      <Entry
        disc={<SessionDisc session={session} />}
        title={title}
        note={dotted(
          session.status === 'done' && t('today.tag.done'),
          sessionSummary(
            session,
            units,
            pacesFor(context.journal, positionOn(context.journal, session.date)?.race),
          ),
        )}
        tag={
          <>
            {session.status !== 'done' && <SessionTag session={session} />}
            {isInConflict && <RatingPill rating="conflict" />}
          </>
        }
        onPress={() => onOpenDay(session.date)}
      />
      {isMovable(context.journal, context.today, session.id) && (
        <DragHandle
          drag={drag}
          session={session}
          label={t('calendar.move.handle', { session: title })}
          onPress={() => onMove(session.id)}
        />
      )}
    </Row>
  );
}

/** One day of the week's list. A session can be dropped on it. */
export function AgendaDay(props: Props): ReactElement {
  const { context, units, drag, day, onOpenDay } = props;
  const { date, sessions, extraLogs } = day;
  const { t } = useTranslation();
  const palette = usePalette();
  const rating = useStore(drag.state, ({ held }) => held?.ratings.get(date));
  const marked = rating === 'closed' ? undefined : rating;
  const tinted = marked && { backgroundColor: palette[RATING_LOOK[marked].hue].tint };
  const isEmpty = sessions.length + extraLogs.length === 0;
  const ink = date === context.today ? 'coral' : undefined;
  const open = (): void => onOpenDay(date);

  return (
    <View
      ref={drag.zoneRef({ dates: [date], scrolls: true })}
      collapsable={false}
      role="group"
      aria-label={dateText(date, 'long')}
      style={[styles.day, tinted]}
    >
      <View aria-hidden style={styles.date}>
        <Txt as="label" ink={ink ?? 'grey'} maxFontSizeMultiplier={1.3}>
          {dateText(date, 'weekdayShort')}
        </Txt>
        <Txt as="lead" ink={ink} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Txt>
      </View>
      <Column grow gap="hair">
        {sessions.map((session) => (
          <SessionEntry key={session.id} {...props} session={session} />
        ))}
        {extraLogs.map((log) => (
          <Row key={log.id}>
            <Entry
              disc={<Disc glyph="checkmark" hue="green" />}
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
            <Icon glyph={RATING_LOOK[marked].glyph} ink={RATING_LOOK[marked].hue} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: space.hair, paddingHorizontal: space.hair, paddingVertical: 3 },
  date: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  entry: { flex: 1 },
  title: { rowGap: 0 },
  held: { opacity: 0.35 },
  // It covers the handles, which have no use during a drag.
  rating: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.hair,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
