import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingDay } from '@/domain/day/types';
import { carbLoading } from '@/domain/nutrition/carbLoading';
import { offPlanKcal } from '@/domain/nutrition/offPlan';
import { thousandsText } from '@/i18n/phrases/measures';

import { Card, Notice, Txt } from '../ui';
import { FigureRow } from './FigureRow';

export function NutritionStrip({ day }: { day: TrainingDay }): ReactElement | null {
  const { t } = useTranslation();
  if (!day.nutrition) return null;
  const loading = carbLoading(day.position, day.nutrition);
  const { kcal, proteinG, carbsG, fatG, weightKg, trainingKcal } = loading ?? day.nutrition;
  const grams = (amount: number): string => t('today.fuel.grams', { grams: amount });
  const figures = [
    { label: t('today.fuel.kcal'), value: thousandsText(kcal) },
    { label: t('today.fuel.protein'), value: grams(proteinG) },
    { label: t('today.fuel.carbs'), value: grams(carbsG) },
    { label: t('today.fuel.fat'), value: grams(fatG) },
  ];
  const offPlan = offPlanKcal(day, weightKg);
  const forTraining = trainingKcal > 0 && !loading && (
    <Txt as="note">{t('today.fuel.training', { kcal: thousandsText(trainingKcal) })}</Txt>
  );
  return (
    <Card title={t('today.fuel.title')} aside={forTraining}>
      <FigureRow figures={figures} />
      {loading && <Notice icon="restaurant-outline" message={t('today.fuel.loading')} />}
      {offPlan && !loading && (
        <Notice
          icon="restaurant-outline"
          message={t(offPlan > 0 ? 'today.fuel.didMore' : 'today.fuel.didLess', {
            kcal: thousandsText(Math.abs(offPlan)),
          })}
        />
      )}
    </Card>
  );
}
