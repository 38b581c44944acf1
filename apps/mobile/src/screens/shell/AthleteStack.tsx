import { Stack } from 'expo-router';
import { useDeferredValue, useEffect, useLayoutEffect, type ReactElement } from 'react';

import { startBackgroundWork } from '@/store/background';
import { useLiftCheckpoint } from '@/store/liftCheckpoint';
import { holdCompanions, holdLiftCheckpoint } from '@/store/sharedWork';

import { GestureWarmUp } from '../calendar/GestureWarmUp';

export function AthleteStack(): ReactElement | null {
  // Until older lifting progress is in, every load would be wrong, on screen and on the watch.
  const ready = useLiftCheckpoint((state) => state.ready);
  useLayoutEffect(() => holdLiftCheckpoint(), []);
  useEffect(() => (ready ? startBackgroundWork() : undefined), [ready]);
  // Nothing on screen waits for the watch, the widgets or the reminders.
  const painted = useDeferredValue(ready, false);
  useEffect(() => (painted ? holdCompanions() : undefined), [painted]);
  if (!ready) return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <GestureWarmUp />
    </>
  );
}
