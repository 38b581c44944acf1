import type { CivilDate, PlannedSession } from '@rlt/records';

import { holdsHeavyLegs, withSwaps } from '../exercises/standIn';
import { prescribeLifts, type LiftPrescription } from '../lifting/prescribe';
import type { RecordSet, Saved } from '../records/recordSet';
import { logsOf } from './timeline';

/**
 * Makes the function that says whether a session holds heavy leg work on its date. A swap for the
 * day can take that out or bring it in, and stays behind when the lift moves.
 */
export function legWorkIn(
  records: RecordSet,
  today: CivilDate,
): (session: Saved<PlannedSession>) => boolean {
  const swapped = records.SessionChoice.filter(({ swaps }) => swaps);
  const begun = new Map(
    logsOf(records).flatMap((log) =>
      log.kind === 'lift' ? [[log.plannedSessionId, log.prescribed] as const] : [],
    ),
  );
  let lifts: Map<string, LiftPrescription> | undefined;

  return ({ id, date, lowerBody }) => {
    const sets = begun.get(id);
    if (sets) return holdsHeavyLegs(records, sets);
    const { swaps } = swapped.find((one) => one.plannedSessionId === id && one.date === date) ?? {};
    const usual = swaps && (lifts ??= prescribeLifts(records, today)).get(id);
    return usual ? holdsHeavyLegs(records, withSwaps(records, usual, swaps).sets) : lowerBody;
  };
}
