import { LIFT_PROGRAM_IDS, type LiftProgramId } from '@rlt/records';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceCard, Column, Labelled, SegmentedButtons } from '@/components/ui';
import { liftsPerWeekOptions, weeklyLifts } from '@/domain/lifting/rotation';
import { programAbout, programName } from '@/i18n/phrases/lifting';

import { useGoalAnswers, type FormContext, type GoalAnswers } from './answers';
import { weekErrors } from './goalRules';

export function ProgramFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<GoalAnswers>();
  const { field } = useController({ control, name: 'program' });

  function pick(program: LiftProgramId): void {
    field.onChange(program);
    setValue('liftsPerWeek', weeklyLifts(program, getValues()).length);
  }

  return (
    <Column gap="sm" role="radiogroup" aria-label={t('plans.program')}>
      {LIFT_PROGRAM_IDS.map((program) => (
        <ChoiceCard
          key={program}
          label={programName(program)}
          note={programAbout(program)}
          chosen={program === field.value}
          onPress={() => pick(program)}
        />
      ))}
    </Column>
  );
}

export function LiftsPerWeekField(formContext: FormContext): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<GoalAnswers>();
  const { field } = useController({ control, name: 'liftsPerWeek' });
  const answers = useGoalAnswers();
  const counts = [...liftsPerWeekOptions(answers.program)].sort();
  const label = t('plans.days.lifts');
  return (
    <Labelled label={label} error={weekErrors(answers, formContext).liftsPerWeek}>
      <SegmentedButtons
        label={label}
        options={counts.map((value) => ({ value, label: String(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}
