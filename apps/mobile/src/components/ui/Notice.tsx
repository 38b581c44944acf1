import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, spacing, usePalette } from '@/theme';

import { IconBadge, useTints } from './Badges';
import { Icon, type IconId } from './Icon';
import { Column, Row } from './Layout';
import { Txt } from './Txt';

const TONES = {
  info: { hue: 'blue', icon: 'information-circle-outline' },
  good: { hue: 'green', icon: 'checkmark-circle-outline' },
  warning: { hue: 'amber', icon: 'warning-outline' },
  error: { hue: 'red', icon: 'alert-circle-outline' },
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconId;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, children }: Props): ReactElement {
  const { hue, icon: usual } = TONES[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.notice, useTints()[hue]]}
    >
      <Icon icon={icon ?? usual} ink={hue} />
      <Column grow gap="xs">
        {title ? <Txt as="strong">{title}</Txt> : null}
        <Txt>{message}</Txt>
        {children && (
          <Row wrap gap="none" style={styles.buttons}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** An empty state. Its message, or its button, names the next step. */
export function EmptyNotice({ icon, title, message, children }: Omit<Props, 'tone'>): ReactElement {
  return (
    <Column gap="sm" style={styles.blank}>
      {icon && <IconBadge icon={icon} hue="grey" />}
      {title ? (
        <Txt as="lead" center>
          {title}
        </Txt>
      ) : null}
      <Txt ink="muted" center>
        {message}
      </Txt>
      {children}
    </Column>
  );
}

export function LoadingNotice({ message }: Pick<Props, 'message'>): ReactElement {
  return (
    <Column grow role="status" style={styles.blank}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().coral.mark} />
      <Txt ink="muted" center>
        {message}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.card },
  buttons: { columnGap: spacing.xxl },
  blank: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
