import type { PlannedRun, Relief, RunDetail, RunLog } from '@rlt/records';

import type { Saved } from '../records/recordSet';
import { easyRun, shortenRun } from '../running/runs';
import { isHardRun } from '../schedule/sessionSpec';
import { roundTo } from '../units/units';
import {
  causeOf,
  clearedBy,
  easeReasonOf,
  resolveAdjustment,
  type SessionConditions,
} from './conditions';
import { EARLY_RAMP, easingOf, RED_DAY, strongerOf } from './easing';
import { partOfWorkout } from './partOfWorkout';
import type { DayRun } from './types';

/** To the metre, which only removes floating-point noise. */
const shareOf = (run: RunDetail, share: number): number => roundTo(run.km * share, 0.001);

/** Of a workout's fast running, on a mild red day. */
const SHORTER_SHARE = 0.5;

/** Each reason to run less, with the distance that it allows. */
function limitsOn(
  run: RunDetail,
  { absenceEffect, choice }: SessionConditions,
): [Relief, number][] {
  const limits: [Relief, number][] = [];
  if (absenceEffect) {
    // A long run is the last thing to come back after an illness or an injury.
    const waits = run.type === 'long' && ['ill', 'injured'].includes(absenceEffect.absence.reason);
    const easing = waits
      ? strongerOf(EARLY_RAMP, easingOf(absenceEffect))
      : easingOf(absenceEffect);
    limits.push([easeReasonOf(absenceEffect), shareOf(run, easing.run)]);
  }
  if (choice?.capKm !== undefined) limits.push(['capped', choice.capKm]);
  if (choice?.relief === 'cut' || choice?.relief === 'sore') {
    limits.push([choice.relief, shareOf(run, RED_DAY.run)]);
  }
  return limits.filter(([, km]) => km < run.km);
}

export function adjustRun(
  planned: Saved<PlannedRun>,
  log: Saved<RunLog> | undefined,
  given: SessionConditions,
): DayRun {
  const { id, date, detail } = planned;
  // Nothing eases, lightens or clears the race.
  const conditions =
    detail.type === 'race' ? { ...given, absenceEffect: null, choice: undefined } : given;
  const cleared = log ? undefined : clearedBy(conditions);
  const limits = cleared ? [] : limitsOn(detail, conditions);
  const allowedKm = Math.min(detail.km, ...limits.map(([, km]) => km));

  const hard = isHardRun(detail);
  const redKm = shareOf(detail, RED_DAY.run);
  const { absenceEffect, choice } = conditions;
  const keepsPace = limits.length === 1 && !!absenceEffect && !!easingOf(absenceEffect).keepsPace;
  const eases = conditions.band === 'red' && hard && !cleared && (redKm < allowedKm || keepsPace);
  const settled = resolveAdjustment(eases ? 'eased' : 'none', conditions.choice, log);
  const isEased = settled.adjustment === 'eased' && hard;
  const km = isEased ? Math.min(redKm, allowedKm) : allowedKm;
  const isShorter = conditions.isMild && choice?.shorter && (limits.length === 0 || keepsPace);
  const fastShare = isEased ? isShorter && SHORTER_SHARE : hard && keepsPace && km / detail.km;
  const part = fastShare ? partOfWorkout(detail, km, fastShare) : undefined;

  return {
    kind: 'run',
    id,
    date,
    planned,
    log,
    status: log ? 'done' : cleared || conditions.isPast ? 'skipped' : 'planned',
    ...settled,
    reliefs: limits.map(([relief]) => relief),
    cleared,
    cause: causeOf(given.absenceEffect),
    byFeel: conditions.byFeel,
    run: part ?? (hard && km < detail.km ? easyRun(km) : shortenRun(detail, km)),
  };
}
