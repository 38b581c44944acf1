import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLines } from '@/components/running/DayLines';
import { Card, DrawnLater, ListRow, Notice, Page } from '@/components/ui';
import { runPlanById } from '@/data/runPlans';
import { dayOf } from '@/domain/day/day';
import { currentChoices, type Choices } from '@/domain/running/change';
import { weekOneOf } from '@/domain/running/fit';
import { hasRaced } from '@/domain/running/results';
import { datesIn, weekOf } from '@/domain/time/civil';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { choiceTexts } from '@/i18n/phrases/plans';

import { PacesCard } from './PacesCard';
import { PlanHero } from './PlanHero';
import { SeasonCard } from './SeasonCard';

const ROWS = [
  { part: 'race', glyph: 'flag-outline', hue: 'grey' },
  { part: 'running', glyph: 'walk-outline', hue: 'blue' },
  { part: 'lifting', glyph: 'barbell-outline', hue: 'coral' },
  { part: 'days', glyph: 'calendar-outline', hue: 'grey' },
] as const;

function ChangeRows({ choices, isOver }: { choices: Choices; isOver: boolean }): ReactElement {
  const { t } = useTranslation();
  const texts = choiceTexts(choices);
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
        glyph="trending-up-outline"
        title={t('plans.overview.maxes')}
        note={t('plans.overview.maxesNote')}
        onPress={() => router.push('/maxes')}
      />
    </Card>
  );
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const context = useDayContext();
  const { journal, today } = context;
  const choices = currentChoices(journal, runPlanById, today);
  const title = t('common.tabs.plans');
  if (!choices) {
    return (
      <Page title={title}>
        <Notice message={t('plans.overview.unknown')} />
      </Page>
    );
  }

  const { race, plan } = choices;
  const { position } = dayOf(context, today);
  const weekOne = weekOneOf(race.date, plan.weeks);
  const isOver = hasRaced(journal, race, today);
  const days = datesIn(weekOf(today)).map((date) => dayOf(context, date));
  return (
    <Page title={title}>
      {position && (
        <PlanHero choices={choices} position={position} weekOne={weekOne} isOver={isOver} />
      )}
      <ChangeRows choices={choices} isOver={isOver} />
      <DrawnLater>
        <SeasonCard journal={journal} today={today} />
        <Card title={t('plans.overview.thisWeek')}>
          <DayLines
            days={days.filter((day) => day.position)}
            today={today}
            units={units}
            onOpen={(date) => router.push(`/day/${date}`)}
          />
        </Card>
        <PacesCard journal={journal} race={race} />
      </DrawnLater>
    </Page>
  );
}
