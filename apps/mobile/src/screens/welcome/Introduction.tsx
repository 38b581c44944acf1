import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, IconBadge, Row, Txt } from '@/components/ui';
import { spacing } from '@/theme';

const POINTS = [
  { key: 'plan', icon: 'calendar-outline', hue: 'blue' },
  { key: 'recovery', icon: 'pulse-outline', hue: 'green' },
  { key: 'offline', icon: 'barbell-outline', hue: 'coral' },
] as const;

/** What the app is for, and what it does with health data, before anyone signs up. */
export function Introduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.pitch}>
      {POINTS.map(({ key, icon, hue }) => (
        <Row key={key} gap="md">
          <IconBadge icon={icon} hue={hue} />
          <Column grow>
            <Txt>{t(`account.pitch.${key}`)}</Txt>
          </Column>
        </Row>
      ))}
      <Button kind="link" label={t('account.privacy')} onPress={() => router.push('/privacy')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pitch: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
