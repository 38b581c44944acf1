import { router } from 'expo-router';

/** Leaves a pushed page; one that was opened by a link has nothing behind it but Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
