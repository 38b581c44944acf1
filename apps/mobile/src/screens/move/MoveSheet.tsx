import type { CivilDate } from '@rlt/records';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PageTurner } from '@/components/calendar/PageTurner';
import { RatingPill } from '@/components/calendar/RatingPill';
import { Card, Column, Divider, Notice, Row, Sheet, Tappable, Txt } from '@/components/ui';
import { daySessionOf } from '@/domain/day/day';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import { proposeMove, rateDay } from '@/domain/schedule/moves';
import { daysOfWeek, weekPosition } from '@/domain/schedule/overview';
import { plusDays, weekOf } from '@/domain/time/civil';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { positionText, spanText } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { sessionTitle } from '@/i18n/phrases/day';
import { forecastText } from '@/i18n/phrases/moves';
import { requestMove, type MoveQuestion } from '@/store/moves';
import { space } from '@/theme';

import { MoveQuestionSheet } from './MoveQuestionSheet';

interface DayProps {
  context: DayContext;
  sessionId: string;
  day: TrainingDay;
  onPick: (date: CivilDate) => void;
}

function DayOption({
  context: { journal, today },
  sessionId,
  day,
  onPick,
}: DayProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const rating = rateDay(journal, today, sessionId, day.date);
  const forecast = forecastText(proposeMove(journal, today, sessionId, day.date));
  const holds = day.sessions.map((session) => sessionTitle(session, units)).join(', ');
  const isClosed = rating === 'closed';
  return (
    <Tappable disabled={isClosed} onPress={() => onPick(day.date)} style={styles.option}>
      <Row spread>
        <Txt as="strong" style={styles.date}>
          {dateText(day.date, 'long')}
        </Txt>
        {!isClosed && <RatingPill rating={rating} />}
      </Row>
      <Column gap="none">
        {!isClosed && <Txt as="note">{holds || t('calendar.rest')}</Txt>}
        {forecast ? (
          <Txt as="note" ink="body">
            {forecast}
          </Txt>
        ) : null}
      </Column>
    </Tappable>
  );
}

interface Props {
  sessionId: string;
  onClose: () => void;
}

/** "Move to…": the week's days, each with what the conflict rule would make of the move. */
export function MoveSheet({ sessionId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const units = useUnits();
  const session = daySessionOf(context, sessionId);
  const { today } = context;
  const [focus, setFocus] = useState(session && session.date > today ? session.date : today);
  const [question, setQuestion] = useState<MoveQuestion | null>(null);

  async function moveTo(date: CivilDate): Promise<void> {
    const asked = await requestMove(sessionId, date);
    if (asked) setQuestion(asked);
    else onClose();
  }

  if (question) return <MoveQuestionSheet question={question} onClose={onClose} />;
  if (!session) {
    return (
      <Sheet title={t('calendar.move.open')} onClose={onClose}>
        <Notice message={t('calendar.refused.gone')} />
      </Sheet>
    );
  }

  const days = daysOfWeek(context, focus);
  const turn = (weeks: number): void => {
    const next = plusDays(focus, 7 * weeks);
    setFocus(next < today ? today : next);
  };
  return (
    <Sheet
      title={t('calendar.move.handle', { session: sessionTitle(session, units) })}
      onClose={onClose}
    >
      <PageTurner
        unit="week"
        title={positionText(weekPosition(days), true)}
        note={spanText(weekOf(focus))}
        onTurn={turn}
      />
      <Card style={styles.days}>
        {days
          .filter(({ date }) => date >= today)
          .map((day, index) => (
            <Fragment key={day.date}>
              {index > 0 && <Divider />}
              <DayOption
                context={context}
                sessionId={sessionId}
                day={day}
                onPick={(date) => void moveTo(date)}
              />
            </Fragment>
          ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { gap: 0, paddingVertical: 0 },
  option: { paddingVertical: space.tight },
  date: { flexShrink: 1 },
});
