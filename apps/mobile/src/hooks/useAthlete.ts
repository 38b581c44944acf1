import type { CivilDate, User } from '@rlt/records';
import { useShallow } from 'zustand/react/shallow';

import type { Journal, Saved } from '@/domain/journal/journal';
import { unitsOf, type Units } from '@/domain/units/units';
import { useClock } from '@/store/clock';
import { useJournalStore } from '@/store/journal';

export const useToday = (): CivilDate => useClock((state) => state.today);

export const useJournal = (): Journal => useJournalStore((state) => state.journal);

export const useProfile = (): Saved<User> | undefined =>
  useJournalStore((state) => state.journal.User[0]);

export const useUnits = (): Units =>
  useJournalStore(useShallow((state) => unitsOf(state.journal.User[0])));
