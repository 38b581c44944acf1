import type { File } from 'expo-file-system';

/** iOS gives no way to hand a file to its Calendar, so there the share sheet is all. */
export const openInCalendar: (file: File) => Promise<boolean> = async () => false;
