import { liftProgramId, type LiftProgramId } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceCard, Column, Labelled, ListRow, SegmentedButtons } from '@/components/ui';
import { isOwnRoutine, programOf } from '@/domain/lifting/programs';
import { liftsPerWeekOf, liftsPerWeekOptions } from '@/domain/lifting/rotation';
import { RACE_KM } from '@/domain/running/runs';
import { programAbout, programName } from '@/i18n/phrases/lifting';

import { WorkoutFields } from '../../workouts/WorkoutFields';
import { useGoalAnswers, type FormContext, type GoalAnswers } from './answers';
import { weekErrors } from './goalRules';

/** The days a week to advise, if the program's default is too many beside this race. */
const advisedDays = ({ program, noRace, distance }: GoalAnswers): number | undefined =>
  !noRace && RACE_KM[distance] >= RACE_KM.HM ? programOf(program).besideLongRace : undefined;

export function ProgramFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<GoalAnswers>();
  const { field } = useController({ control, name: 'program' });
  const [isOpen, setOpen] = useState(false);
  const isOwn = isOwnRoutine(field.value);

  function pick(program: LiftProgramId): void {
    if (program === field.value) return;
    const answers = { ...getValues(), program };
    // A routine's days follow its workouts, so they are not carried to or from one.
    const liftsPerWeek = isOwn || isOwnRoutine(program) ? undefined : answers.liftsPerWeek;
    field.onChange(program);
    setValue(
      'liftsPerWeek',
      advisedDays(answers) ?? liftsPerWeekOf(program, { ...answers.lifting, liftsPerWeek }),
    );
  }

  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label={t('plans.program')}>
        {liftProgramId.options.map((program) => (
          <ChoiceCard
            key={program}
            label={programName(program)}
            note={programAbout(program)}
            chosen={program === field.value}
            onPress={() => pick(program)}
          />
        ))}
      </Column>
      {isOwn || isOpen ? (
        <WorkoutFields />
      ) : (
        <Card>
          <ListRow
            icon="list-outline"
            hue="grey"
            title={t('plans.change.workouts')}
            note={t('programs.workouts.note')}
            onPress={() => setOpen(true)}
          />
        </Card>
      )}
    </>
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
    <Labelled
      label={label}
      hint={advisedDays(answers) ? t('programs.twoDays') : undefined}
      error={weekErrors(answers, formContext).liftsPerWeek}
    >
      <SegmentedButtons
        label={label}
        options={counts.map((value) => ({ value, label: String(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}
