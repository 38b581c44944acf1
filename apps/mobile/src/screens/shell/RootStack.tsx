import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/store/account';

import { useHomeRoute } from './homeRoute';

export function RootStack(): ReactElement | null {
  const starting = useAccount((state) => state.stage === 'starting');
  const home = useHomeRoute();
  if (starting) return null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={home === '/'}>
        <Stack.Screen name="(athlete)" />
      </Stack.Protected>
      <Stack.Protected guard={home === '/onboarding'}>
        <Stack.Screen name="onboarding" />
        <Stack.Screen name="bring-history" />
      </Stack.Protected>
      <Stack.Protected guard={home === '/welcome'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
