export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}
