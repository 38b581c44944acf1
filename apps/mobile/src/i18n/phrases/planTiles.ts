import type { CivilDate } from '@rlt/records';

import type { WeekTotalsData } from '@/domain/review/weekTotals';
import type { PlanPosition } from '@/domain/schedule/position';
import { daysBetween } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { positionText } from './calendar';
import { joinWithDots } from './day';
import { distanceText } from './measures';

interface TileText {
  label: string;
  value: string;
  note: string;
}

export function countdownTile(position: PlanPosition, today: CivilDate): TileText {
  const { race, daysToRace } = position;
  const note = positionText(position, true);
  if (!race) {
    return { label: t('today.countdown.plan'), value: note, note: t('today.countdown.noRace') };
  }
  const name = t(`common.race.${race.distance}`);
  const days = t('common.days', { count: Math.abs(daysBetween(today, race.date)) });
  if (daysToRace) return { label: t('today.countdown.label', { race: name }), value: days, note };
  const value = daysToRace === 0 ? t('common.today') : t('today.countdown.ago', { days });
  return { label: name, value, note };
}

export function weekTile({ km, lifts }: WeekTotalsData, { distance }: Units): TileText {
  return {
    label: t('today.week.title'),
    value: distanceText(km.done, distance),
    note: joinWithDots(
      km.planned > 0 && t('today.week.of', { planned: distanceText(km.planned, distance, 1) }),
      lifts.planned > 0 && t('today.week.lifts', { done: lifts.done, count: lifts.planned }),
    ),
  };
}
