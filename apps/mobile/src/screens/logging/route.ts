import { router } from 'expo-router';

import { goBack } from '../shell/goBack';

/** What both loggers take from their route. */
export type LogParams = { session?: string; log?: string; date?: string };

/** Saving today's training leads to Today; mending the past leads back to where it began. */
export function leaveLogger(isToday: boolean): void {
  if (isToday) router.dismissTo('/');
  else goBack();
}
