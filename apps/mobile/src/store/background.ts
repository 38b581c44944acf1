import { stopAll } from '@/domain/stopAll';

import { startBaseTraining } from './baseTraining';
import { startEntitlementChecks } from './entitlement';
import { startHealthReads } from './health';
import { startSavingDerivedRecords } from './derivedRecords';
import { holdRestTimer } from './sharedWork';

/** The work that goes on behind every screen while an athlete with a plan is signed in. */
export function startBackgroundWork(): () => void {
  return stopAll([
    startEntitlementChecks(),
    startHealthReads(),
    holdRestTimer(),
    startBaseTraining(),
    startSavingDerivedRecords(),
  ]);
}
