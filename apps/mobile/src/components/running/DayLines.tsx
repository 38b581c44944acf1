import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TrainingDay } from '@/domain/day/types';
import type { Units } from '@/domain/units/units';
import { dateText } from '@/i18n/phrases/dates';
import { sessionTitle } from '@/i18n/phrases/day';

import { SessionTag, SPORT_STYLE } from '../day/SessionHeading';
import { Column, Divider, Icon, Row, Txt } from '../ui';

interface Props {
  days: readonly TrainingDay[];
  today: CivilDate;
  units: Units;
}

/** A line a day, with its sessions in the order in which to do them. */
export function DayLines({ days, today, units }: Props): ReactElement {
  const { t } = useTranslation();
  const lineOf = ({ date, sessions }: TrainingDay): ReactElement => (
    <Row style={styles.line}>
      <Txt as="strong" ink={date === today ? 'coral' : 'muted'} style={styles.day}>
        {date === today ? t('common.today') : dateText(date, 'weekdayShort')}
      </Txt>
      <Column grow gap="xs">
        {sessions.length === 0 && <Txt ink="muted">{t('plans.overview.rest')}</Txt>}
        {sessions.map((session) => (
          <Row key={session.id} wrap>
            <Icon
              icon={SPORT_STYLE[session.kind].icon}
              ink={SPORT_STYLE[session.kind].hue}
              size={16}
            />
            <Txt style={styles.title}>{sessionTitle(session, units)}</Txt>
            <SessionTag session={session} />
          </Row>
        ))}
      </Column>
    </Row>
  );
  return (
    <Column gap="none">
      {days.map((day) => (
        <Column key={day.date} gap="none">
          <Divider />
          {lineOf(day)}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 8 },
  day: { minWidth: 46 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
