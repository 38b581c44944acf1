import type { Race, RaceResult, RunDetail, RunStep, Zone } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { currentEnrollment, raceOf } from '../schedule/timeline';
import { latestResult } from './results';
import { RACE_KM, stepKm, stepsOf } from './runs';
import { racePredictionFor } from './targetTime';
import { paceAtShare, predictedSec, vdotOf } from './vdot';

/** Seconds a km. The hard zones have one pace, so both ends are the same. */
export interface PaceRange {
  fast: number;
  slow: number;
}

export interface Paces {
  vdot: number;
  source: 'result' | 'target';
  zones: Record<Zone, PaceRange>;
  /** The pace to hold in the goal race. */
  race?: number;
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

type Effort = Pick<RaceResult, 'km' | 'timeSec'>;

/** From a result, else from the race's target time, else null: run by effort. */
export function pacesFrom(result: Effort | undefined, race: Race | undefined): Paces | null {
  const target = race?.targetTimeSec && { km: RACE_KM[race.distance], timeSec: race.targetTimeSec };
  const basis = result ?? target;
  if (!basis) return null;
  const vdot = Math.max(LOWEST_VDOT, vdotOf(basis.km, basis.timeSec));
  const goalSec = race && racePredictionFor(race, result)?.goalSec;
  return {
    vdot,
    source: result ? 'result' : 'target',
    zones: zonesAt(vdot),
    race: goalSec && goalSec / RACE_KM[race.distance],
    rough: vdot < LOWEST_TABLE_VDOT,
  };
}

const rememberedPaces = memoizeOne(pacesFrom);

/** The athlete's paces; `race` defaults to the one that they are training for. */
export const pacesFor = (records: RecordSet, race?: Race): Paces | null =>
  rememberedPaces(latestResult(records), race ?? raceOf(records, currentEnrollment(records)));

const typicalZones = memoizeOne(() => zonesAt(TYPICAL_VDOT));

function stepSeconds(step: RunStep, zones: Paces['zones']): number {
  const pace = (zone: Zone): number => (zones[zone].fast + zones[zone].slow) / 2;
  if (step.kind === 'steady') return step.km * pace(step.zone);
  if (step.kind === 'repeats')
    return stepKm(step) * pace(step.zone) + (step.count - 1) * step.jogSec;
  const kmPerRound = step.runSec / zones[2].slow + step.walkSec / WALK_SEC_PER_KM;
  return (step.km / kmPerRound) * (step.runSec + step.walkSec);
}

/** About how long a run takes, jogs and walk breaks included. */
export function runMinutes(run: RunDetail, paces: Paces | null): number {
  if (run.type === 'race') {
    const seconds = paces?.race ? paces.race * run.km : predictedSec(TYPICAL_VDOT, run.km);
    return Math.round(seconds / 60);
  }
  const zones = paces?.zones ?? typicalZones();
  return Math.round(stepsOf(run).reduce((sum, step) => sum + stepSeconds(step, zones), 0) / 60);
}
