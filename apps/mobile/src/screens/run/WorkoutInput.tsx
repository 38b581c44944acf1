import type { CivilDate, RunDetail } from '@rlt/records';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { askedMainPace, mainSetKm } from '@/domain/running/mainSet';
import { pacesOn } from '@/domain/running/paces';
import { useRecords, useUnits } from '@/hooks/useAthlete';
import { paceText } from '@/i18n/phrases/measures';
import { trackDistanceText } from '@/i18n/phrases/running';

import type { RunFields, RunValues } from './runForm';

interface Props {
  control: Control<RunFields, unknown, RunValues>;
  asked: RunDetail;
  date: CivilDate;
}

/** The pace of a workout's main set, or the time of a time trial. */
export function WorkoutInput({ control, asked, date }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  const paces = pacesOn(useRecords(), date);
  const words = asked.timeTrial
    ? {
        label: t('coaching.form.trial'),
        hint: t('coaching.form.trialHint', { distance: trackDistanceText(mainSetKm(asked), unit) }),
      }
    : {
        label: t('coaching.form.mainSet'),
        end: `/${t(`common.unit.${unit}`)}`,
        hint: paces
          ? t('coaching.form.mainSetAsked', { pace: paceText(askedMainPace(asked, paces), unit) })
          : t('coaching.form.mainSetHint'),
      };
  return (
    <FormField
      control={control}
      name="mainSetPaceSec"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      {...words}
    />
  );
}
