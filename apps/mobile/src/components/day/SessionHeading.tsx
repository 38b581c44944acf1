import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DaySession } from '@/domain/day/types';
import { reliefKeys } from '@/i18n/phrases/day';
import { spacing } from '@/theme';

import { Column, IconBadge, Pill, Row, Txt, type IconId } from '../ui';

interface Props {
  session: DaySession;
}

export const SPORT_STYLE = {
  run: { icon: 'walk-outline', hue: 'blue' },
  lift: { icon: 'barbell-outline', hue: 'coral' },
} as const;

export function SessionIcon({ session }: Props): ReactElement {
  if (session.status === 'done') return <IconBadge icon="checkmark" hue="green" />;
  const { icon, hue } = SPORT_STYLE[session.kind];
  const isRace = session.kind === 'run' && session.run.type === 'race';
  const shown: IconId = isRace ? 'flag-outline' : icon;
  return <IconBadge icon={shown} hue={session.status === 'skipped' ? 'grey' : hue} />;
}

/** A session's status tag; nothing for one that is simply planned. */
export function SessionTag({ session }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status, cleared, adjustment } = session;
  if (cleared) return <Pill label={t(`today.tag.${cleared}`)} />;
  if (status === 'done') return <Pill hue="green" label={t('today.tag.done')} />;
  if (status === 'started') return <Pill hue="coral" label={t('today.tag.started')} />;
  if (status === 'skipped') return <Pill label={t('today.tag.skipped')} />;
  if (adjustment === 'eased') {
    return <Pill hue="red" icon="arrow-down" label={t('today.tag.eased')} />;
  }
  if (adjustment === 'pushed') {
    return <Pill hue="green" icon="arrow-up" label={t('today.tag.pushed')} />;
  }
  const [relief] = reliefKeys(session);
  return relief ? <Pill hue="amber" label={t(`today.tag.${relief}`)} /> : null;
}

/** A session's name and tag, over lines that have the whole width to themselves. */
export function SessionHeading({
  session,
  name,
  children,
}: Props & { name: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="md">
      <SessionIcon session={session} />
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
  title: { columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
