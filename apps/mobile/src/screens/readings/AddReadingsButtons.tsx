import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Row } from '@/components/ui';

export function AddReadingsButtons(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <View style={styles.half}>
        <Button
          kind="outline"
          label={t('recovery.add.type')}
          onPress={() => router.push('/readings')}
        />
      </View>
      <View style={styles.half}>
        <Button
          kind="outline"
          label={t('recovery.add.import')}
          onPress={() => router.push('/import')}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
});
