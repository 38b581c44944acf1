import { create } from 'zustand';

import { EMPTY_JOURNAL, type Journal } from '@/domain/journal/journal';

export const useJournalStore = create<{ journal: Journal }>(() => ({ journal: EMPTY_JOURNAL }));
