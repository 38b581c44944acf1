import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Hero, Pill, ProgressBar, Row, Txt } from '@/components/ui';
import type { PlanChoices } from '@/domain/running/changePlan';
import { weekOneOf } from '@/domain/running/planDates';
import type { PlanPosition } from '@/domain/schedule/position';
import { dateText } from '@/i18n/phrases/dates';
import { programName } from '@/i18n/phrases/lifting';
import { planTitle, raceText } from '@/i18n/phrases/plans';

interface Props {
  choices: PlanChoices;
  position: PlanPosition;
  /** Runs a week. */
  runs: number;
  isOver: boolean;
}

function RaceProgress({ choices: { race, plan }, position, isOver }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!race) return null;
  const { week, weeks, daysToRace } = position;
  const place = week
    ? t('plans.weekOf', { week, weeks })
    : t('plans.overview.weekOneOn', { date: dateText(weekOneOf(race.date, plan.weeks)) });
  const countdown = daysToRace
    ? t('plans.overview.toGo', { days: t('common.days', { count: daysToRace }) })
    : t('plans.overview.raceToday');
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Txt as="strong">{isOver ? t('plans.overview.afterRace') : place}</Txt>
        {!isOver && <Txt ink="muted">{countdown}</Txt>}
      </Row>
      <ProgressBar label={t('plans.overview.progress')} share={isOver ? 1 : (week ?? 0) / weeks} />
    </Column>
  );
}

export function PlanHero(props: Props): ReactElement {
  const { t } = useTranslation();
  const { choices, position, runs, isOver } = props;
  const { plan, race, liftProgram } = choices;
  const pickRace = {
    label: t(race ? 'plans.raceDay.next' : 'plans.base.pickRace'),
    onPress: () => router.push('/plan/next'),
  };
  return (
    <Hero label={t('plans.overview.current')} action={isOver || !race ? pickRace : undefined}>
      <Row>
        <Pill hue="coral" label={t(`common.phase.${isOver ? 'recovery' : position.phase}`)} />
      </Row>
      <Column gap="xs">
        <Txt as="figure">{planTitle(plan, race)}</Txt>
        <Txt>{raceText(race)}</Txt>
      </Column>
      <Row wrap>
        {race && <Pill label={t('plans.after', { method: plan.method })} />}
        {runs > 1 && !isOver && <Pill label={t('plans.runsAWeek', { count: runs })} />}
        <Pill icon="barbell-outline" label={programName(liftProgram)} />
      </Row>
      <RaceProgress {...props} />
    </Hero>
  );
}
