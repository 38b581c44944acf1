import { create } from 'zustand';

import type { LiftCheckpoint } from '@/domain/lifting/checkpoint';

export const useLiftCheckpoint = create<{ checkpoint?: LiftCheckpoint }>(() => ({}));

export function followLiftCheckpoint(): () => void {
  return () => {};
}
