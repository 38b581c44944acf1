import type { CivilDate } from '@rlt/records';
import { create } from 'zustand';

import { civilDateOf, localTime, plusDays } from '@/domain/time/civil';
import { onForeground } from '@/services/lifecycle';

export const useClock = create<{ today: CivilDate }>(() => ({ today: civilDateOf(new Date()) }));

/** Tells the store's listeners only if the date has changed. */
export function turnDay(): CivilDate {
  const today = civilDateOf(new Date());
  if (today !== useClock.getState().today) useClock.setState({ today });
  return today;
}

/** Turns the day over at midnight, and on return to the foreground, where timers had stopped. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    const today = turnDay();
    clearTimeout(timer);
    timer = setTimeout(tick, localTime(plusDays(today, 1), 0).getTime() - Date.now());
  }
  tick();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
