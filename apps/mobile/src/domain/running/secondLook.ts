import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { logsOf } from '../schedule/timeline';
import { plusDays } from '../time/civil';
import { finishSecAt, pacesFor, pacesOn } from './paces';
import type { Performance } from './results';
import { predictedSec, vdotAtPace } from './vdot';
import { median } from './weeklyDistance';

export interface Surprise {
  direction: 'faster' | 'slower';
  timeSec: number;
  expectedSec: number;
}

/** The time over the expected one, outside which it is more often a slip than a race. */
const LIKELY = { fromPaces: { min: 0.88, max: 1.2 }, fromRuns: { min: 0.75, max: 1.5 } };
const EASY_SHARE = 0.68;
const RECENT = { days: 56, leastRuns: 3 };

/** With no paces, most of the athlete's runs are taken to be easy ones. */
function expectedFromRuns(records: RecordSet, km: number, date: CivilDate): number | undefined {
  const since = plusDays(date, -RECENT.days);
  const paces = logsOf(records).flatMap((log) =>
    log.kind === 'run' && log.date >= since && log.date < date && log.run.km > 0
      ? log.run.durationSec / log.run.km
      : [],
  );
  if (paces.length < RECENT.leastRuns) return undefined;
  return predictedSec(vdotAtPace(median(paces), EASY_SHARE), km);
}

/** A result so far from the athlete's fitness that they should confirm it. */
export function surpriseOf(
  records: RecordSet,
  { km, timeSec, date }: Performance & { date: CivilDate },
): Surprise | null {
  const paces = pacesOn(records, plusDays(date, -1)) ?? pacesFor(records);
  const expectedSec = paces ? finishSecAt(km, paces) : expectedFromRuns(records, km, date);
  const { min, max } = paces ? LIKELY.fromPaces : LIKELY.fromRuns;
  if (!expectedSec || (timeSec >= expectedSec * min && timeSec <= expectedSec * max)) return null;
  return { direction: timeSec < expectedSec ? 'faster' : 'slower', timeSec, expectedSec };
}
