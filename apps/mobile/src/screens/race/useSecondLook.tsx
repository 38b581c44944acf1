import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import type { Performance } from '@/domain/running/results';
import { surpriseOf, type Surprise } from '@/domain/running/secondLook';
import { clockText } from '@/i18n/phrases/measures';
import { useRecordStore } from '@/store/records';

type Save = () => Promise<void>;

interface SecondLook {
  /** Saves at once, unless the result is far from the athlete's fitness: then it asks first. */
  check: (result: (Performance & { date: CivilDate }) | undefined, save: Save) => Promise<void>;
  sheet: ReactElement | null;
}

export function useSecondLook(): SecondLook {
  const { t } = useTranslation();
  const [held, setHeld] = useState<Surprise & { save: Save }>();
  return {
    async check(result, save) {
      const surprise = result && surpriseOf(useRecordStore.getState().records, result);
      if (surprise) setHeld({ ...surprise, save });
      else await save();
    },
    sheet: held ? (
      <ConfirmSheet
        title={t('paces.secondLook.title')}
        message={t(`paces.secondLook.${held.direction}`, {
          time: clockText(held.timeSec),
          expected: clockText(held.expectedSec),
        })}
        confirmLabel={t('paces.secondLook.confirm')}
        onConfirm={() => {
          setHeld(undefined);
          void held.save();
        }}
        onClose={() => setHeld(undefined)}
      />
    ) : null,
  };
}
