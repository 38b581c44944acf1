import { civilDate, type RaceDistance } from '@rlt/records';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { PredictionNotice } from '@/components/running/PredictionNotice';
import { Card, DateField, Notice, Picker } from '@/components/ui';
import { raceDateSpan } from '@/domain/running/planDates';
import { daysBetween } from '@/domain/time/civil';
import { raceDistanceOptions, timeToRaceText } from '@/i18n/phrases/plans';

import {
  isSameRace,
  suggestedRaceDate,
  targetSecOf,
  useGoalAnswers,
  type FormContext,
  type GoalAnswers,
} from './answers';
import { finishTimeInput } from './finishTime';
import { formPaces } from './formPaces';
import { raceDateError } from './goalRules';

export function RaceFields(formContext: FormContext): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<GoalAnswers>();
  const { field, fieldState } = useController({ control, name: 'raceDate' });
  const answers = useGoalAnswers();
  const { distance, raceDate } = answers;
  const { today } = formContext;
  const span = raceDateSpan(today);

  function pickDistance(picked: RaceDistance): void {
    // A date that the athlete has not set follows the distance.
    const isSuggested = raceDate === suggestedRaceDate(distance, formContext);
    if (isSuggested && !isSameRace(answers, formContext)) {
      field.onChange(suggestedRaceDate(picked, formContext));
    }
    setValue('distance', picked, { shouldDirty: true });
  }

  // A whole date is judged at once; one that is half typed waits for the button.
  const isWhole = civilDate.safeParse(raceDate).success;
  const fault = isWhole || fieldState.error ? raceDateError(answers, formContext) : undefined;
  return (
    <Card>
      <Picker
        label={t('plans.race.distance')}
        options={raceDistanceOptions()}
        value={distance}
        onChange={pickDistance}
      />
      <DateField
        label={t('plans.race.date')}
        value={raceDate}
        min={span.from}
        max={span.to}
        onChange={field.onChange}
        error={fault}
        hint={isWhole ? timeToRaceText(daysBetween(today, raceDate)) : undefined}
      />
      <FormField
        control={control}
        name="targetTime"
        label={t('plans.race.target')}
        {...finishTimeInput(distance)}
      />
    </Card>
  );
}

export function LivePrediction({ records }: Pick<FormContext, 'records'>): ReactElement {
  const { t } = useTranslation();
  const answers = useGoalAnswers();
  const race = { distance: answers.distance, targetTimeSec: targetSecOf(answers) };
  const paces = formPaces(answers, records);
  if (paces?.source === 'target') return <Notice message={t('plans.outlook.targetOnly')} />;
  return <PredictionNotice race={race} paces={paces} unit={answers.units.distance} />;
}
