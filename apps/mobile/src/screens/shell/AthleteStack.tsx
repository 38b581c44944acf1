import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { startBackgroundWork } from '@/store/background';

export function AthleteStack(): ReactElement {
  useEffect(() => startBackgroundWork(), []);
  return <Stack screenOptions={{ headerShown: false }} />;
}
