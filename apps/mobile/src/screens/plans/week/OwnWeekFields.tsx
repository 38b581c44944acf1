import type { FixedRun, TuneUp } from '@rlt/records';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WeekdayChips } from '@/components/running/WeekdayChips';
import { Card, Divider, ListRow, Notice, ToggleRow } from '@/components/ui';
import { liftsForGymDays } from '@/domain/builder/ownDays';
import { tuneUpProblem } from '@/domain/builder/tuneUps';
import { raceDateSpan } from '@/domain/running/planDates';
import { byDate, mondayOf, plusDays } from '@/domain/time/civil';
import { toKm } from '@/domain/units/units';
import { dateText, weekdayText } from '@/i18n/phrases/dates';
import { fixedRunText, tuneUpName } from '@/i18n/phrases/week';

import {
  preferencesFrom,
  raceFrom,
  useGoalAnswers,
  type FormContext,
  type GoalAnswers,
} from '../form/answers';
import { FixedRunSheet } from './FixedRunSheet';
import { TuneUpSheet } from './TuneUpSheet';
import { useItems } from './useItems';

const CHANGED = { shouldDirty: true };
const USUAL_CLUB_RUN = { km: 8, mi: 5 };
/** Tuesday first: the usual club night. */
const LIKELY_DAYS = [1, 3, 2, 5, 0, 4, 6];
const FOURTH_SUNDAY = 27;

function FixedRuns(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<GoalAnswers>();
  const { fixedRuns, units } = useGoalAnswers();
  const { open, sheet } = useItems(fixedRuns, (runs: FixedRun[]) => {
    setValue(
      'fixedRuns',
      runs.sort((a, b) => a.weekday - b.weekday),
      CHANGED,
    );
    const long = runs.find(({ type }) => type === 'long');
    if (long) setValue('longRunDay', long.weekday, CHANGED);
  });
  const weekday = LIKELY_DAYS.find((day) => !fixedRuns.some((run) => run.weekday === day));
  const km = toKm(USUAL_CLUB_RUN[units.distance], units.distance);
  return (
    <>
      {fixedRuns.map((run, index) => (
        <ListRow
          key={index}
          icon="repeat-outline"
          hue="blue"
          title={t('week.fixed.every', { weekday: weekdayText(run.weekday) })}
          note={fixedRunText(run, units)}
          onPress={() => open(run)}
        />
      ))}
      {weekday !== undefined && fixedRuns.length < LIKELY_DAYS.length && (
        <ListRow
          icon="add"
          hue="grey"
          title={t('week.fixed.add')}
          note={fixedRuns.length > 0 ? undefined : t('week.fixed.addNote')}
          onPress={() => open({ weekday, type: 'interval', km })}
        />
      )}
      {sheet && <FixedRunSheet {...sheet} unit={units.distance} />}
    </>
  );
}

function TuneUps({ records, today }: FormContext): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<GoalAnswers>();
  const answers = useGoalAnswers();
  const { open, sheet, others } = useItems(answers.tuneUps, (tuneUps: TuneUp[]) =>
    setValue('tuneUps', tuneUps.sort(byDate), CHANGED),
  );
  const coming = answers.tuneUps.filter(({ date }) => date >= today);
  const raceDate = raceFrom(answers)?.date;
  const date = plusDays(mondayOf(coming.at(-1)?.date ?? today), FOURTH_SUNDAY);
  return (
    <>
      {coming.map((tuneUp) => (
        <ListRow
          key={tuneUp.date}
          icon="flag-outline"
          hue="blue"
          title={tuneUpName(tuneUp.distance)}
          note={dateText(tuneUp.date, 'long')}
          onPress={() => open(tuneUp)}
        />
      ))}
      <ListRow
        icon="add"
        hue="grey"
        title={t('week.tuneUp.add')}
        note={coming.length > 0 ? undefined : t('week.tuneUp.addNote')}
        onPress={() => open({ distance: '10K', date })}
      />
      {sheet && (
        <TuneUpSheet
          {...sheet}
          span={{ from: today, to: raceDate ?? raceDateSpan(today).to }}
          problemWith={(tuneUp) => {
            // A fault of the others alone is not this one's to mend.
            const alongside = tuneUpProblem(records, today, others, raceDate) ? [] : others;
            return tuneUpProblem(records, today, [...alongside, tuneUp], raceDate);
          }}
        />
      )}
    </>
  );
}

/** What the plan is built around: fixed runs, races on the way and gym days. */
export function OwnWeekFields({
  error,
  ...formContext
}: FormContext & { error?: string }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<GoalAnswers>();
  const answers = useGoalAnswers();

  function toggleGymDay(day: number): void {
    const others = answers.liftDays.filter((other) => other !== day);
    const liftDays = others.length < answers.liftDays.length ? others : [...others, day].sort();
    const { liftsPerWeek, ...usual } = { ...preferencesFrom(answers), liftDays };
    // Gym days are picked one at a time, so a number that followed them must be free to rise again.
    const followed = liftsForGymDays(answers.program, { ...usual, liftDays: answers.liftDays });
    const wanted = liftsPerWeek === followed ? usual : { ...usual, liftsPerWeek };
    setValue('liftDays', liftDays, CHANGED);
    setValue('liftsPerWeek', liftsForGymDays(answers.program, wanted), CHANGED);
  }

  return (
    <>
      <WeekdayChips
        label={t('week.gym.label')}
        hint={t('week.gym.hint')}
        chosen={answers.liftDays}
        onPress={toggleGymDay}
      />
      <Card>
        <FixedRuns />
        <TuneUps {...formContext} />
        {error && <Notice tone="error" message={error} />}
        <Divider />
        <ToggleRow
          title={t('week.single.title')}
          note={t('week.single.note')}
          on={answers.oneSessionADay}
          onChange={(on) => setValue('oneSessionADay', on, CHANGED)}
        />
      </Card>
    </>
  );
}
