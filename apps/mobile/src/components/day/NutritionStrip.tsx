import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrainingDay } from '@/domain/day/types';
import { carbLoading } from '@/domain/nutrition/carbLoading';
import { offPlanKcal } from '@/domain/nutrition/offPlan';
import { thousandsText } from '@/i18n/phrases/measures';

import { Card, Notice, Row, Tile, Txt } from '../ui';

export function NutritionStrip({ day }: { day: TrainingDay }): ReactElement | null {
  const { t } = useTranslation();
  if (!day.nutrition) return null;
  const { kcal, proteinG, carbsG, fatG, weightKg, trainingKcal } = day.nutrition;
  const grams = (amount: number): string => t('today.fuel.grams', { grams: amount });
  const figures = [
    [t('today.fuel.kcal'), thousandsText(kcal)],
    [t('today.fuel.protein'), grams(proteinG)],
    [t('today.fuel.carbs'), grams(carbsG)],
    [t('today.fuel.fat'), grams(fatG)],
  ] as const;
  const offPlan = offPlanKcal(day, weightKg);
  const loading = carbLoading(day.position, weightKg);
  return (
    <Card title={t('today.fuel.title')}>
      <Row wrap align="flex-start">
        {figures.map(([label, value]) => (
          <View key={label} style={styles.figure}>
            <Tile bare label={label} value={value} />
          </View>
        ))}
      </Row>
      <Txt as="note">
        {t(trainingKcal ? 'today.fuel.training' : 'today.fuel.noTraining', {
          kcal: thousandsText(trainingKcal),
        })}
      </Txt>
      {offPlan && (
        <Notice
          icon="restaurant-outline"
          message={t(offPlan > 0 ? 'today.fuel.didMore' : 'today.fuel.didLess', {
            kcal: thousandsText(Math.abs(offPlan)),
          })}
        />
      )}
      {loading && (
        <Notice
          icon="restaurant-outline"
          title={t('today.fuel.loadingTitle')}
          message={t('today.fuel.loading', { from: loading.fromG, to: loading.toG })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
