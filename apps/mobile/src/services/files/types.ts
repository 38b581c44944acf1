export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export type OutgoingFile = { name: string; mimeType: string } & (
  { text: string; bytes?: never } | { bytes: Uint8Array<ArrayBuffer>; text?: never }
);
