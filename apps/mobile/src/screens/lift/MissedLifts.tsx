import type { LiftLog } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { missedLifts } from '@/domain/lifting/progression';
import { completeRemainingSets } from '@/domain/logging/liftLog';
import { exerciseName } from '@/i18n/phrases/lifting';

/** Says so as soon as a lift is a miss, however the sets still to do may go. */
export function MissedLifts({ log }: { log: LiftLog }): ReactElement | null {
  const { t } = useTranslation();
  const lifts = missedLifts(log.inProgress ? completeRemainingSets(log) : log).map(exerciseName);
  if (lifts.length === 0) return null;
  return (
    <Notice
      message={t('lifting.logger.missed', { count: lifts.length, lifts: lifts.join(', ') })}
    />
  );
}
