import type { RunPlanTemplate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AllWeeksLink } from '@/components/running/AllWeeksLink';
import { VolumeChart } from '@/components/running/VolumeChart';
import { ChoiceCard, Column, Heading, Hero, Notice, Picker, Pill, Row, Txt } from '@/components/ui';
import { previewOf } from '@/domain/builder/preview';
import { longestOfEachLevel } from '@/domain/running/choosePlan';
import { fitWeeks, type Fit } from '@/domain/running/fit';
import { fittedText, planAdviceText, shortfallText } from '@/i18n/phrases/planFit';
import {
  methodText,
  planLengthText,
  planStartText,
  planSummaryText,
  planTitle,
} from '@/i18n/phrases/plans';

import {
  fitRequestFrom,
  planOptionsFrom,
  raceFrom,
  useGoalAnswers,
  type FormContext,
  type GoalAnswers,
} from './answers';
import { formPaces } from './formPaces';

/** The chosen plan with its chart, over the others that fit. Nothing while no plan does. */
export function PlanChooser(formContext: FormContext): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<GoalAnswers>();
  const { field } = useController({ control, name: 'planId' });
  const answers = useGoalAnswers();
  const { criteria, offers, advice, chosen } = planOptionsFrom(answers, formContext);
  if (!chosen || !advice) return null;

  const { plan } = chosen;
  const unit = answers.units.distance;
  const isAdvised = chosen === advice.offer;
  const lengths = offers.filter((offer) => offer.plan.level === plan.level);
  const race = raceFrom(answers);
  const paces = formPaces(answers, formContext.records);
  const preview = previewOf(fitRequestFrom(plan, criteria, formContext.records));
  const fitOf = (other: RunPlanTemplate): Fit =>
    (other === plan && preview?.fit) ||
    fitWeeks(fitRequestFrom(other, criteria, formContext.records));
  const recommended = <Pill hue="green" label={t('plans.choose.recommended')} />;
  return (
    <>
      <Hero label={t('plans.choose.chosen')}>
        <Row wrap>
          {isAdvised ? recommended : <Pill label={t('plans.choose.yourChoice')} />}
          {race && <Pill label={t('plans.after', { method: plan.method })} />}
        </Row>
        <Column gap="xs">
          <Txt as="figure">{planTitle(plan, race)}</Txt>
          <Txt>
            {[
              isAdvised ? planAdviceText(advice, criteria, unit) : race && methodText(plan),
              preview && fittedText(preview.fit, unit),
            ]
              .filter(Boolean)
              .join(' ')}
          </Txt>
        </Column>
        {preview && <VolumeChart preview={preview} unit={unit} />}
        <Txt ink="muted">{planStartText(chosen, criteria)}</Txt>
        {preview && (
          <AllWeeksLink preview={preview} race={race} paces={paces} units={answers.units} />
        )}
      </Hero>
      {preview?.fit.shortfalls.map((shortfall) => (
        <Notice key={shortfall.code} tone="warning" message={shortfallText(shortfall, unit)} />
      ))}
      {chosen.cutsRecovery && <Notice tone="warning" message={t('plans.choose.cutsRecovery')} />}
      <Heading title={t('plans.choose.fitting')} />
      <Column gap="sm" role="radiogroup" aria-label={t('plans.choose.fitting')}>
        {longestOfEachLevel(offers).map(({ plan: longest }) => {
          const shown = [plan, advice.offer.plan].find((p) => p.level === longest.level) ?? longest;
          return (
            <ChoiceCard
              key={shown.level}
              label={t(`plans.level.${shown.level}`)}
              note={planSummaryText(fitOf(shown), race && shown.weeks, unit)}
              chosen={shown === plan}
              onPress={() => field.onChange(shown.id)}
            >
              {shown === advice.offer.plan && <Row>{recommended}</Row>}
            </ChoiceCard>
          );
        })}
      </Column>
      {lengths.length > 1 && (
        <Picker
          label={t('plans.choose.length')}
          options={lengths.map((offer) => ({ value: offer.plan.id, label: planLengthText(offer) }))}
          value={plan.id}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
