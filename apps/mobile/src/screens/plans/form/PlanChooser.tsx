import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AllWeeksLink } from '@/components/running/AllWeeksLink';
import { VolumeChart } from '@/components/running/VolumeChart';
import {
  Column,
  Hero,
  Labelled,
  Notice,
  Picker,
  Pill,
  Row,
  SegmentedButtons,
  Txt,
} from '@/components/ui';
import { previewOf } from '@/domain/builder/preview';
import { longestOfEachLevel } from '@/domain/running/choosePlan';
import { fitWeeks } from '@/domain/running/fit';
import { planAdviceText } from '@/i18n/phrases/planFit';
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
import { BuildNotices } from './BuildNotices';
import { formPaces } from './formPaces';

/** The levels that fit, over the chosen plan with its chart. Nothing while no plan does. */
export function PlanChooser(formContext: FormContext): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<GoalAnswers>();
  const { field } = useController({ control, name: 'planId' });
  const answers = useGoalAnswers();
  const { criteria, offers, advice, chosen } = planOptionsFrom(answers, formContext);
  if (!chosen || !advice) return null;

  const { plan } = chosen;
  const advised = advice.offer.plan;
  const unit = answers.units.distance;
  const race = raceFrom(answers);
  const paces = formPaces(answers, formContext.records);
  const request = fitRequestFrom(plan, criteria, formContext.records);
  const preview = previewOf(request);
  const fit = preview?.fit ?? fitWeeks(request);
  const levels = longestOfEachLevel(offers).map(({ plan: longest }) => ({
    value: ([plan, advised].find(({ level }) => level === longest.level) ?? longest).id,
    label: t(`plans.level.${longest.level}`),
  }));
  const hint = t('plans.choose.advised', { level: t(`plans.level.${advised.level}`) });
  const about =
    plan === advised ? planAdviceText(advice, criteria, unit) : race && methodText(plan);
  return (
    <>
      <Labelled
        label={t('plans.choose.fitting')}
        hint={plan.level === advised.level ? undefined : hint}
      >
        <SegmentedButtons
          label={t('plans.choose.fitting')}
          options={levels}
          value={plan.id}
          onChange={field.onChange}
        />
      </Labelled>
      <Hero label={t('plans.choose.chosen')}>
        <Row wrap>
          {plan === advised ? (
            <Pill hue="green" label={t('plans.choose.recommended')} />
          ) : (
            <Pill label={t('plans.choose.yourChoice')} />
          )}
          {race && <Pill label={t('plans.after', { method: plan.method })} />}
        </Row>
        <Column gap="xs">
          <Txt as="heading">{planTitle(plan, race)}</Txt>
          <Txt as="strong">{planSummaryText(fit, race && plan.weeks, unit)}</Txt>
          {about ? <Txt>{about}</Txt> : null}
        </Column>
        {preview && <VolumeChart preview={preview} unit={unit} />}
        <Txt as="note">{planStartText(chosen, criteria)}</Txt>
        {preview && (
          <AllWeeksLink preview={preview} race={race} paces={paces} units={answers.units} />
        )}
      </Hero>
      {preview && <BuildNotices built={preview} unit={unit} />}
      {chosen.cutsRecovery && <Notice tone="warning" message={t('plans.choose.cutsRecovery')} />}
    </>
  );
}

/** Nothing where only one length of the chosen level fits. */
export function PlanLengthField(formContext: FormContext): ReactElement | null {
  const { t } = useTranslation();
  const { setValue } = useFormContext<GoalAnswers>();
  const { offers, chosen } = planOptionsFrom(useGoalAnswers(), formContext);
  const lengths = offers.filter(({ plan }) => plan.level === chosen?.plan.level);
  if (!chosen || lengths.length < 2) return null;
  return (
    <Picker
      label={t('plans.choose.length')}
      options={lengths.map((offer) => ({ value: offer.plan.id, label: planLengthText(offer) }))}
      value={chosen.plan.id}
      onChange={(id) => setValue('planId', id, { shouldDirty: true })}
    />
  );
}
