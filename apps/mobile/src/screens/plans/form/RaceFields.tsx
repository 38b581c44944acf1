import { civilDate, type RaceDistance } from '@rlt/records';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { PredictionNotice } from '@/components/running/PredictionNotice';
import { Card, DateField, Notice, Picker, SegmentedButtons, Txt } from '@/components/ui';
import { goalDateSpan } from '@/domain/running/planDates';
import { equivalentSec } from '@/domain/running/equivalent';
import { daysBetween } from '@/domain/time/civil';
import { clockText } from '@/i18n/phrases/measures';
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

function GoalRaceFields(formContext: FormContext): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<GoalAnswers>();
  const { field, fieldState } = useController({ control, name: 'raceDate' });
  const answers = useGoalAnswers();
  const { distance, raceDate } = answers;
  const { records, today } = formContext;
  const span = goalDateSpan(records, today);

  function pickDistance(picked: RaceDistance): void {
    // A date that the athlete has not set follows the distance.
    const isSuggested = raceDate === suggestedRaceDate(distance, formContext);
    if (isSuggested && !isSameRace(answers, formContext)) {
      field.onChange(suggestedRaceDate(picked, formContext));
    }
    // A target follows it too: the same time over another distance would set absurd paces.
    const targetSec = targetSecOf(answers);
    if (targetSec) setValue('targetTime', clockText(equivalentSec(targetSec, distance, picked)));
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

export function RaceFields(formContext: FormContext): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<GoalAnswers>();
  const { field } = useController({ control, name: 'noRace' });

  function pick(noRace: boolean): void {
    if (noRace !== field.value) setValue('planId', '');
    field.onChange(noRace);
  }

  return (
    <>
      <SegmentedButtons
        label={t('plans.base.goal')}
        options={[
          { value: false, label: t('plans.base.hasRace') },
          { value: true, label: t('plans.base.noRace') },
        ]}
        value={field.value}
        onChange={pick}
      />
      {field.value ? (
        <Card title={t('plans.base.title')}>
          <Txt ink="muted">{t('plans.base.about')}</Txt>
        </Card>
      ) : (
        <GoalRaceFields {...formContext} />
      )}
    </>
  );
}

export function LivePrediction({ records }: Pick<FormContext, 'records'>): ReactElement | null {
  const { t } = useTranslation();
  const answers = useGoalAnswers();
  if (answers.noRace) return null;
  const race = { distance: answers.distance, targetTimeSec: targetSecOf(answers) };
  const paces = formPaces(answers, records);
  if (paces?.source === 'target') return <Notice message={t('plans.outlook.targetOnly')} />;
  return <PredictionNotice race={race} paces={paces} unit={answers.units.distance} />;
}
