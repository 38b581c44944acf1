import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WeekdayChips } from '@/components/running/WeekdayChips';
import { Column } from '@/components/ui';

import { planMenuFor, useGoalAnswers, type Backdrop, type GoalAnswers } from './answers';
import { daysOffFault } from './goalRules';

export function DayFields(backdrop: Backdrop): ReactElement {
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
    <Column>
      <WeekdayChips
        single
        label={t('plans.days.longRun')}
        chosen={[longRun.value]}
        onPress={longRun.onChange}
      />
      <WeekdayChips
        label={t('plans.days.off')}
        hint={t('plans.days.offHint')}
        error={daysOffFault(answers, planMenuFor(answers, backdrop)) ?? undefined}
        chosen={off.value}
        onPress={(day) => off.onChange(toggled(day))}
      />
    </Column>
  );
}
