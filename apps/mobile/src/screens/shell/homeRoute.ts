import { useSyncExternalStore } from 'react';

import { stopAll } from '@/domain/stopAll';
import { useAccount } from '@/store/account';
import { useRecordStore } from '@/store/records';

type HomeRoute = '/welcome' | '/onboarding' | '/';

/** The one part of the app that the account is ready for; the router refuses the other two. */
export function homeRoute(): HomeRoute {
  if (useAccount.getState().stage !== 'open') return '/welcome';
  return useRecordStore.getState().records.Enrollment.length > 0 ? '/' : '/onboarding';
}

function subscribe(listener: () => void): () => void {
  return stopAll([useAccount.subscribe(listener), useRecordStore.subscribe(listener)]);
}

export const useHomeRoute = (): HomeRoute => useSyncExternalStore(subscribe, homeRoute);
