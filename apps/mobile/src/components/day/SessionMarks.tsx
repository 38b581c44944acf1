import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DaySession } from '@/domain/day/types';
import { space } from '@/theme';

import { Column, Disc, Pill, Row, Txt, type Glyph } from '../ui';

interface Props {
  session: DaySession;
}

export const SPORT_LOOK = {
  run: { glyph: 'walk-outline', hue: 'blue' },
  lift: { glyph: 'barbell-outline', hue: 'coral' },
} as const;

export function SessionDisc({ session }: Props): ReactElement {
  if (session.status === 'done') return <Disc glyph="checkmark" hue="green" />;
  const { glyph, hue } = SPORT_LOOK[session.kind];
  const isRace = session.kind === 'run' && session.run.type === 'race';
  const shown: Glyph = isRace ? 'flag-outline' : glyph;
  return <Disc glyph={shown} hue={session.status === 'skipped' ? 'grey' : hue} />;
}

/** The one word that matters most about a session; nothing for one that is simply planned. */
export function SessionTag({ session }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status, cleared, adjustment, reliefs } = session;
  if (cleared) return <Pill label={t(`today.tag.${cleared}`)} />;
  if (status === 'done') return <Pill hue="green" label={t('today.tag.done')} />;
  if (status === 'started') return <Pill hue="coral" label={t('today.tag.started')} />;
  if (status === 'skipped') return <Pill label={t('today.tag.skipped')} />;
  if (adjustment === 'eased') {
    return <Pill hue="red" glyph="arrow-down" label={t('today.tag.eased')} />;
  }
  if (adjustment === 'pushed') {
    return <Pill hue="green" glyph="arrow-up" label={t('today.tag.pushed')} />;
  }
  return reliefs[0] ? <Pill hue="amber" label={t(`today.tag.${reliefs[0]}`)} /> : null;
}

/** A session's name and tag, over lines that have the whole width to themselves. */
export function SessionHeading({
  session,
  name,
  children,
}: Props & { name: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="snug">
      <SessionDisc session={session} />
      <Column grow gap="none">
        <Row spread wrap gap="none" style={styles.title}>
          <Txt as="lead" role="heading" aria-level={2} style={styles.name}>
            {name}
          </Txt>
          <SessionTag session={session} />
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { columnGap: space.tight },
  name: { flexShrink: 1 },
});
