import { trainingDayOn } from '../day/day';
import type { DayContext, DaySession } from '../day/types';
import { meanOf } from '../recovery/baseline';
import { bandOf } from '../recovery/score';
import type { ScoredRecovery } from '../recovery/types';
import { isHardRun } from '../schedule/sessionSpec';
import { calendarOf } from '../schedule/timeline';
import { isWithin, plusDays } from '../time/civil';
import type { OfferOf } from './types';

const LOSSES = { days: 28, fewest: 2, noticeDays: 3 };
const ENOUGH_SLEEP_MIN = 420;

type RepeatedLossOffer = OfferOf<'repeatedLoss'> & {
  /** The last one. */
  session: DaySession;
  count: number;
  /** The mean of those nights, when short sleep made most of the days red. */
  sleepMin?: number;
};

/** The night's sleep, if it was short and eight hours would have kept the day from being red. */
function sleepAtFault({ score, capped, inputs }: ScoredRecovery): number[] {
  const sleep = inputs.find(({ field }) => field === 'sleepMin');
  if (!sleep || sleep.value >= ENOUGH_SLEEP_MIN) return [];
  return bandOf(score - capped - sleep.points) === 'red' ? [] : [sleep.value];
}

/** Says so when red days keep taking or shortening workouts, in the days after the last. */
export function repeatedLossOffers(context: DayContext): RepeatedLossOffer[] {
  const { records, today } = context;
  const span = { from: plusDays(today, -LOSSES.days), to: plusDays(today, -1) };
  const losses = calendarOf(records)
    .filter((each) => each.kind === 'run' && isHardRun(each.detail) && isWithin(each.date, span))
    .flatMap(({ id, date }) => {
      const { recovery, sessions } = trainingDayOn(context, date);
      const session = sessions.find((each) => each.id === id);
      if (!session || recovery?.state !== 'scored' || recovery.band !== 'red') return [];
      const isLost = session.adjustment === 'eased' || session.cleared === 'rest';
      return isLost ? { session, recovery } : [];
    });
  const session = losses.at(-1)?.session;
  if (!session || losses.length < LOSSES.fewest) return [];
  if (session.date < plusDays(today, -LOSSES.noticeDays)) return [];

  const nights = losses.flatMap(({ recovery }) => sleepAtFault(recovery));
  return [
    {
      kind: 'repeatedLoss',
      key: 'repeatedLoss',
      quietDays: LOSSES.days,
      session,
      count: losses.length,
      sleepMin: nights.length > losses.length / 2 ? meanOf(nights) : undefined,
      actions: [],
      link: { to: 'page', path: '/recovery' },
    },
  ];
}
