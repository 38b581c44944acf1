import type { OutgoingFile, PickedFile } from './types';

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, size: file.size, bytes });
    };
    input.click();
  });
}

export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
