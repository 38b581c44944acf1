import { MAIN_LIFTS } from '@rlt/records';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormField } from '@/components/forms/FormField';
import { Card, Txt } from '@/components/ui';
import { readNumber } from '@/domain/units/parseInput';
import { roundLoad } from '@/domain/units/units';
import { exerciseName } from '@/i18n/phrases/lifting';
import { weightText } from '@/i18n/phrases/measures';

import type { SignUpAnswers } from './signUpAnswers';
import { oneRepMaxOf } from './signUpRules';

export function BestLiftFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SignUpAnswers>();
  const answers = useWatch({ control }) as SignUpAnswers;
  const unit = answers.units.weight;
  return (
    <Card title={t('onboarding.lifting.maxes')}>
      <Txt ink="muted">{t('onboarding.lifting.maxesHint')}</Txt>
      {MAIN_LIFTS.map((lift) => {
        const kg = readNumber(answers.reps[lift]) === 1 ? null : oneRepMaxOf(answers, lift);
        const weight = kg && weightText(roundLoad(kg, unit), unit);
        return (
          <FieldRow key={lift} widths={[116, 44]}>
            <FormField
              selectTextOnFocus
              control={control}
              name={`loads.${lift}`}
              label={exerciseName(lift)}
              inputMode="decimal"
              end={t(`common.unit.${unit}`)}
              hint={weight ? t('onboarding.lifting.estimate', { weight }) : undefined}
            />
            <FormField
              selectTextOnFocus
              control={control}
              name={`reps.${lift}`}
              label={t('onboarding.lifting.reps')}
              aria-label={t('onboarding.lifting.repsOf', { lift: exerciseName(lift) })}
              inputMode="numeric"
            />
          </FieldRow>
        );
      })}
    </Card>
  );
}
