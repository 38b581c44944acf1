import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import type { DayContext, DayLift } from '@/domain/day/types';
import { outgrownLoadKg } from '@/domain/exercises/loads';
import { hasSwaps, withoutSwaps } from '@/domain/exercises/swapToday';
import { useUnits } from '@/hooks/useAthlete';
import { tooFewPlatesText } from '@/i18n/phrases/gym';
import { saveEdits } from '@/store/records';

interface Props {
  context: DayContext;
  session: DayLift;
}

/** Where a lift that has yet to begin differs from its plan. */
export function PlanNotices({ context, session }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const heaviestKg = outgrownLoadKg(context.records, session.sets);
  return (
    <>
      {heaviestKg !== undefined && (
        <Notice tone="warning" message={tooFewPlatesText(heaviestKg, unit)} />
      )}
      {hasSwaps(context, session) && (
        <Button
          kind="link"
          label={t('gym.menu.restore')}
          onPress={() => void saveEdits(withoutSwaps(context.records, session))}
        />
      )}
    </>
  );
}
