import { MAIN_LIFTS } from '@rlt/records';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { enroll } from '@/domain/builder/enroll';
import { fitRequestOf } from '@/domain/builder/fitRequest';
import { fitWeeks } from '@/domain/running/fit';
import { roundLoad } from '@/domain/units/units';
import { dateText } from '@/i18n/phrases/dates';
import { exerciseName, programName } from '@/i18n/phrases/lifting';
import { weightText } from '@/i18n/phrases/measures';
import { planSummaryText, planTitle } from '@/i18n/phrases/plans';

import type { FormContext } from '../plans/form/answers';
import { BuildNotices } from '../plans/form/BuildNotices';
import { choicesFrom } from '../plans/form/goalRules';
import { WrongClockNotice } from '../plans/WrongClockNotice';
import type { SignUpAnswers } from './signUpAnswers';
import { oneRepMaxOf } from './signUpRules';

/** What is about to be built, and what the athlete's choices cost it. */
export function BuildSummary(formContext: FormContext): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SignUpAnswers>();
  const answers = useWatch({ control }) as SignUpAnswers;
  const { records, today } = formContext;
  const choices = choicesFrom(answers, formContext, '');
  const { race, plan } = choices;
  const trial = enroll(records, { ...choices, today, builtAt: today });
  const unit = answers.units.weight;
  const maxes = MAIN_LIFTS.map((lift) => {
    const kg = roundLoad(oneRepMaxOf(answers, lift) ?? 0, unit);
    return `${exerciseName(lift)} ${weightText(kg, unit)}`;
  });
  return (
    <>
      <WrongClockNotice />
      {trial.ok && <BuildNotices built={trial} unit={answers.units.distance} />}
      <Card title={t('onboarding.health.ready')}>
        <ListRow
          icon="flag-outline"
          hue="grey"
          title={t(race ? `common.race.${race.distance}` : 'plans.base.noRace')}
          note={race && dateText(race.date, 'full')}
        />
        <ListRow
          icon="walk-outline"
          hue="blue"
          title={planTitle(plan, race)}
          note={planSummaryText(
            fitWeeks(fitRequestOf(records, { ...choices, today })),
            race && plan.weeks,
            answers.units.distance,
          )}
        />
        <ListRow
          icon="barbell-outline"
          title={programName(answers.program)}
          note={t('plans.liftsAWeek', { count: answers.liftsPerWeek })}
        />
        <ListRow
          icon="trending-up-outline"
          title={t('onboarding.health.maxes')}
          note={maxes.join('\n')}
        />
      </Card>
    </>
  );
}
