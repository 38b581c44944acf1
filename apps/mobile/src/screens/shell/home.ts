import { useSyncExternalStore } from 'react';

import { stopAll } from '@/domain/stopAll';
import { useAccount } from '@/store/account';
import { useJournalStore } from '@/store/journal';

type Home = '/welcome' | '/onboarding' | '/';

/** The one part of the app that the account is ready for; the router refuses the other two. */
export function home(): Home {
  if (useAccount.getState().stage !== 'open') return '/welcome';
  return useJournalStore.getState().journal.Enrollment.length > 0 ? '/' : '/onboarding';
}

function subscribe(listener: () => void): () => void {
  return stopAll([useAccount.subscribe(listener), useJournalStore.subscribe(listener)]);
}

export const useHome = (): Home => useSyncExternalStore(subscribe, home);
