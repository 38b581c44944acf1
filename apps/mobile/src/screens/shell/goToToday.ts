import { router } from 'expo-router';

let shownTab: string | undefined;

export function noteShownTab(route?: string): void {
  shownTab = route;
}

/** Closes every pushed page. Naming a route has each navigator draw twice, so that is kept for another tab. */
export function goToToday(): void {
  if (shownTab === 'index' && router.canDismiss()) router.dismissAll();
  else router.dismissTo('/');
}
