import type { RunDetail, RunLog } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { plusDays } from '../time/civil';
import { askedMainPace, averagePace, fastStepsOf, wholeRunPaces } from './mainSet';
import { pacesOn, type PaceRange, type Paces } from './paces';

/** A workout's pace beside what was asked, like with like. */
export interface PaceCheck {
  basis: 'mainSet' | 'wholeRun';
  pace: number;
  /** For a whole run, the nearest average that the plan allows. */
  asked: number;
  side: 'faster' | 'onPace' | 'slower';
}

export type RunVerdict =
  | { kind: 'cutShort' | 'longer'; km: number; askedKm: number }
  | { kind: 'tooFast'; pace: number; asked: number; type: 'easy' | 'long' | 'recovery' }
  | { kind: 'feltHard'; effort: number }
  | { kind: 'easyDone' | 'longDone' | 'workoutDone' | 'trialUntimed' }
  | ({ kind: 'workout' } & PaceCheck);

const CUT_SHORT = { share: 0.8, leastKm: 1 };
const LONGER = { share: 1.3, leastKm: 2 };
/** Hills, heat and GPS move a pace by about this much. */
const PACE_SLACK = { fast: 0.03, slow: 0.03 };
/** A whole run's range is wide already, but stops and walked jogs slow it further. */
const WHOLE_RUN_SLACK = { fast: 0.015, slow: 0.04 };
const HARD_EFFORT = 7;

/** The paces that a run was set, before anything that the run itself showed. */
export function pacesSetFor(records: RecordSet, log: Saved<RunLog>): Paces | null {
  const changed = records.PaceChange.some(
    ({ date, logIds }) => date === log.date && logIds.includes(log.id),
  );
  return pacesOn(records, changed ? plusDays(log.date, -1) : log.date);
}

export const isCutShort = (km: number, asked: RunDetail): boolean =>
  km < asked.km * CUT_SHORT.share && asked.km - km >= CUT_SHORT.leastKm;

const isLonger = (km: number, asked: RunDetail): boolean =>
  km > asked.km * LONGER.share && km - asked.km >= LONGER.leastKm;

/** Null when the whole run is too unlike the plan to say anything of its main set. */
export function checkPace(
  { run }: RunLog,
  asked: RunDetail,
  paces: Paces,
  easy: PaceRange = paces.zones[2],
): PaceCheck | null {
  const sideOf = (pace: number, target: number, slack: PaceRange): PaceCheck['side'] =>
    pace < target * (1 - slack.fast)
      ? 'faster'
      : pace > target * (1 + slack.slow)
        ? 'slower'
        : 'onPace';
  if (run.mainSetPaceSec) {
    const [pace, target] = [run.mainSetPaceSec, askedMainPace(asked, paces)];
    return { basis: 'mainSet', pace, asked: target, side: sideOf(pace, target, PACE_SLACK) };
  }
  if (isCutShort(run.km, asked) || isLonger(run.km, asked) || !run.durationSec) return null;
  const pace = averagePace(run);
  const { fast, slow } = wholeRunPaces(asked, paces, easy);
  const nearest = Math.min(slow, Math.max(fast, pace));
  return { basis: 'wholeRun', pace, asked: nearest, side: sideOf(pace, nearest, WHOLE_RUN_SLACK) };
}

function easyVerdict({ run }: RunLog, asked: RunDetail, paces: Paces | null): RunVerdict {
  const isLong = asked.type === 'long';
  // Strides quicken the average a little, which the slack allows for.
  const limit = paces?.zones[asked.zone === 1 ? 1 : 2].fast;
  const pace = averagePace(run);
  if (limit && pace && pace < limit * (1 - PACE_SLACK.fast)) {
    const type = isLong ? 'long' : asked.zone === 1 ? 'recovery' : 'easy';
    return { kind: 'tooFast', pace, asked: limit, type };
  }
  const effort = run.effort ?? 0;
  if (effort >= HARD_EFFORT + (isLong ? 1 : 0)) return { kind: 'feltHard', effort };
  return { kind: isLong ? 'longDone' : 'easyDone' };
}

/** How a run went against what its day asked. A race speaks for itself. */
export function runVerdict(
  records: RecordSet,
  log: Saved<RunLog>,
  asked: RunDetail,
): RunVerdict | null {
  if (log.race || asked.type === 'race') return null;
  if (asked.timeTrial) return log.run.mainSetPaceSec ? null : { kind: 'trialUntimed' };
  const { km } = log.run;
  if (isCutShort(km, asked)) return { kind: 'cutShort', km, askedKm: asked.km };

  const paces = pacesSetFor(records, log);
  const hasMainSet = fastStepsOf(asked).length > 0;
  const check = hasMainSet && paces && checkPace(log, asked, paces);
  if (check) return { kind: 'workout', ...check };
  const verdict =
    hasMainSet || asked.zone > 2
      ? ({ kind: 'workoutDone' } as const)
      : easyVerdict(log, asked, paces);
  return isLonger(km, asked) && verdict.kind !== 'tooFast'
    ? { kind: 'longer', km, askedKm: asked.km }
    : verdict;
}
