import {
  MAIN_LIFTS,
  type CivilDate,
  type MainLift,
  type RaceDistance,
  type SessionLog,
} from '@rlt/records';

import { estimateOneRepMax } from '../../lifting/maxes';
import type { RecordSet } from '../../records/recordSet';
import { RACE_KM } from '../../running/runs';
import { vdotOf } from '../../running/vdot';
import { logsOf } from '../../schedule/timeline';
import { daysBetween, isWithin, plusDays } from '../../time/civil';

const RECENT_DAYS = 84;
const VOLUME_WEEKS = 4;
/** An export is often a few days old. After a longer gap, the weeks without runs count. */
const EXPORT_LAG_DAYS = 7;
/** A set of more reps says little about a 1RM. */
const MOST_REPS = 10;
/** A watch measures a race a little long. */
const MEASURED_SHARE = { min: 0.99, max: 1.04 };
/** A run is taken for a race or trial only if it was this much better than the usual run. */
const HARD_EFFORT = 1.12;

export interface StartingPoint {
  /** Each main lift's best recent set. */
  bests: Partial<Record<MainLift, { kg: number; reps: number }>>;
  running?: { weeklyKm: number; longestKm: number };
  result?: { distance: RaceDistance; timeSec: number; date: CivilDate };
}

function bestsIn(logs: readonly SessionLog[]): StartingPoint['bests'] {
  const sets = logs.flatMap((log) => (log.kind === 'lift' ? log.sets : []));
  const bests: StartingPoint['bests'] = {};
  for (const { exercise, kg, reps, role } of sets) {
    const lift = MAIN_LIFTS.find((name) => name === exercise);
    if (!lift || role === 'warmup' || !kg || reps < 1 || reps > MOST_REPS) continue;
    const best = bests[lift];
    if (!best || estimateOneRepMax(kg, reps) > estimateOneRepMax(best.kg, best.reps)) {
      bests[lift] = { kg, reps };
    }
  }
  return bests;
}

interface Run {
  date: CivilDate;
  daysAgo: number;
  km: number;
  durationSec: number;
}

function volumeOf(runs: readonly Run[]): StartingPoint['running'] {
  const newest = Math.min(...runs.map(({ daysAgo }) => daysAgo));
  const end = newest <= EXPORT_LAG_DAYS ? newest : 0;
  const kms = runs.filter(({ daysAgo }) => daysAgo < end + VOLUME_WEEKS * 7).map(({ km }) => km);
  if (kms.length === 0) return undefined;
  const total = kms.reduce((sum, km) => sum + km, 0);
  const longestKm = Math.max(...kms);
  return { weeklyKm: Math.max(total / VOLUME_WEEKS, longestKm), longestKm };
}

function resultIn(runs: readonly Run[]): StartingPoint['result'] {
  const levelOf = ({ km, durationSec }: Run): number => vdotOf(km, durationSec);
  const fastestFirst = [...runs].sort((a, b) => levelOf(b) - levelOf(a));
  const usual = fastestFirst[fastestFirst.length >> 1];
  for (const run of fastestFirst) {
    if (levelOf(run) < levelOf(usual!) * HARD_EFFORT) break;
    for (const [distance, km] of Object.entries(RACE_KM) as [RaceDistance, number][]) {
      if (run.km < km * MEASURED_SHARE.min || run.km > km * MEASURED_SHARE.max) continue;
      const timeSec = Math.round(run.durationSec * Math.max(1, km / run.km));
      return { distance, timeSec, date: run.date };
    }
  }
  return undefined;
}

/** Where the last twelve weeks of logs say that a plan should start, for each sport that has imported ones. */
export function startingPointOf(records: RecordSet, today: CivilDate): StartingPoint {
  const span = { from: plusDays(today, 1 - RECENT_DAYS), to: today };
  const recent = logsOf(records).filter(({ date }) => isWithin(date, span));
  const kinds = new Set(recent.filter(({ importId }) => importId).map(({ kind }) => kind));
  const logs = recent.filter(({ kind }) => kinds.has(kind));
  const runs = logs.flatMap((log) =>
    log.kind === 'run' && log.run.km > 0 && log.run.durationSec > 0
      ? { ...log.run, date: log.date, daysAgo: daysBetween(log.date, today) }
      : [],
  );
  return { bests: bestsIn(logs), running: volumeOf(runs), result: resultIn(runs) };
}
