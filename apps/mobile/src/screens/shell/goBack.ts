import { router } from 'expo-router';

import { homeRoute } from './homeRoute';

/** Leaves a pushed page; one that was opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(homeRoute());
}
