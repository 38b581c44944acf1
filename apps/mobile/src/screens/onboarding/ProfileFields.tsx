import { SEXES } from '@rlt/records';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormField } from '@/components/forms/FormField';
import { Card, Labelled, SegmentedButtons } from '@/components/ui';

import type { ProfileAnswers } from './profile';

function FeetAndInches(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileAnswers>();
  return (
    <FieldRow>
      <FormField
        control={control}
        name="feet"
        label={t('onboarding.profile.feet')}
        inputMode="numeric"
        end={t('onboarding.profile.unit.ft')}
      />
      <FormField
        control={control}
        name="inches"
        affects="feet"
        label={t('onboarding.profile.inches')}
        inputMode="decimal"
        end={t('onboarding.profile.unit.in')}
      />
    </FieldRow>
  );
}

/** Goes inside a `FormProvider` whose values hold `ProfileAnswers`. */
export function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileAnswers>();
  const { field: sex } = useController({ control, name: 'sex' });
  const units = useWatch({ control, name: 'units' });
  return (
    <Card>
      <Labelled label={t('onboarding.profile.sex')}>
        <SegmentedButtons
          label={t('onboarding.profile.sex')}
          options={SEXES.map((value) => ({ value, label: t(`onboarding.profile.sexes.${value}`) }))}
          value={sex.value}
          onChange={sex.onChange}
        />
      </Labelled>
      <FormField
        control={control}
        name="birthYear"
        label={t('onboarding.profile.birthYear')}
        inputMode="numeric"
      />
      {units.distance === 'mi' ? (
        <FeetAndInches />
      ) : (
        <FormField
          control={control}
          name="heightCm"
          label={t('onboarding.profile.height')}
          inputMode="decimal"
          end={t('onboarding.profile.unit.cm')}
        />
      )}
      <FormField
        control={control}
        name="weight"
        label={t('onboarding.profile.weight')}
        inputMode="decimal"
        end={t(`common.unit.${units.weight}`)}
      />
    </Card>
  );
}
