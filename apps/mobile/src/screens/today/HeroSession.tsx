import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionIcon } from '@/components/day/SessionHeading';
import { Button, Txt } from '@/components/ui';
import { nextSession } from '@/domain/day/state';
import type { DaySession } from '@/domain/day/types';
import { sessionTitle } from '@/i18n/phrases/day';
import { glanceAt } from '@/i18n/phrases/glance';
import { spacing } from '@/theme';

import type { MoveHandlers } from '../day/useMoveSheets';
import { RunVerdictLine } from '../run/RunVerdictLine';
import type { DayProps } from './DayHero';
import { sessionAction } from './heroAction';
import { HeroRow } from './HeroRow';
import { SessionSheet } from './SessionSheet';
import { useSheet } from './useSheet';

interface Props extends DayProps {
  session: DaySession;
  moves: MoveHandlers;
}

/** A session at a glance: its main work, and what it was before it was eased. */
export function HeroSession({ context, day, session, paces, units, moves }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useSheet();
  const isToDo = session.status === 'planned' || session.status === 'started';
  // The main button starts the next session, and a second one of its sport would share its name.
  const hasButton = isToDo ? session.kind !== nextSession(day)?.kind : !session.cleared;
  const { work, notes } = glanceAt(session, units, paces);
  return (
    <View role="group" aria-label={t(`today.session.${session.kind}`)}>
      <HeroRow badge={<SessionIcon session={session} />} onPress={() => setOpen(true)}>
        <Txt as={isToDo ? 'heading' : 'lead'}>{sessionTitle(session, units)}</Txt>
        {work.map((line, index) => (
          <Txt key={index} as="strong" ink="body">
            {line}
          </Txt>
        ))}
        {notes.map((note) => (
          <Txt key={note} as="note">
            {note}
          </Txt>
        ))}
        <RunVerdictLine records={context.records} session={session} />
      </HeroRow>
      {hasButton && (
        <View style={styles.start}>
          <Button kind="link" {...sessionAction(session)} />
        </View>
      )}
      {isOpen && (
        <SessionSheet
          {...moves}
          context={context}
          session={session}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Under the words, past the badge.
  start: { alignItems: 'flex-start', marginLeft: 50, marginBottom: -spacing.md },
});
