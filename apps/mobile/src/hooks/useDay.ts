import type { CivilDate } from '@rlt/records';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useState, useSyncExternalStore, type ContextType } from 'react';

import { trainingDayOn } from '@/domain/day/day';
import type { DayContext, TrainingDay } from '@/domain/day/types';
import { stopAll } from '@/domain/stopAll';
import { dayContext, onDayChange } from '@/store/day';

interface ContextSource {
  subscribe: (refresh: () => void) => () => void;
  read: () => DayContext;
}

function contextSourceFor(screen: ContextType<typeof NavigationContext>): ContextSource {
  let seen = dayContext();
  return {
    subscribe(refresh) {
      return stopAll([screen?.addListener('focus', refresh), onDayChange(refresh)]);
    },
    read() {
      if (screen?.isFocused() ?? true) seen = dayContext();
      return seen;
    },
  };
}

/**
 * A screen that is covered, or on another tab, sees no change until it is shown again. So a set
 * that the Lift Logger saves costs Today and the Calendar nothing.
 */
export function useDayContext(): DayContext {
  const screen = use(NavigationContext);
  const [{ subscribe, read }] = useState(() => contextSourceFor(screen));
  return useSyncExternalStore(subscribe, read);
}

export const useDay = (date: CivilDate): TrainingDay => trainingDayOn(useDayContext(), date);
