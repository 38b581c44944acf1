import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Tappable, Tile } from '@/components/ui';
import { weekTotalsOf } from '@/domain/review/weekTotals';
import { countdownTile, weekTile } from '@/i18n/phrases/planTiles';

import type { DayProps } from './DayHero';

/** The countdown, which opens the plan, and the week so far, which opens its review. */
export function PlanTiles({ context, day, units }: DayProps): ReactElement | null {
  const { t } = useTranslation();
  if (!day.position) return null;
  return (
    <Row gap="md" align="stretch">
      <Tappable
        accessibilityHint={t('today.action.openPlan')}
        onPress={() => router.navigate('/plans')}
        style={styles.half}
      >
        <Tile {...countdownTile(day.position, day.date)} />
      </Tappable>
      <Tappable
        accessibilityHint={t('today.action.openReview')}
        onPress={() => router.navigate('/review')}
        style={styles.half}
      >
        <Tile {...weekTile(weekTotalsOf(context, day.date), units)} />
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, flexDirection: 'row' } });
