import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChangeLine } from '@/i18n/phrases/day';
import { spacing } from '@/theme';

import { Column, Icon, Row, Txt } from '../ui';

/** Before and after, a line for each change. */
export function ChangeList({ lines }: { lines: readonly ChangeLine[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {lines.map((line, index) => (
        <Row
          key={index}
          accessible
          role="img"
          aria-label={t('today.session.change', { ...line })}
          gap="none"
          wrap
          style={styles.line}
        >
          <Txt style={styles.label}>{line.label}</Txt>
          <Row gap="none" wrap style={styles.figures}>
            <Txt ink="grey" style={styles.before}>
              {line.before}
            </Txt>
            <Icon icon="arrow-forward" size={14} ink="grey" />
            <Txt as="strong">{line.after}</Txt>
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Figures that do not fit beside their label go under it.
  line: { columnGap: spacing.sm },
  label: { flexShrink: 1 },
  figures: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end', columnGap: spacing.xs },
  before: { textDecorationLine: 'line-through' },
});
