import type { CivilDate, WeekPreferences } from '@rlt/records';

import { biggestWeekAfter, longestAfter, SPIKE_DAYS } from '../running/growth';
import { resizedRun } from '../running/ownRun';
import { totalKm } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { isRace, runSpec } from '../schedule/sessionSpec';
import { daysBetween } from '../time/civil';
import { freeRunsOf, mapRuns, pinsOf, runsOf, trainingKm, type Block } from './block';
import { DAYS_IN_WEEK } from './daySets';
import { fixedLongRun, withFixedRuns } from './fixedRuns';
import { withinOwnDays } from './ownDays';
import { withTuneUps } from './tuneUps';
import { cappedRun, halfKmBelow, withKmAtMost, withKmNear } from './weekKm';

/** In the last weeks before the race, the plan's long run holds whatever the athlete usually does. */
const TAPER_DAYS = 21;
/** With this many runs or more, the long run is at most half of its week. */
const RUNS_FOR_HALF_WEEK = 4;

/** A fixed long run is a floor: the plan's own grows past it as the race needs. */
function withLongRunOf(week: Block, km: number): Block {
  const { anchor } = week;
  if (anchor?.spec.kind !== 'run') return week;
  const { detail } = anchor.spec;
  const grown = Math.max(detail.km, Math.min(km, halfKmBelow(trainingKm(week) / 2)));
  return { ...week, anchor: { ...anchor, spec: runSpec(resizedRun(detail, grown) ?? detail) } };
}

function withLongRunWithinHalf(block: Block): Block {
  const runs = runsOf(block);
  const races = pinsOf(block).filter(({ spec }) => isRace(spec));
  if (block.length < DAYS_IN_WEEK || runs.length + races.length < RUNS_FOR_HALF_WEEK) return block;
  const restKm = totalKm([
    ...runs.filter(({ type }) => type !== 'long'),
    ...races.map(({ spec }) => spec.detail),
  ]);
  return mapRuns(block, (run) => (run.type === 'long' ? cappedRun(run, restKm) : run));
}

/** A run that is sure to be in the calendar, with its day counted from the season's start. */
interface DoneRun {
  day: number;
  km: number;
}

/** Caps each run by the longest of the month before it, and adds the block's runs to `history`. */
function withoutSpikes(block: Block, first: number, history: DoneRun[]): Block {
  const limitOn = (day: number, known = day): number =>
    longestAfter(
      Math.max(
        0,
        ...history.flatMap((run) => (run.day < known && day - run.day <= SPIKE_DAYS ? run.km : [])),
      ),
    );
  // A free run has no day yet, so it must be safe on any.
  const freeLimit = limitOn(first + block.length - 1, first);
  const limits = new Map<unknown, number>();
  for (const { day, spec } of pinsOf(block)) {
    const limit = isRace(spec) ? Infinity : limitOn(first + day);
    limits.set(spec.detail, limit);
    if (isRace(spec)) history.push({ day: first + day, km: spec.detail.km });
  }
  return mapRuns(block, (run) => cappedRun(run, limits.get(run) ?? freeLimit));
}

function remember(block: Block, first: number, history: DoneRun[]): void {
  const easy = freeRunsOf(block).filter(({ detail }) => !isKeyRun(detail));
  history.push(
    ...pinsOf(block).map(({ day, spec }) => ({ day: first + day, km: spec.detail.km })),
    ...easy.map(({ detail }) => ({ day: first, km: detail.km })),
  );
}

/**
 * Fits a season to the athlete's own week and tune-ups. A fixed run can be longer than the plan's,
 * and a race takes a long run away, so the limits on growth are then applied again.
 */
export function withOwnWeek(
  season: readonly Block[],
  preferences: WeekPreferences,
  raceDate?: CivilDate,
): Block[] {
  const { fixedRuns = [], tuneUps = [], weeklyKm = 0, longestKm = 0 } = preferences;
  const blocks = season.map((block) => withinOwnDays(block, preferences));
  const [opening] = blocks;
  if (!opening || fixedRuns.length + tuneUps.length === 0) return blocks;

  const longKm = fixedLongRun(preferences)?.km;
  const firstKm = Math.max(0, ...runsOf(opening).map(({ km }) => km));
  // The plan's first long run is safe, which says how far the athlete runs if they have not.
  const knownKm = Math.max(longestKm, Math.min(firstKm - 1.5, firstKm / 1.1) + 1e-6);
  const usualKm = preferences.longestKm === undefined ? fixedRuns.map(({ km }) => km) : [];
  const history = [{ day: -1, km: Math.max(knownKm, ...usualKm) }];
  let highestKm = Math.max(weeklyKm, trainingKm(opening));

  return blocks.map((planned) => {
    const first = daysBetween(opening.start, planned.start);
    const plannedKm = trainingKm(planned);
    let week = planned;
    if (planned.isTraining && fixedRuns.length > 0) {
      const toRace = raceDate ? daysBetween(planned.start, raceDate) : Infinity;
      if (longKm && (toRace < 0 || toRace > TAPER_DAYS)) week = withLongRunOf(week, longKm);
      week = withKmNear(withoutSpikes(withFixedRuns(week, fixedRuns), first, history), plannedKm);
    }
    const raced = withTuneUps(week, tuneUps);
    const racedKm = totalKm(
      pinsOf(raced).flatMap(({ spec }) => (spec.detail.tuneUp ? spec.detail : [])),
    );
    const mostKm = Math.min(biggestWeekAfter(highestKm), Math.max(plannedKm, highestKm));
    const block = withLongRunWithinHalf(
      withKmAtMost(withoutSpikes(raced, first, history), mostKm - racedKm),
    );
    remember(block, first, history);
    if (block.isFullWeek) highestKm = Math.max(highestKm, trainingKm(block));
    return block;
  });
}
