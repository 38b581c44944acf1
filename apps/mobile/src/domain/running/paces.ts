import type { CivilDate, Race, RunDetail, RunStep, Zone } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { currentEnrollment, enrollmentOn, raceOf } from '../schedule/timeline';
import { fitnessFrom, fitnessOn, LAST_DAY, type Fitness } from './fitness';
import { predictFinish, type WeightedPerformance } from './prediction';
import type { Performance } from './results';
import { RACE_KM, stepKm, stepsOf } from './runs';
import { raceOutlook, type RaceOutlook } from './targetTime';
import { paceAtShare, predictedSec } from './vdot';
import { TYPICAL_WEEKLY_KM, typicalWeeklyKm } from './weeklyDistance';

/** Seconds a km. The hard zones have one pace, so both ends are the same. */
export interface PaceRange {
  fast: number;
  slow: number;
}

export interface Paces {
  vdot: number;
  source: Fitness['source'] | 'target';
  zones: Record<Zone, PaceRange>;
  /** The pace to hold in the goal race. */
  race?: number;
  outlook?: RaceOutlook;
  /** What any distance is predicted from. */
  evidence: readonly WeightedPerformance[];
  weeklyKm: number;
  /** Below the published tables, so effort is shown beside each pace. */
  rough: boolean;
}

const LOWEST_TABLE_VDOT = 30;
/** About a walk; below it the equations give paces that mean nothing. */
const LOWEST_VDOT = 12;
/** Stands in for an unknown fitness, only to estimate how long a run takes. */
const TYPICAL_VDOT = 35;
const WALK_SEC_PER_KM = 660;

export function zonesAt(vdot: number): Paces['zones'] {
  const at = (share: number): number => paceAtShare(vdot, share);
  const exactly = (pace: number): PaceRange => ({ fast: pace, slow: pace });
  return {
    1: { fast: at(0.63), slow: at(0.57) },
    2: { fast: at(0.73), slow: at(0.63) },
    3: exactly(predictedSec(vdot, RACE_KM.M) / RACE_KM.M),
    4: exactly(at(0.88)),
    5: exactly(at(0.975)),
  };
}

type Goal = Pick<Race, 'distance' | 'targetTimeSec'>;

/** The predicted finish at any distance. */
export const finishSecAt = (km: number, basis: Pick<Paces, 'evidence' | 'weeklyKm'>): number =>
  predictFinish(km, basis.evidence, basis.weeklyKm).timeSec;

/** From what the athlete has run, else from the race's target time, else null: run by effort. */
export function pacesAt(
  known: Fitness | null,
  race: Goal | undefined,
  weeklyKm: number,
): Paces | null {
  const target = race?.targetTimeSec && { km: RACE_KM[race.distance], timeSec: race.targetTimeSec };
  const fitness = known ?? (target && fitnessFrom(target));
  if (!fitness) return null;

  const vdot = Math.max(LOWEST_VDOT, fitness.vdot);
  const basis = { evidence: fitness.evidence, weeklyKm };
  const outlook = (race && raceOutlook(race, known?.evidence ?? [], weeklyKm)) ?? undefined;
  const racePace = race && outlook && outlook.goalSec / RACE_KM[race.distance];
  const zones = zonesAt(vdot);
  const predicted = finishSecAt(RACE_KM.M, basis) / RACE_KM.M;
  // On few km a week a marathon would be run at easy pace, which makes no workout for a shorter race.
  const marathon =
    race?.distance !== 'M'
      ? Math.min(predicted, zones[2].fast)
      : outlook?.verdict === 'withinReach'
        ? racePace!
        : predicted;
  return {
    ...basis,
    vdot,
    source: known?.source ?? 'target',
    zones: { ...zones, 3: { fast: marathon, slow: marathon } },
    race: racePace,
    outlook,
    rough: vdot < LOWEST_TABLE_VDOT,
  };
}

/** For a result that is not saved yet. */
export const pacesFrom = (
  result: Performance | undefined,
  race: Goal | undefined,
  weeklyKm = TYPICAL_WEEKLY_KM,
): Paces | null => pacesAt(result ? fitnessFrom(result) : null, race, weeklyKm);

const pacesCache = new WeakMap<RecordSet, Map<string, Paces | null>>();

/** The athlete's paces as of `date`, or with all that is known. `race` defaults to their goal. */
export function pacesFor(
  records: RecordSet,
  race: Race | undefined = raceOf(records, currentEnrollment(records)),
  date: CivilDate = LAST_DAY,
): Paces | null {
  return cachedPaces(records, race, date);
}

/** The paces that held on a day, or that will. */
export const pacesOn = (records: RecordSet, date: CivilDate): Paces | null =>
  cachedPaces(records, raceOf(records, enrollmentOn(records.Enrollment, date)), date);

function cachedPaces(records: RecordSet, race: Race | undefined, date: CivilDate): Paces | null {
  const known = pacesCache.get(records) ?? new Map<string, Paces | null>();
  pacesCache.set(records, known);
  const key = [date, race?.date, race?.distance, race?.targetTimeSec].join();
  if (!known.has(key)) {
    known.set(key, pacesAt(fitnessOn(records, date), race, typicalWeeklyKm(records, date, race)));
  }
  return known.get(key)!;
}

/** The pace for a planned race. A tune-up has no target, so it is paced for its prediction. */
export const racePaceOf = (run: RunDetail, paces: Paces | null): number | undefined =>
  paces && run.tuneUp ? finishSecAt(run.km, paces) / run.km : paces?.race;

/** What a step asks for. Run-walk, strides and hills go by feel. */
export function stepPace(step: RunStep, paces: Pick<Paces, 'zones' | 'race'>): PaceRange | null {
  if (step.kind === 'runWalk' || (step.kind === 'repeats' && step.drill)) return null;
  return step.racePace && paces.race
    ? { fast: paces.race, slow: paces.race }
    : paces.zones[step.zone];
}

const typicalZones = memoizeOne(() => zonesAt(TYPICAL_VDOT));

export function stepSeconds(step: RunStep, paces: Pick<Paces, 'zones' | 'race'>): number {
  if (step.kind === 'runWalk') {
    const kmPerRound = step.runSec / paces.zones[2].slow + step.walkSec / WALK_SEC_PER_KM;
    return (step.km / kmPerRound) * (step.runSec + step.walkSec);
  }
  const { fast, slow } = stepPace(step, paces) ?? paces.zones[step.zone];
  const jogs = step.kind === 'repeats' ? (step.count - 1) * step.jogSec : 0;
  return (stepKm(step) * (fast + slow)) / 2 + jogs;
}

/** About how long a run takes, jogs and walk breaks included. */
export function runMinutes(run: RunDetail, paces: Paces | null): number {
  if (run.type === 'race') {
    const pace = racePaceOf(run, paces);
    return Math.round((pace ? pace * run.km : predictedSec(TYPICAL_VDOT, run.km)) / 60);
  }
  const known = paces ?? { zones: typicalZones() };
  return Math.round(stepsOf(run).reduce((sum, step) => sum + stepSeconds(step, known), 0) / 60);
}
