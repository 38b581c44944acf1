import { LIMITS, type LiftPreferences } from '@rlt/records';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Txt } from '@/components/ui';
import { currentProgress } from '@/domain/lifting/currentLoads';
import { routineOf, withRoutine } from '@/domain/lifting/editWorkouts';
import { withOwnLegWork } from '@/domain/lifting/problems';
import { isOwnRoutine } from '@/domain/lifting/programs';
import { inProgram } from '@/domain/lifting/switching';
import { loadKey, workoutsOf, type Entry } from '@/domain/lifting/workouts';
import { useDayContext } from '@/hooks/useDay';

import { useGoalAnswers, type GoalAnswers } from '../plans/form/answers';
import { WorkoutCard } from './WorkoutCard';

/** The chosen program's workouts, each exercise of which can be changed. */
export function WorkoutFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<GoalAnswers>();
  const { field } = useController({ control, name: 'lifting' });
  const { program, liftsPerWeek, units } = useGoalAnswers();
  const { records, today, liftCheckpoint } = useDayContext();
  const progress = inProgram(currentProgress(records, today, liftCheckpoint), program);
  const preferences = withOwnLegWork(records, field.value);
  const routine = isOwnRoutine(program) ? routineOf(preferences) : undefined;

  function onChange(next: LiftPreferences): void {
    // Each workout comes once a week, until the athlete says otherwise.
    if (routine?.length === liftsPerWeek) setValue('liftsPerWeek', routineOf(next).length);
    field.onChange(next);
  }

  const loadOf = (entry: Entry): number | undefined =>
    (entry.isAccessory
      ? progress.accessoryKg[loadKey(entry)]
      : progress.lifts[loadKey(entry)]?.kg) ?? entry.kg;
  const shared = { program, preferences, unit: units.weight, loadOf, onChange };
  const remove = (index: number): (() => void) | undefined =>
    routine && routine.length > 1
      ? () =>
          onChange(
            withRoutine(
              preferences,
              routine.filter((_, at) => at !== index),
            ),
          )
      : undefined;
  return (
    <>
      {routine && <Txt ink="muted">{t('programs.workouts.routineAbout')}</Txt>}
      {(routine ?? workoutsOf(program, preferences)).map((_, index) => (
        <WorkoutCard key={index} index={index} onRemove={remove(index)} {...shared} />
      ))}
      {routine && routine.length < LIMITS.workouts.max && (
        <Button
          kind="outline"
          icon="add"
          label={t('programs.workouts.addWorkout')}
          onPress={() => onChange(withRoutine(preferences, [...routine, []]))}
        />
      )}
    </>
  );
}
