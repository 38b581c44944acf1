import { SAME_LOAD_KG } from '../../exercises/loads';
import { gymOf, loadToStore } from '../../lifting/gym';
import type { LoadOrigin } from '../../lifting/loadOrigins';
import { estimateOneRepMax } from '../../lifting/maxes';
import { programOf } from '../../lifting/programs';
import type { RecordSet } from '../../records/recordSet';
import type { StartingPoint } from './startingPoint';

/** The program's loads that would differ if it had started from those best sets. */
export function loadsFromBests(
  records: RecordSet,
  loads: readonly LoadOrigin[],
  bests: StartingPoint['bests'],
): (LoadOrigin & { fromKg: number })[] {
  return loads.flatMap((load) => {
    const best = Object.entries(bests).find(([lift]) => lift === load.exercise)?.[1];
    // The loads of an own routine are the athlete's, and follow from no 1RM.
    if (!best || load.program === 'own') return [];
    const start = estimateOneRepMax(best.kg, best.reps) * programOf(load.program).startShare;
    const kg = loadToStore(load.program, gymOf(records), load.exercise, start);
    return Math.abs(kg - load.kg) < SAME_LOAD_KG ? [] : { ...load, kg, fromKg: load.kg };
  });
}
