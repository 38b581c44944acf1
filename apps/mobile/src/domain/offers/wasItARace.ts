import type { RunLog } from '@rlt/records';

import { trainingDayOn } from '../day/day';
import type { DayContext } from '../day/types';
import { putRecord, type Saved } from '../records/recordSet';
import { finishSecAt, pacesOn } from '../running/paces';
import { courseKmOf, resultsOf } from '../running/results';
import { surpriseOf, type Surprise } from '../running/secondLook';
import { isPlausibleResult } from '../running/targetTime';
import { isKeySession } from '../schedule/conflicts';
import { isRace } from '../schedule/sessionSpec';
import { logsOf } from '../schedule/timeline';
import { isWithin, plusDays } from '../time/civil';
import type { OfferOf } from './types';

const DAYS_TO_ASK = 6;
const EFFORT = { fast: 7, hard: 8 };
/** A time up to this share over the predicted one is race-like. */
const RACE_LIKE = 1.03;

export type WasItARaceOffer = OfferOf<'wasItARace'> & {
  log: Saved<RunLog>;
  km: number;
  surprise: Surprise | null;
};

function seemsRaced(context: DayContext, log: Saved<RunLog>, km: number): boolean {
  const { effort, durationSec } = log.run;
  const planned = trainingDayOn(context, log.date).sessions.find(
    (each) => each.log === log,
  )?.planned;
  // The goal race has a card of its own.
  if (planned?.kind === 'run' && isRace(planned)) return !!planned.detail.tuneUp;
  const paces = pacesOn(context.records, log.date);
  const isFast = !!paces && durationSec <= finishSecAt(km, paces) * RACE_LIKE;
  if (isFast) return (effort ?? Infinity) >= EFFORT.fast;
  // A workout or a long run is meant to be hard.
  return (effort ?? 0) >= EFFORT.hard && !(planned && isKeySession(planned));
}

/** A hard run over a race distance may be a result that the athlete has not entered. */
export function wasItARaceOffers(context: DayContext): WasItARaceOffer[] {
  const { records, today } = context;
  const span = { from: plusDays(today, -DAYS_TO_ASK), to: today };
  return logsOf(records).flatMap((log) => {
    if (log.kind !== 'run' || !isWithin(log.date, span)) return [];
    const km = courseKmOf(log.run.km);
    if (!km || resultsOf(records).some(({ date }) => date === log.date)) return [];
    const result = { date: log.date, km, timeSec: log.run.durationSec };
    if (!isPlausibleResult(result) || !seemsRaced(context, log, km)) return [];
    const raced = { ...log, race: { km }, run: { ...log.run, mainSetPaceSec: undefined } };
    const surprise = surpriseOf(records, result);
    return {
      kind: 'wasItARace',
      key: `wasItARace ${log.id}`,
      actions: [{ kind: 'countRace', edits: [putRecord('SessionLog', raced)] }],
      link: surprise ? { to: 'log', id: log.id, kind: 'run' } : undefined,
      log,
      km,
      surprise,
    } satisfies WasItARaceOffer;
  });
}
