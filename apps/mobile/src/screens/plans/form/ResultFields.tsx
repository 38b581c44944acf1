import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormField } from '@/components/forms/FormField';
import { DateField, Picker } from '@/components/ui';
import { useToday } from '@/hooks/useAthlete';
import { raceDistanceOptions } from '@/i18n/phrases/plans';

import type { ResultAnswers } from './answers';
import { finishTimeInput, resultSpan } from './finishTime';

/** Where a result is optional, its date is asked only once a time is typed. */
export function ResultFields({ required }: { required?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ResultAnswers>();
  const { field } = useController({ control, name: 'resultDistance' });
  const date = useController({ control, name: 'resultDate' });
  const time = useWatch({ control, name: 'resultTime' });
  const span = resultSpan(useToday());
  return (
    <>
      <FieldRow widths={[180, 110]}>
        <Picker
          label={t('plans.result.distance')}
          options={raceDistanceOptions()}
          value={field.value}
          onChange={field.onChange}
        />
        <FormField
          control={control}
          name="resultTime"
          label={t('plans.result.time')}
          {...finishTimeInput(field.value)}
        />
      </FieldRow>
      {(required || time.trim() !== '') && (
        <DateField
          label={t('plans.result.date')}
          value={date.field.value ?? span.to}
          min={span.from}
          max={span.to}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
      )}
    </>
  );
}
