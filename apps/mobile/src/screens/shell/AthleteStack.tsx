import { Stack } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';

import { startBackgroundWork } from '@/store/background';
import { followLiftCheckpoint, useLiftCheckpoint } from '@/store/liftCheckpoint';

export function AthleteStack(): ReactElement | null {
  // Until older lifting progress is in, every load would be wrong, on screen and on the watch.
  const ready = useLiftCheckpoint((state) => state.ready);
  useLayoutEffect(() => followLiftCheckpoint(), []);
  useEffect(() => (ready ? startBackgroundWork() : undefined), [ready]);
  return ready ? <Stack screenOptions={{ headerShown: false }} /> : null;
}
