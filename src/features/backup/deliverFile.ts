import type { Files, OutgoingFile } from '../../device/files';

export type FileDestination = 'directory' | 'shareSheet';

/** The share sheet does not report whether the user sent the file. */
export type DeliveryResult = 'saved' | 'shared' | 'cancelled';

export async function deliverFile(
  files: Files,
  file: OutgoingFile,
  destination: FileDestination,
): Promise<DeliveryResult> {
  if (destination === 'directory') return files.saveFile(file);
  await files.shareFile(file);
  return 'shared';
}
