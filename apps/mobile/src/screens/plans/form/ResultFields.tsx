import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { Picker, Row } from '@/components/ui';
import { raceDistanceOptions } from '@/i18n/phrases/plans';

import type { ResultAnswers } from './answers';
import { finishTimeInput } from './finishTime';

export function ResultFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ResultAnswers>();
  const { field } = useController({ control, name: 'resultDistance' });
  return (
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
  );
}
