import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplainerSheet } from '@/components/recovery/ExplainerSheet';
import { InsightList } from '@/components/recovery/InsightList';
import { ScoreBreakdown } from '@/components/recovery/ScoreBreakdown';
import { Button, Card } from '@/components/ui';
import { useToday } from '@/hooks/useAthlete';
import { useRecovery } from '@/hooks/useRecovery';
import { useHealth } from '@/store/health';

import { AddReadingsButtons } from '../readings/AddReadingsButtons';
import { HealthAccessCard } from '../readings/HealthAccessCard';

/** Today's card: how the readings made the score, or the way to get one. */
export function RecoveryDetails(): ReactElement {
  const { t } = useTranslation();
  const { recovery, readings, insights } = useRecovery(useToday());
  const storeNeedsHelp = useHealth(
    ({ access, found }) => access === 'notAsked' || (found !== null && found !== 'hrv'),
  );
  const [explaining, setExplaining] = useState(false);
  if (recovery.state === 'denied') return <HealthAccessCard />;

  const scored = recovery.state === 'scored';
  return (
    <>
      <Card
        title={
          scored
            ? t('recovery.details.title', { score: recovery.score })
            : t('recovery.details.unscoredTitle')
        }
        aside={
          <Button
            kind="link"
            label={t('recovery.details.how')}
            onPress={() => setExplaining(true)}
          />
        }
      >
        {readings && <ScoreBreakdown recovery={recovery} readings={readings} />}
        <InsightList insights={insights} />
        {!readings?.hrvMs && <AddReadingsButtons />}
      </Card>
      {!readings?.hrvMs && storeNeedsHelp && <HealthAccessCard />}
      {explaining && <ExplainerSheet onClose={() => setExplaining(false)} />}
    </>
  );
}
