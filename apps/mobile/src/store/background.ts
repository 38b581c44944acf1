import { stopAll } from '@/domain/stopAll';

import { followEntitlement } from './entitlement';
import { followHealthStore } from './health';
import { mirrorDerivedRecords } from './mirror';
import { followRestTimer } from './restTimer';

/** The work that goes on behind every screen while an athlete with a plan is signed in. */
export function startBackgroundWork(): () => void {
  return stopAll([
    followEntitlement(),
    followHealthStore(),
    followRestTimer(),
    mirrorDerivedRecords(),
  ]);
}
