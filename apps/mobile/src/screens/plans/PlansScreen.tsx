import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Notice, Page } from '@/components/ui';
import { runPlanById } from '@/data/runPlans';
import { trainingDayOn } from '@/domain/day/day';
import { currentChoices, type PlanChoices } from '@/domain/running/changePlan';
import { usualRunsOn } from '@/domain/running/recentVolume';
import { hasRaced } from '@/domain/running/results';
import { useToday } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { choiceTexts } from '@/i18n/phrases/plans';

import { PacesRow } from './PacesRow';
import { PlanHero } from './PlanHero';
import { SeasonCard } from './SeasonCard';

const ROWS = [
  { part: 'race', icon: 'flag-outline', hue: 'grey' },
  { part: 'running', icon: 'walk-outline', hue: 'blue' },
  { part: 'lifting', icon: 'barbell-outline', hue: 'coral' },
  { part: 'workouts', icon: 'list-outline', hue: 'coral' },
  { part: 'days', icon: 'calendar-outline', hue: 'grey' },
] as const;

function ChangeRows({ choices, isOver }: { choices: PlanChoices; isOver: boolean }): ReactElement {
  const { t } = useTranslation();
  const texts = { ...choiceTexts(choices, useToday()), workouts: t('programs.workouts.note') };
  return (
    <Card title={t('plans.overview.change')}>
      {(isOver ? [] : ROWS).map(({ part, ...look }) => (
        <ListRow
          key={part}
          {...look}
          title={t(`plans.change.${part}`)}
          note={texts[part]}
          onPress={() => router.push(`/plan/${part}`)}
        />
      ))}
      <ListRow
        icon="trending-up-outline"
        title={t('plans.overview.maxes')}
        note={t('plans.overview.maxesNote')}
        onPress={() => router.push('/maxes')}
      />
    </Card>
  );
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const { records, today } = context;
  const choices = currentChoices(records, runPlanById, today);
  const title = t('common.tabs.plans');
  if (!choices) {
    return (
      <Page title={title}>
        <Notice message={t('plans.overview.unknown')} />
      </Page>
    );
  }

  const { race } = choices;
  const { position } = trainingDayOn(context, today);
  const isOver = !!race && hasRaced(records, race, today);
  return (
    <Page title={title}>
      {position && (
        <PlanHero
          choices={choices}
          position={position}
          runs={usualRunsOn(records, today)}
          isOver={isOver}
        />
      )}
      <PacesRow records={records} race={race} isOver={isOver} />
      <ChangeRows choices={choices} isOver={isOver} />
      <SeasonCard context={context} />
    </Page>
  );
}
