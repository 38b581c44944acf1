import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlannedVsDone, WeekTotalsData } from '@/domain/review/weekTotals';
import type { Units } from '@/domain/units/units';
import { distanceFigure } from '@/i18n/phrases/measures';
import { spacing } from '@/theme';

import { Button, Card, Column, ProgressBar, Txt } from '../ui';

interface TotalProps {
  label: string;
  amount: PlannedVsDone;
  begun: boolean;
  hue: 'blue' | 'coral';
  figure?: (value: number) => string;
  unit?: string;
}

function Total({
  label,
  amount,
  begun,
  hue,
  figure = String,
  unit = '',
}: TotalProps): ReactElement {
  const { done, planned } = amount;
  const rest = `${begun ? ` / ${figure(planned)}` : ''} ${unit}`.trimEnd();
  return (
    <Column gap="xs" role="group" aria-label={label} style={styles.total}>
      <Txt as="label">{label}</Txt>
      <Txt as="heading">
        {figure(begun ? done : planned)}
        <Txt as="label">{rest}</Txt>
      </Txt>
      {begun && <ProgressBar label={label} hue={hue} share={planned ? done / planned : 0} />}
    </Column>
  );
}

interface Props {
  totals: WeekTotalsData;
  /** A week that has begun shows what is done against what is planned. */
  begun: boolean;
  units: Units;
  onReview: () => void;
}

export function WeekTotals({ totals, begun, units, onReview }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.totals}>
      <Total
        label={t('calendar.totals.distance')}
        amount={totals.km}
        begun={begun}
        hue="blue"
        figure={(km) => distanceFigure(km, units.distance, 1)}
        unit={t(`common.unit.${units.distance}`)}
      />
      <Total label={t('calendar.totals.runs')} amount={totals.runs} begun={begun} hue="blue" />
      <Total label={t('calendar.totals.lifts')} amount={totals.lifts} begun={begun} hue="coral" />
      {begun && <Button kind="link" label={t('calendar.review')} onPress={onReview} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.md },
  total: { flexGrow: 1, minWidth: 44 },
});
