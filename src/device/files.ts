export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written in order as UTF-8, so that a large export is never whole in memory. */
  textChunks: AsyncIterable<string>;
}

export interface Files {
  /** Resolves to null when the user cancels. Leaves no copy of the file in the app's cache. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. Leaves no copy of the file in the app's cache. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Writes the file to a directory that the user picks. */
  saveFile: (file: OutgoingFile) => Promise<'saved' | 'cancelled'>;
}
