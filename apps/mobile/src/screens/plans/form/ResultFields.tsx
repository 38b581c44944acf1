import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { DateField, Picker, Row } from '@/components/ui';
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
      <Row gap="md" align="flex-start">
        <Picker
          grow
          label={t('plans.result.distance')}
          options={raceDistanceOptions()}
          value={field.value}
          onChange={field.onChange}
        />
        <FormField
          grow
          control={control}
          name="resultTime"
          label={t('plans.result.time')}
          {...finishTimeInput(field.value)}
        />
      </Row>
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
