import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/day/ChangeList';
import { SessionHeading } from '@/components/day/SessionHeading';
import { Button, Card, Column, Txt } from '@/components/ui';
import { useUnits } from '@/hooks/useAthlete';
import { useDay } from '@/hooks/useDay';
import { changeLines, reasonsText, sessionName, sessionSummary } from '@/i18n/phrases/day';

interface Props {
  date: CivilDate;
  onOpen: () => void;
}

/** What a day's score did to its sessions. */
export function DayTraining({ date, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { sessions } = useDay(date);
  return (
    <Card
      title={t('recovery.history.training')}
      aside={<Button kind="link" label={t('recovery.history.openDay')} onPress={onOpen} />}
    >
      {sessions.length === 0 && <Txt ink="muted">{t('recovery.history.noSessions')}</Txt>}
      {sessions.map((session) => {
        const lines = changeLines(session, units);
        const why = session.cleared ? sessionSummary(session, units) : reasonsText(session);
        return (
          <Column key={session.id} gap="sm">
            <SessionHeading session={session} name={sessionName(session)}>
              <Txt as="note">{why || t('recovery.history.notAdjusted')}</Txt>
            </SessionHeading>
            {lines.length > 0 && <ChangeList lines={lines} />}
          </Column>
        );
      })}
    </Card>
  );
}
