import { randomUUID } from 'node:crypto';

import { enterAccount } from '@/store/account';
import { useClock } from '@/store/clock';
import { useJournalStore } from '@/store/journal';

jest.mock('@/config/server', () => ({ SERVER_URL: 'https://server.test' }));
jest.mock('expo-secure-store', () => {
  let kept: string | null = null;
  return {
    getItemAsync: async () => kept,
    setItemAsync: async (_: string, value: string) => void (kept = value),
    deleteItemAsync: async () => void (kept = null),
  };
});

/** A new account on the phone's real storage. Its server answers the sign-up and nothing after. */
export async function openNewAccount(today: string) {
  const userId = randomUUID();
  const tokens = JSON.stringify({ userId, accessToken: 'access', refreshToken: 'refresh' });
  globalThis.fetch = (async (url: string) => {
    if (!url.endsWith('/auth/signup')) throw new TypeError('Network request failed');
    return { ok: true, status: 201, text: async () => tokens, json: async () => JSON.parse(tokens) };
  }) as typeof fetch;
  useClock.setState({ today });
  const credentials = { email: `${userId}@example.com`, password: 'long run' };
  expect(await enterAccount('signup', credentials)).toBeUndefined();
}

export const storedReadings = () => useJournalStore.getState().journal.HealthDaily;
