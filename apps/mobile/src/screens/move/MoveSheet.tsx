import type { CivilDate } from '@rlt/records';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagerHeader } from '@/components/calendar/PagerHeader';
import { RatingPill } from '@/components/calendar/RatingPill';
import {
  Card,
  Column,
  Divider,
  Notice,
  Row,
  SegmentedButtons,
  Sheet,
  Tappable,
  Txt,
} from '@/components/ui';
import { daySessionOf } from '@/domain/day/day';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import { proposeChange, rateDay } from '@/domain/schedule/moves';
import { daysOfWeek, weekPosition } from '@/domain/schedule/overview';
import { plusDays, weekOf } from '@/domain/time/civil';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { positionText, spanText } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { sessionTitle } from '@/i18n/phrases/day';
import { moveOutcomeText } from '@/i18n/phrases/moves';
import { requestChange, type MovePrompt } from '@/store/moves';
import { spacing } from '@/theme';

import { MoveConflictSheet } from './MoveConflictSheet';

const KINDS = ['move', 'swap'] as const;
type Kind = (typeof KINDS)[number];

interface DayProps {
  kind: Kind;
  context: DayContext;
  sessionId: string;
  day: TrainingDay;
  onPick: (date: CivilDate) => void;
}

function DayOption({
  context: { records, today },
  sessionId,
  kind,
  day,
  onPick,
}: DayProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const rating = rateDay(records, today, sessionId, day.date, kind);
  const forecast = moveOutcomeText(
    proposeChange(records, today, sessionId, { kind, to: day.date }),
  );
  const holds = day.sessions.map((session) => sessionTitle(session, units)).join(', ');
  const isUnavailable = rating === 'unavailable';
  return (
    <Tappable disabled={isUnavailable} onPress={() => onPick(day.date)} style={styles.option}>
      <Row spread wrap style={styles.heading}>
        <Txt as="strong" style={styles.date}>
          {dateText(day.date, 'long')}
        </Txt>
        {!isUnavailable && <RatingPill rating={rating} />}
      </Row>
      <Column gap="none">
        {!isUnavailable && <Txt as="note">{holds || t('calendar.rest')}</Txt>}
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
  const [kind, setKind] = useState<Kind>('move');
  const [question, setQuestion] = useState<MovePrompt | null>(null);

  async function moveTo(date: CivilDate): Promise<void> {
    const asked = await requestChange(sessionId, { kind, to: date });
    if (asked) setQuestion(asked);
    else onClose();
  }

  if (question) return <MoveConflictSheet question={question} onClose={onClose} />;
  if (!session) {
    return (
      <Sheet title={t('calendar.move.open')} onClose={onClose}>
        <Notice message={t('calendar.refused.notFound')} />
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
      {session.date >= today && (
        <SegmentedButtons
          label={t('calendar.move.how.label')}
          options={KINDS.map((value) => ({ value, label: t(`calendar.move.how.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <PagerHeader
        unit="week"
        title={positionText(weekPosition(days), true)}
        note={spanText(weekOf(focus))}
        isFirst={weekOf(focus).from <= today}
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
                kind={kind}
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
  option: { paddingVertical: spacing.sm },
  heading: { rowGap: 0 },
  date: { flexShrink: 1 },
});
