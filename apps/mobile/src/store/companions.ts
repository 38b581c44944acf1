import { followNotificationPermission } from './reminders';

export function followCompanions(): () => void {
  return followNotificationPermission();
}
