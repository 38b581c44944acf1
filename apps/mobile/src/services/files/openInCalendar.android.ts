import type { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';

const GRANT_READ = 1;

/** Calendar apps offer to view an .ics file, and seldom to be sent one. False if none does. */
export const openInCalendar = (file: File): Promise<boolean> =>
  startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: 'text/calendar',
    flags: GRANT_READ,
  }).then(
    () => true,
    () => false,
  );
