import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NutritionStrip } from '@/components/day/NutritionStrip';
import { IconButton, Page } from '@/components/ui';
import { trainingDayOn } from '@/domain/day/day';
import { offersFor } from '@/domain/offers/offers';
import { pacesFor } from '@/domain/running/paces';
import { unitsOf } from '@/domain/units/units';
import { useDayContext } from '@/hooks/useDay';
import { useDayPart } from '@/hooks/useDayPart';
import { dateText } from '@/i18n/phrases/dates';
import { joinWithDots } from '@/i18n/phrases/day';

import { SubscriptionGate } from '../paywall/SubscriptionGate';
import { RaceCard } from '../race/RaceCard';
import { SyncNote } from '../welcome/SyncNote';
import { DayHero } from './DayHero';
import { DayRows } from './DayRows';
import { OfferNotice } from './OfferNotice';
import { PlanTiles } from './PlanTiles';
import { ReadingsCard } from './ReadingsCard';

function DayPlan(): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const { records, today } = context;
  const day = trainingDayOn(context, today);
  const units = unitsOf(records.User[0]);
  const shared = { context, day, units, paces: pacesFor(records, day.position?.race) };
  const [offer] = offersFor(context, 1);
  const greeting = t(`today.greeting.${useDayPart()}`);
  const addRun = (
    <IconButton
      filled
      icon="add"
      label={t('today.action.addRun')}
      onPress={() => router.navigate({ pathname: '/run', params: { date: today } })}
    />
  );

  return (
    // A new day, or one that an absence has just changed, starts again at the top.
    <Page
      key={`${today} ${day.absenceEffect?.absence.id} ${records.Absence.length}`}
      title={t('common.today')}
      subtitle={joinWithDots(greeting, dateText(today))}
      aside={addRun}
    >
      <DayHero {...shared} />
      <SyncNote />
      {offer && <OfferNotice key={offer.key} context={context} offer={offer} units={units} />}
      <RaceCard records={records} day={day} />
      <PlanTiles {...shared} />
      <ReadingsCard today={today} />
      <NutritionStrip day={day} />
      <DayRows {...shared} />
    </Page>
  );
}

export function TodayScreen(): ReactElement {
  return (
    <SubscriptionGate>
      <DayPlan />
    </SubscriptionGate>
  );
}
