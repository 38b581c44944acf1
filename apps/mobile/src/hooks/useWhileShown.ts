import { NavigationContext } from 'expo-router/react-navigation';
import { use, useState, useSyncExternalStore, type ContextType } from 'react';

import { stopAll } from '@/domain/stopAll';

type Subscribe = (refresh: () => void) => () => void;

function sourceFor<Value>(
  screen: ContextType<typeof NavigationContext>,
  subscribe: Subscribe,
  read: () => Value,
): [Subscribe, () => Value] {
  let seen = read();
  return [
    (refresh) => stopAll([screen?.addListener('focus', refresh), subscribe(refresh)]),
    () => ((screen?.isFocused() ?? true) ? (seen = read()) : seen),
  ];
}

/**
 * Follows a value that changes with every save. A screen that is covered, or on another tab, sees no
 * change until it is shown again, so a set costs it nothing. Only the first arguments are used.
 */
export function useWhileShown<Value>(subscribe: Subscribe, read: () => Value): Value {
  const screen = use(NavigationContext);
  const [[subscribeShown, readShown]] = useState(() => sourceFor(screen, subscribe, read));
  return useSyncExternalStore(subscribeShown, readShown);
}
