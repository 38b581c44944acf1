import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionIcon } from '@/components/day/SessionHeading';
import { Column, Row, Txt } from '@/components/ui';
import type { DaySession } from '@/domain/day/types';
import type { Paces } from '@/domain/running/paces';
import type { Units } from '@/domain/units/units';
import { changeLines, reliefKeys, sessionSummary, sessionTitle } from '@/i18n/phrases/day';

interface Props {
  session: DaySession;
  paces: Paces | null;
  units: Units;
}

/** A session at a glance: what it is, how hard, and what it was before it was eased. */
export function HeroSession({ session, paces, units }: Props): ReactElement {
  const { t } = useTranslation();
  const isDone = session.status === 'done';
  const isLighter = session.adjustment === 'eased' || reliefKeys(session).length > 0;
  const [change] = isLighter && !isDone ? changeLines(session, units) : [];
  return (
    <Row gap="md" align="flex-start">
      <SessionIcon session={session} />
      <Column grow gap="none">
        <Txt as={isDone ? 'lead' : 'heading'}>{sessionTitle(session, units)}</Txt>
        <Txt>{sessionSummary(session, units, paces)}</Txt>
        {change && (
          <Txt as="note">
            {t(session.kind === 'run' ? 'today.adjustment.was' : 'today.adjustment.wasLoad', {
              ...change,
            })}
          </Txt>
        )}
      </Column>
    </Row>
  );
}
