import type { PlannedRun, Relief, RunDetail, RunLog } from '@rlt/records';

import type { Saved } from '../journal/journal';
import { easyRun, shortenRun } from '../running/runs';
import { isHardRun } from '../schedule/placed';
import { roundTo } from '../units/units';
import { clearedBy, reliefOf, settleAdjustment, type Circumstances } from './circumstances';
import { EARLY_RAMP, easingOf, RED_DAY, strongerOf } from './easing';
import type { DayRun } from './types';

/** To the metre, which only removes floating-point noise. */
const shareOf = (run: RunDetail, share: number): number => roundTo(run.km * share, 0.001);

/** Each reason to run less, with the distance that it allows. */
function limitsOn(run: RunDetail, { disruption, choice }: Circumstances): [Relief, number][] {
  const limits: [Relief, number][] = [];
  if (disruption) {
    // A long run is the last thing to come back after an illness.
    const waits = run.type === 'long' && disruption.absence.reason === 'ill';
    const easing = waits ? strongerOf(EARLY_RAMP, easingOf(disruption)) : easingOf(disruption);
    limits.push([reliefOf(disruption), shareOf(run, easing.run)]);
  }
  if (choice?.capKm !== undefined) limits.push(['capped', choice.capKm]);
  if (choice?.relief === 'cut' || choice?.relief === 'sore') {
    limits.push([choice.relief, shareOf(run, RED_DAY.run)]);
  }
  return limits.filter(([, km]) => km < run.km);
}

export function runDay(
  planned: Saved<PlannedRun>,
  log: Saved<RunLog> | undefined,
  given: Circumstances,
): DayRun {
  const { id, date, detail } = planned;
  // Nothing eases, lightens or clears the race.
  const around = detail.type === 'race' ? { ...given, disruption: null, choice: undefined } : given;
  const cleared = log ? undefined : clearedBy(around);
  const limits = cleared ? [] : limitsOn(detail, around);
  const allowedKm = Math.min(detail.km, ...limits.map(([, km]) => km));

  const hard = isHardRun(detail);
  const redKm = shareOf(detail, RED_DAY.run);
  const eases = around.band === 'red' && hard && !cleared && redKm < allowedKm;
  const settled = settleAdjustment(eases ? 'eased' : 'none', around.choice, log);
  const km = settled.adjustment === 'eased' && hard ? Math.min(redKm, allowedKm) : allowedKm;

  return {
    kind: 'run',
    id,
    date,
    planned,
    log,
    status: log ? 'done' : cleared || around.isPast ? 'skipped' : 'planned',
    ...settled,
    reliefs: limits.map(([relief]) => relief),
    cleared,
    run: hard && km < detail.km ? easyRun(km) : shortenRun(detail, km),
  };
}
