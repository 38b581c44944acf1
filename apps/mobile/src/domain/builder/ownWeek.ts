import type { CivilDate, WeekPreferences } from '@rlt/records';

import {
  biggestWeekAfter,
  downToHalf,
  firstWeekKm,
  longestAfter,
  longestBefore,
  SPIKE_DAYS,
} from '../running/growth';
import { resizedRun } from '../running/ownRun';
import { totalKm } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { isRace, runSpec } from '../schedule/sessionSpec';
import { daysBetween } from '../time/civil';
import { freeRunsOf, mapRuns, pinsOf, runsOf, trainingKm, type Block } from './block';
import { DAYS_IN_WEEK } from './daySets';
import { fixedLongRun, withFixedRuns } from './fixedRuns';
import { withinOwnDays } from './ownDays';
import { withTuneUps } from './tuneUpWeeks';
import { cappedRun, withFreeRunsCut, withKmAtMost, withKmNear } from './weekKm';

/** In the last weeks before the race, the plan's long run holds whatever the athlete usually does. */
const TAPER_DAYS = 21;
/** With this many runs or more, the long run is at most half of its week. */
const RUNS_FOR_HALF_WEEK = 4;

/** A fixed long run is a floor: the plan's own grows past it as the race needs. */
function withLongRunOf(week: Block, km: number): Block {
  const { anchor } = week;
  if (anchor?.spec.kind !== 'run') return week;
  const { detail } = anchor.spec;
  const grown = Math.max(detail.km, Math.min(km, downToHalf(trainingKm(week) / 2)));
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

/** A run that is sure to be in the calendar, with its day counted from the first one planned. */
interface SureRun {
  day: number;
  km: number;
}

/** `first` is the block's first day. A free run may fall on any, and a free workout may be eased. */
function sureRunsOf(block: Block, first: number): SureRun[] {
  return [
    ...pinsOf(block).map(({ day, spec }) => ({ day: first + day, km: spec.detail.km })),
    ...freeRunsOf(block).flatMap(({ detail }) =>
      isKeyRun(detail) ? [] : { day: first, km: detail.km },
    ),
  ].filter(({ day }) => day >= 0);
}

/** Caps each run by the longest of the month before it. */
function withoutSpikes(block: Block, first: number, earlier: readonly SureRun[]): Block {
  let longestKm = 0;
  const limitOn = (day: number): number =>
    longestAfter(
      earlier.reduce(
        (km, run) => (run.km > km && day - run.day <= SPIKE_DAYS ? run.km : km),
        longestKm,
      ),
    );
  const freeLimit = limitOn(first + block.length - 1);
  const limits = new Map<unknown, number>();
  for (const { day, spec } of pinsOf(block)) {
    limits.set(spec.detail, limitOn(first + day));
    if (isRace(spec)) longestKm = Math.max(longestKm, spec.detail.km);
  }
  return mapRuns(block, (run) => cappedRun(run, limits.get(run) ?? freeLimit));
}

interface SeasonDates {
  preferences: WeekPreferences;
  /** The first day that is planned. */
  since: CivilDate;
  race?: { date: CivilDate };
}

/**
 * Fits a season to the athlete's own week and tune-ups. A fixed run can be longer than the plan's,
 * and a race takes a long run away, so the limits on growth are then applied again.
 */
export function withOwnWeek(
  season: readonly Block[],
  { preferences, since, race }: SeasonDates,
): Block[] {
  const { fixedRuns = [], tuneUps = [], weeklyKm = 0, longestKm = 0 } = preferences;
  const blocks = season.map((block) => withinOwnDays(block, preferences));
  const opening = blocks.find(({ start, length }) => daysBetween(since, start) + length > 0);
  if (!opening || fixedRuns.length + tuneUps.length === 0) return blocks;

  const longKm = fixedLongRun(preferences)?.km;
  const firstKm = Math.max(0, ...runsOf(opening).map(({ km }) => km));
  // The plan's first long run is safe, which says how far the athlete runs if they have not.
  const knownKm = Math.max(longestKm, longestBefore(firstKm));
  const usualKm = preferences.longestKm === undefined ? fixedRuns.map(({ km }) => km) : [];
  let history = [{ day: -1, km: Math.max(knownKm, ...usualKm) }];
  let highestKm = Math.max(weeklyKm, trainingKm(opening));

  return blocks.map((planned) => {
    if (planned.start < opening.start) return planned;
    const first = daysBetween(since, planned.start);
    const plannedKm = trainingKm(planned);
    let week = planned;
    if (planned.isTraining && fixedRuns.length > 0) {
      const toRace = race ? daysBetween(planned.start, race.date) : Infinity;
      if (longKm && (toRace < 0 || toRace > TAPER_DAYS)) week = withLongRunOf(week, longKm);
      week = withKmNear(withoutSpikes(withFixedRuns(week, fixedRuns), first, history), plannedKm);
    }
    const raced = withTuneUps(week, tuneUps);
    const racedKm = totalKm(
      pinsOf(raced).flatMap(({ spec }) => (spec.detail.tuneUp ? spec.detail : [])),
    );
    // The plan's runs give way before a week passes the highest. The athlete's own may take it a step on.
    const trimmed = withFreeRunsCut(
      withoutSpikes(raced, first, history),
      Math.max(plannedKm, highestKm) - racedKm,
    );
    const mostKm = Math.min(
      biggestWeekAfter(highestKm),
      Math.max(plannedKm, firstWeekKm(highestKm)),
    );
    const block = withLongRunWithinHalf(withKmAtMost(trimmed, mostKm));
    history = [
      ...history.filter(({ day }) => first - day < SPIKE_DAYS),
      ...sureRunsOf(block, first),
    ];
    if (block.isFullWeek && first >= 0) highestKm = Math.max(highestKm, trainingKm(block));
    return block;
  });
}
