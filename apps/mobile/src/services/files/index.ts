import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { openInCalendar } from './openInCalendar';
import type { OutgoingFile, PickedFile } from './types';

/** Empty when the athlete cancels. Any type is offered, because providers mislabel CSV files. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, size: file.size, bytes: () => file.bytes() };
  });
}

export async function shareFile({ name, mimeType, text, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes ?? text);
  if (mimeType === 'text/calendar' && (await openInCalendar(file))) return;
  await shareAsync(file.uri, { mimeType });
}
