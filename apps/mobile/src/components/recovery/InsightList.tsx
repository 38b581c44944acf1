import type { ReactElement } from 'react';

import type { Insight } from '@/domain/recovery/insights';
import { insightText } from '@/i18n/phrases/recovery';

import { Notice, type IconId } from '../ui';

const ICONS: Record<Insight['kind'], IconId> = {
  redStreak: 'bed-outline',
  veryLow: 'bed-outline',
  shortSleep: 'moon-outline',
  mixedSignals: 'swap-vertical-outline',
  lowHrvTrend: 'trending-down-outline',
};

export function InsightList({ insights }: { insights: readonly Insight[] }): ReactElement {
  return (
    <>
      {insights.map((insight) => (
        <Notice
          key={insight.kind}
          tone={insight.kind === 'mixedSignals' ? 'info' : 'warning'}
          icon={ICONS[insight.kind]}
          {...insightText(insight)}
        />
      ))}
    </>
  );
}
