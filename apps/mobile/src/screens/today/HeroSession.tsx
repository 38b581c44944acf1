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

import { RunVerdictLine } from '../run/RunVerdictLine';
import type { DayProps } from './DayHero';
import { sessionAction } from './heroAction';
import { HeroRow } from './HeroRow';

interface Props extends DayProps {
  session: DaySession;
  onOpen: () => void;
}

/** A session at a glance: its main work, and what it was before it was eased. */
export function HeroSession({ context, day, session, paces, units, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const isToDo = session.status === 'planned' || session.status === 'started';
  const { work, notes } = glanceAt(session, units, paces);
  return (
    <View role="group" aria-label={t(`today.session.${session.kind}`)}>
      <HeroRow badge={<SessionIcon session={session} />} onPress={onOpen}>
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
      {!session.cleared && session !== nextSession(day) && (
        <View style={styles.start}>
          <Button kind="link" {...sessionAction(session)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Under the words, past the badge.
  start: { alignItems: 'flex-start', marginLeft: 50, marginBottom: -spacing.md },
});
