import type { CivilDate } from '@rlt/records';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useSyncExternalStore } from 'react';

import { dayOf } from '@/domain/day/day';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import { dayContext, onDayChange } from '@/store/day';

/**
 * A screen that is covered, or on another tab, hears of no change until it is shown again. So a
 * set that the Lift Logger saves costs Today and the Calendar nothing.
 */
export function useDayContext(): DayContext {
  const screen = use(NavigationContext);
  function subscribe(refresh: () => void): () => void {
    const stopFocus = screen?.addListener('focus', refresh);
    const stopChanges = onDayChange(() => {
      if (screen?.isFocused() ?? true) refresh();
    });
    return () => {
      stopFocus?.();
      stopChanges();
    };
  }
  return useSyncExternalStore(subscribe, dayContext);
}

export const useDay = (date: CivilDate): TrainingDay => dayOf(useDayContext(), date);
