import { useClock } from '@/store/clock';
import { useJournalStore } from '@/store/journal';
import { openLocalAccount } from '@/store/testing/openLocalAccount';

export async function openNewAccount(today: string) {
  useClock.setState({ today });
  await openLocalAccount();
}

export const storedReadings = () => useJournalStore.getState().journal.HealthDaily;
