import type { LiftProgramId, LiftTaper } from '@rlt/records';

import { hasCycle } from './programs';
import { warmUp, work, type SetRow } from './programs/program';
import type { Entry } from './workouts';

export const RACE_WEEK_PERCENT = 60;
/** Of the training max. */
const MOST_LEG_PERCENT = 80;
const SHARE_OF_SETS = 0.6;

/** The last 14 days before the race. */
export const isRaceNear = (taper?: LiftTaper): boolean => !!taper && taper !== 'noLegMax';

/** A cycle's sessions count until race week. A working load stops rising a week sooner. */
export const taperPausesProgress = (program: LiftProgramId, taper?: LiftTaper): boolean =>
  hasCycle(program) ? taper === 'raceWeek' : isRaceNear(taper);

/** An exercise's sets in a week of its cycle, counted from 0, with the taper applied. */
export function rowsOf(
  program: LiftProgramId,
  { weeks, lowerBody }: Entry,
  week: number,
  taper?: LiftTaper,
): SetRow[] {
  const rows = weeks[week] ?? weeks[0] ?? [];
  if (taper === 'raceWeek') return [warmUp(40, 5), work(RACE_WEEK_PERCENT, 5, 2)];
  const isNear = isRaceNear(taper);
  if (!isNear && !(taper && lowerBody)) return rows;
  const most = isNear && lowerBody && hasCycle(program) ? MOST_LEG_PERCENT : Infinity;
  return rows.map(({ allOut: _allOut, ...row }) => ({
    ...row,
    sets: isNear ? Math.ceil(row.sets * SHARE_OF_SETS) : row.sets,
    pctTM: row.role === 'accessory' ? row.pctTM : Math.min(row.pctTM, most),
  }));
}
