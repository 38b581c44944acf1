import { useClock } from '@/store/clock';
import { useRecordStore } from '@/store/records';
import { openLocalAccount } from '@/store/testing/openLocalAccount';

export async function openNewAccount(today: string) {
  useClock.setState({ today });
  await openLocalAccount();
}

export const storedReadings = () => useRecordStore.getState().records.HealthDaily;
