import { goBack } from '../shell/goBack';
import { goToToday } from '../shell/goToToday';

/** What both loggers take from their route. */
export type LogParams = { session?: string; log?: string; date?: string };

/** After saving today's training, goes to Today; after editing a past day, goes back. */
export function leaveLogger(isToday: boolean): void {
  if (isToday) goToToday();
  else goBack();
}
