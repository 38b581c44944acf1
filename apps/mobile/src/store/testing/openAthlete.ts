import { RECORD_TYPES } from '@rlt/records';

import type { DayContext } from '@/domain/day/types';
import { putRecord } from '@/domain/records/recordSet';
import { localTime } from '@/domain/time/civil';

import { useClock } from '../clock';
import { openLocalAccount } from './openLocalAccount';

/** Puts an athlete's records on the real store, on a faked clock at noon of their day. */
export async function openAthlete({ records, today }: DayContext): Promise<void> {
  jest.useFakeTimers({ now: localTime(today), doNotFake: ['nextTick', 'setImmediate'] });
  useClock.setState({ today });
  await openLocalAccount(
    RECORD_TYPES.flatMap((type) => records[type].map((one) => putRecord(type, one))),
  );
}
