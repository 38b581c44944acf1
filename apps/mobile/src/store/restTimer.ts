import { create } from 'zustand';

export const useRestTimer = create<{ endsAt: number | null }>(() => ({ endsAt: null }));

export function followRestTimer(): () => void {
  return () => {};
}
