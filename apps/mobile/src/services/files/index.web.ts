import type { OutgoingFile, PickedFile } from './types';

const picked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

export function pickFiles(): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise((resolve) => {
    input.oncancel = input.onchange = () => resolve(Array.from(input.files ?? [], picked));
    input.click();
  });
}

export async function shareFile({ name, mimeType, text, bytes }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes ?? text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
