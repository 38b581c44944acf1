import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionTag, SPORT_STYLE } from '@/components/day/SessionHeading';
import { Card, ListRow } from '@/components/ui';
import type { TrainingDay } from '@/domain/day/types';
import type { Units } from '@/domain/units/units';
import { dateText } from '@/i18n/phrases/dates';
import { extraTitle, logSummary, sessionTitle } from '@/i18n/phrases/day';

import { openDay } from '../today/routes';

interface Props {
  days: TrainingDay[];
  units: Units;
}

/** Each session as it was asked for, with what was logged for it. */
export function WeekSessions({ days, units }: Props): ReactElement | null {
  const { t } = useTranslation();
  const rows = days.flatMap(({ date, sessions, extraLogs }) => {
    const day = {
      letter: dateText(date, 'weekdayShort').slice(0, 2),
      onPress: () => openDay(date),
    };
    return [
      ...sessions.map((session) => (
        <ListRow
          key={session.id}
          {...day}
          hue={SPORT_STYLE[session.kind].hue}
          title={sessionTitle(session, units)}
          note={session.log && logSummary(session.log, units)}
          end={<SessionTag session={session} />}
        />
      )),
      ...extraLogs.map((log) => (
        <ListRow
          key={log.id}
          {...day}
          hue={SPORT_STYLE[log.kind].hue}
          title={extraTitle(log)}
          note={logSummary(log, units)}
        />
      )),
    ];
  });
  return rows.length > 0 ? <Card title={t('today.review.days')}>{rows}</Card> : null;
}
