import type { RunDetail } from '@rlt/records';

import { downToHalf } from '../running/growth';
import { resizedRun } from '../running/ownRun';
import { MOST_RECOVERY_KM, shortenRun, totalKm } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { isHardRun } from '../schedule/sessionSpec';
import { mapRuns, runsOf, trainingKm, type Block } from './block';

export const SHORTEST_KM = 3;
/** An easy run grows by half at most, and stays clearly under the long run. */
const MOST_GROWTH = 1.5;
const SHARE_OF_LONG_RUN = 0.75;

/** A run of at most `km`. A fixed run stays one, whatever is left of its workout. */
export const cappedRun = (run: RunDetail, km: number): RunDetail =>
  km >= run.km ? run : { ...shortenRun(run, downToHalf(km)), ...(run.fixed && { fixed: true }) };

type Which = (run: RunDetail) => boolean;

const isFreeEasy: Which = (run) => !run.fixed && !isKeyRun(run);
const isFreeWorkout: Which = (run) => !run.fixed && isHardRun(run);

/** Scales some of a block's runs, as far as they can go towards a week of `km`. */
function scaled(block: Block, km: number, which: Which): Block {
  const runs = runsOf(block);
  const share = 1 + (km - trainingKm(block)) / totalKm(runs.filter(which));
  const mostKm = SHARE_OF_LONG_RUN * Math.max(...runs.map((run) => run.km));
  return mapRuns(block, (run) => {
    if (!which(run)) return run;
    if (share <= 1) return cappedRun(run, Math.max(SHORTEST_KM, run.km * share));
    const ownMostKm = run.type === 'recovery' ? MOST_RECOVERY_KM : Infinity;
    const grown = downToHalf(Math.min(mostKm, ownMostKm, run.km * Math.min(share, MOST_GROWTH)));
    return (grown > run.km && resizedRun(run, grown)) || run;
  });
}

/** Each kind of run in turn gives way, until the block holds `km` or less. */
const shrunk = (block: Block, km: number, kinds: readonly Which[]): Block =>
  kinds.reduce((week, which) => (trainingKm(week) > km ? scaled(week, km, which) : week), block);

/** The block with its easy runs making up the difference to `km`. A little over is left alone. */
export function withKmNear(block: Block, km: number): Block {
  const floorKm = trainingKm(block) - totalKm(runsOf(block).filter(isFreeEasy)) / 2;
  return scaled(block, Math.max(km, floorKm), isFreeEasy);
}

/** The block cut towards `km`: its easy runs first, and then its workouts. */
export const withFreeRunsCut = (block: Block, km: number): Block =>
  shrunk(block, km, [isFreeEasy, isFreeWorkout]);

const canGive: Which = (run) => run.km > SHORTEST_KM;

/** The block cut to `km`. Every run gives way twice, since some reach their least the first time. */
export const withKmAtMost = (block: Block, km: number): Block =>
  shrunk(withFreeRunsCut(block, km), km, [canGive, canGive]);
