import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { Disc } from './Badges';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './Layout';
import { Txt } from './Txt';

const TONES = {
  info: { hue: 'blue', glyph: 'information-circle-outline' },
  good: { hue: 'green', glyph: 'checkmark-circle-outline' },
  warning: { hue: 'amber', glyph: 'warning-outline' },
  error: { hue: 'red', glyph: 'alert-circle-outline' },
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  glyph?: Glyph;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', glyph, children }: Props): ReactElement {
  const { hue, glyph: usual } = TONES[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.notice, { backgroundColor: usePalette()[hue].tint }]}
    >
      <Icon glyph={glyph ?? usual} ink={hue} />
      <Column grow gap="hair">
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
export function Blank({ glyph, title, message, children }: Omit<Props, 'tone'>): ReactElement {
  return (
    <Column gap="tight" style={styles.blank}>
      {glyph && <Disc glyph={glyph} hue="grey" />}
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

export function Waiting({ message }: Pick<Props, 'message'>): ReactElement {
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
  notice: { padding: space.snug, borderRadius: corner.card },
  buttons: { columnGap: space.wide },
  blank: { alignItems: 'center', justifyContent: 'center', padding: space.roomy },
});
