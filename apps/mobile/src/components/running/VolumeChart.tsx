import type { RunPlanTemplate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { totalKm } from '@/domain/running/runs';
import { runsInWeek, weeklyKmOf } from '@/domain/running/volume';
import { fromKm, type DistanceUnit } from '@/domain/units/units';
import { volumeText, weeksText } from '@/i18n/phrases/plans';
import { usePalette, type HueName } from '@/theme';

import { BarChart, type Bar } from '../charts/BarChart';
import { Column, Row, Txt } from '../ui';

interface Props {
  plan: RunPlanTemplate;
  unit: DistanceUnit;
  /** Weeks after this one are drawn paler. */
  reached?: number;
}

function Key({ hue, label }: { hue: HueName; label: string }): ReactElement {
  return (
    <Row gap="hair">
      <View style={[styles.swatch, { backgroundColor: usePalette()[hue].mark }]} />
      <Txt as="note">{label}</Txt>
    </Row>
  );
}

/** A bar for each week of a plan, with its long run at the foot. */
export function VolumeChart({ plan, unit, reached = plan.weeks }: Props): ReactElement {
  const { t } = useTranslation();
  const weeks = weeklyKmOf(plan);
  const bars = weeks.map((km, index): Bar => {
    const longKm = totalKm(runsInWeek(plan, index + 1).filter((run) => run.type === 'long'));
    return {
      label: String(index + 1),
      value: fromKm(longKm, unit),
      top: { value: fromKm(km - longKm, unit), hue: 'grey' },
      faint: index >= reached,
    };
  });
  const summary = t('plans.chart.summary', {
    weeks: weeksText(plan.weeks),
    first: volumeText(weeks[0] ?? 0, unit),
    peak: volumeText(Math.max(...weeks), unit),
    last: volumeText(weeks.at(-1) ?? 0, unit),
  });
  return (
    <Column gap="tight">
      <BarChart
        summary={summary}
        unit={t('plans.chart.unit', { unit: t(`common.unit.${unit}`) })}
        bars={bars}
      />
      <Row aria-hidden wrap gap="page">
        <Key hue="blue" label={t('plans.chart.longRun')} />
        <Key hue="grey" label={t('plans.chart.otherRuns')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
