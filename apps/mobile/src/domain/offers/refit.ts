import { absenceEffectOn, PARTS_OF } from '../day/absenceEffect';
import { trainingDayOn, workloadOf } from '../day/day';
import type { DayContext, TrainingDay } from '../day/types';
import { weekTotalsOf, type PlannedVsDone } from '../review/weekTotals';
import { daysBefore, longestRunIn, RAN_UNLOGGED, RAN_UNLOGGED_DAYS } from '../running/recentRuns';
import { weekDistances } from '../running/weeklyDistance';
import { currentEnrollment } from '../schedule/timeline';
import { datesIn, mondayOf, plusDays } from '../time/civil';
import type { OfferAction, OfferOf } from './types';

const UNDER = { share: 0.7, leastKm: 4 };
const OVER = { share: 1.25, leastKm: 5 };
/** Nearer than this to the race, the taper has begun or is about to. */
const LEAST_DAYS_TO_RACE = 28;
/** After a break of two weeks or more, running starts again at this share of what was planned. */
const AFTER_BREAK = 0.6;

interface Figures {
  /** The last two weeks, oldest first. */
  weeks: PlannedVsDone[];
  weeklyKm: number;
}

export type RefitOffer =
  | (OfferOf<'refit'> & Figures & { direction: 'under' | 'over' })
  | (OfferOf<'noRunsLogged'> & Figures);

const refitTo = (weeklyKm: number, longestKm: number): OfferAction[] => [
  { kind: 'refit', edits: [], rebuild: { weeklyKm, longestKm } },
];

const meanOf = (weeks: PlannedVsDone[], key: keyof PlannedVsDone): number =>
  weeks.reduce((sum, week) => sum + week[key], 0) / weeks.length;

/** The running that was left out on advice: to rest on a red day, or to make room for a key run. */
function excusedKm({ band, sessions }: TrainingDay): number {
  const runs = sessions.filter((session) => session.kind === 'run');
  const isExcused = band === 'red' || runs.some(({ log }) => log);
  return isExcused ? workloadOf(runs.filter(({ cleared }) => cleared === 'rest')).runKm : 0;
}

/** Two whole weeks of the present plan, well under or over it. With no logs at all, it only asks. */
export function refitOffers(context: DayContext): RefitOffer[] {
  const { records, today } = context;
  const mondays = [-14, -7].map((days) => plusDays(mondayOf(today), days));
  const span = { from: mondays[0]!, to: today };
  const { position } = trainingDayOn(context, today);
  const isOpen = position && (position.daysToRace ?? Infinity) >= LEAST_DAYS_TO_RACE;
  const startDate = currentEnrollment(records, today)?.startDate ?? today;
  if (!isOpen || position.phase === 'recovery' || startDate > span.from) return [];

  // The stored distances rule out most athletes, before any day is worked out.
  const isOnPlan = weekDistances(records, mondays[1]!, 2).some(
    ({ plannedKm, loggedKm }) =>
      loggedKm > plannedKm * UNDER.share && loggedKm < plannedKm * OVER.share,
  );
  // An absence has its own way back.
  if (
    isOnPlan ||
    datesIn(span).some((date) => absenceEffectOn(records.Absence, date, PARTS_OF.run))
  )
    return [];

  const totals = mondays.map((monday) => weekTotalsOf(context, monday));
  const weeks = totals.map(({ km }) => km);
  const longestKm = longestRunIn(records, { ...daysBefore(today, 28), to: today });
  if (weeks.some(({ planned }) => planned === 0)) return [];
  if (weeks.every(({ done }) => done === 0)) {
    const weeklyKm = Math.round(meanOf(weeks, 'planned') * AFTER_BREAK);
    const actions = refitTo(weeklyKm, Math.round(weeklyKm / 3));
    return [
      {
        kind: 'noRunsLogged',
        key: RAN_UNLOGGED,
        quietDays: RAN_UNLOGGED_DAYS,
        actions,
        weeks,
        weeklyKm,
      },
    ];
  }

  const isUnder = totals.every(({ days, km: { planned, done } }) => {
    const asked = days.reduce((km, day) => km - excusedKm(day), planned);
    return done <= asked * UNDER.share && asked - done >= UNDER.leastKm;
  });
  const isOver = weeks.every(
    ({ planned, done }) => done >= planned * OVER.share && done - planned >= OVER.leastKm,
  );
  if (!isUnder && !isOver) return [];
  const direction = isUnder ? 'under' : 'over';
  const weeklyKm = Math.round(meanOf(weeks, 'done'));
  return [
    {
      kind: 'refit',
      key: `refit ${direction}`,
      quietDays: 21,
      actions: refitTo(weeklyKm, longestKm),
      direction,
      weeks,
      weeklyKm,
    },
  ];
}
