import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labelled, SegmentedButtons } from '@/components/ui';
import { noteOn } from '@/domain/day/choices';
import { reportFeeling } from '@/domain/offers/redDay';
import { useDayContext } from '@/hooks/useDay';
import { saveEdits } from '@/store/records';

const FEELINGS = ['fresh', 'fine', 'drained'] as const;

/** For an athlete whose wearable gives no HRV, and so no score. */
export function MorningFeeling(): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const label = t('today.morning.feel');
  return (
    <Labelled label={label}>
      <SegmentedButtons
        label={label}
        options={FEELINGS.map((value) => ({ value, label: t(`today.morning.feeling.${value}`) }))}
        value={noteOn(context.records, context.today)?.feeling}
        onChange={(feeling) => void saveEdits(reportFeeling(context, feeling))}
      />
    </Labelled>
  );
}
