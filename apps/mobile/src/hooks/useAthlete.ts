import type { CivilDate, User } from '@rlt/records';
import { useShallow } from 'zustand/react/shallow';

import type { RecordSet, Saved } from '@/domain/records/recordSet';
import { unitsOf, type Units } from '@/domain/units/units';
import { useClock } from '@/store/clock';
import { useRecordStore } from '@/store/records';

export const useToday = (): CivilDate => useClock((state) => state.today);

export const useRecords = (): RecordSet => useRecordStore((state) => state.records);

export const useProfile = (): Saved<User> | undefined =>
  useRecordStore((state) => state.records.User[0]);

export const useUnits = (): Units =>
  useRecordStore(useShallow((state) => unitsOf(state.records.User[0])));
