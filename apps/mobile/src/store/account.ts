import { create } from 'zustand';

export interface AccountState {
  /** `open` once the account's records are in the journal. */
  stage: 'starting' | 'signedOut' | 'restoring' | 'open';
  userId: string | null;
  email: string | null;
}

export const useAccount = create<AccountState>(() => ({
  stage: 'starting',
  userId: null,
  email: null,
}));
