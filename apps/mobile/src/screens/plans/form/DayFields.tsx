import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WeekdayChips } from '@/components/running/WeekdayChips';
import { Heading } from '@/components/ui';

import { useGoalAnswers, type FormContext, type GoalAnswers } from './answers';
import { weekErrors } from './goalRules';

export function DayFields(formContext: FormContext): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<GoalAnswers>();
  const { field: longRun } = useController({ control, name: 'longRunDay' });
  const { field: off } = useController({ control, name: 'daysOff' });
  const answers = useGoalAnswers();
  const toggled = (day: number): number[] =>
    off.value.includes(day)
      ? off.value.filter((other) => other !== day)
      : [...off.value, day].sort();
  return (
    <>
      <Heading title={t('plans.days.title')} />
      <WeekdayChips
        single
        label={t('plans.days.longRun')}
        chosen={[longRun.value]}
        onPress={longRun.onChange}
      />
      <WeekdayChips
        label={t('plans.days.off')}
        hint={t('plans.days.offHint')}
        error={weekErrors(answers, formContext).daysOff}
        chosen={off.value}
        onPress={(day) => off.onChange(toggled(day))}
      />
    </>
  );
}
