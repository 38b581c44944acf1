import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/store/account';
import { useJournalStore } from '@/store/journal';

/** Opens the one part of the app that the account is ready for. */
export function RootStack(): ReactElement | null {
  const stage = useAccount((state) => state.stage);
  const enrolled = useJournalStore((state) => state.journal.Enrollment.length > 0);
  if (stage === 'starting') return null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={stage === 'open' && enrolled}>
        <Stack.Screen name="(athlete)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'open' && !enrolled}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'open'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
