import { derivedId, type Absence } from '@rlt/records';

import { lastRampDay } from '../day/absenceEffect';
import { trainingDayOn } from '../day/day';
import type { DayContext } from '../day/types';
import { readingDaysOf } from '../readings/merge';
import type { Saved } from '../records/recordSet';
import { slumpOn, type Slump } from '../recovery/trend';
import { plusDays } from '../time/civil';
import { saveAbsence } from './absence';
import { previewOf, type SessionDiff } from './preview';
import type { OfferOf } from './types';

const WEEK_DAYS = 7;
/** The taper is a lighter week already. */
const DAYS_CLEAR_OF_RACE = 14;
const RECENT_DAYS = 28;

type LighterWeekOffer = OfferOf<'lighterWeek'> &
  Slump & {
    changes: SessionDiff[];
    /** A lighter week was taken lately, and did not end the slump. */
    again: boolean;
  };

/** Seven lighter days in both sports, while the week's mean HRV is below the 60-day range. */
export function lighterWeekOffers(context: DayContext): LighterWeekOffer[] {
  const { records, today, healthAccess } = context;
  const slump = healthAccess !== 'denied' && slumpOn(readingDaysOf(records.HealthDaily), today);
  const daysToRace = trainingDayOn(context, today).position?.daysToRace ?? Infinity;
  if (!slump || daysToRace <= DAYS_CLEAR_OF_RACE) return [];

  const span = { from: today, to: plusDays(today, WEEK_DAYS - 1) };
  const within = (days: number, reasons: Absence['reason'][]): boolean =>
    records.Absence.some(
      (each) =>
        reasons.includes(each.reason) &&
        each.from <= span.to &&
        lastRampDay(each) >= plusDays(today, -days),
    );
  // The week's mean still holds the days of an illness or a lighter week that has just ended.
  if (within(WEEK_DAYS, ['slump', 'ill']) || within(0, ['away'])) return [];

  const id = derivedId('Absence', 'slump', today);
  const week: Saved<Absence> = { id, reason: 'slump', mode: 'lighten', ...span };
  const edits = saveAbsence(records, week);
  const changes = previewOf(context, edits, span);
  if (changes.length === 0) return [];
  const again = within(RECENT_DAYS, ['slump']);
  const actions = [{ kind: 'lighten', edits }];
  return [{ kind: 'lighterWeek', key: 'lighterWeek', ...slump, changes, again, actions }];
}
