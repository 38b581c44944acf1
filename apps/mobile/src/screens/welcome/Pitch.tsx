import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Disc, Row, Txt } from '@/components/ui';
import { space } from '@/theme';

const POINTS = [
  { key: 'plan', glyph: 'calendar-outline', hue: 'blue' },
  { key: 'recovery', glyph: 'pulse-outline', hue: 'green' },
  { key: 'offline', glyph: 'barbell-outline', hue: 'coral' },
] as const;

/** What the app is for, and what it does with health data, before anyone signs up. */
export function Pitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="tight" style={styles.pitch}>
      {POINTS.map(({ key, glyph, hue }) => (
        <Row key={key} gap="snug">
          <Disc glyph={glyph} hue={hue} />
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
  pitch: { paddingTop: space.tight, paddingHorizontal: space.page },
});
