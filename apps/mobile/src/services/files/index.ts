import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { openInCalendar } from './openInCalendar';
import type { OutgoingFile, PickedFile } from './types';

/** Null when the athlete cancels. Any type is offered, because providers mislabel CSV files. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.bytes() };
}

export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  if (mimeType === 'text/calendar' && (await openInCalendar(file))) return;
  await shareAsync(file.uri, { mimeType });
}
