import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/ui';

import type { GoalAnswers } from './answers';

export function CurrentVolumeFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<GoalAnswers>();
  const unit = useWatch({ control, name: 'units.distance' });
  const shared = {
    control,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    end: t(`common.unit.${unit}`),
  } as const;
  return (
    <Card title={t('plans.now.title')}>
      <FieldRow>
        <FormField
          name="weeklyDistance"
          affects="longestRun"
          label={t('plans.now.weekly')}
          {...shared}
        />
        <FormField name="longestRun" label={t('plans.now.longest')} {...shared} />
      </FieldRow>
    </Card>
  );
}
