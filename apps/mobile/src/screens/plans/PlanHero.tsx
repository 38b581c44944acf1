import type { CivilDate } from '@rlt/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Hero, Pill, ProgressBar, Row, Txt } from '@/components/ui';
import type { PlanChoices } from '@/domain/running/changePlan';
import { planStats } from '@/domain/running/volume';
import type { PlanPosition } from '@/domain/schedule/position';
import { dateText } from '@/i18n/phrases/dates';
import { programName } from '@/i18n/phrases/lifting';
import { planTitle, raceText } from '@/i18n/phrases/plans';

interface Props {
  choices: PlanChoices;
  position: PlanPosition;
  weekOne: CivilDate;
  isOver: boolean;
}

export function PlanHero({ choices, position, weekOne, isOver }: Props): ReactElement {
  const { t } = useTranslation();
  const { plan, race, liftProgram } = choices;
  const { week, weeks, phase, daysToRace } = position;
  const place = week
    ? t('plans.weekOf', { week, weeks })
    : t('plans.overview.weekOneOn', { date: dateText(weekOne) });
  const countdown = daysToRace
    ? t('plans.overview.toGo', { days: t('common.days', { count: daysToRace }) })
    : t('plans.overview.raceToday');
  const nextRace = { label: t('plans.raceDay.next'), onPress: () => router.push('/plan/next') };
  return (
    <Hero label={t('plans.overview.current')} action={isOver ? nextRace : undefined}>
      <Row>
        <Pill hue="coral" label={t(`common.phase.${isOver ? 'recovery' : phase}`)} />
      </Row>
      <Column gap="xs">
        <Txt as="figure">{planTitle(plan)}</Txt>
        <Txt>{raceText(race)}</Txt>
      </Column>
      <Row wrap>
        <Pill label={t('plans.after', { method: plan.method })} />
        <Pill label={t('plans.runsAWeek', { count: planStats(plan).runDays })} />
        <Pill icon="barbell-outline" label={programName(liftProgram)} />
      </Row>
      <Column gap="sm">
        <Row spread wrap>
          <Txt as="strong">{isOver ? t('plans.overview.afterRace') : place}</Txt>
          {!isOver && <Txt ink="muted">{countdown}</Txt>}
        </Row>
        <ProgressBar
          label={t('plans.overview.progress')}
          share={isOver ? 1 : (week ?? 0) / weeks}
        />
      </Column>
    </Hero>
  );
}
