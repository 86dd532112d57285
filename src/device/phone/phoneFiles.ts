import { once } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createId } from '../../model/identifiers';
import type { Files, OutgoingFile } from '../files';

// The share sheet can close before the receiving app has read the file.
const SHARED_FILE_LIFETIME_MS = 60_000;

const exportDirectory = new Directory(Paths.cache, 'exports');
/** Where expo-document-picker copies a picked file. */
const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Deletes the copies that a terminated process or an unread pick left in the cache. */
export function deleteCachedFiles(): void {
  deleteIfExists(exportDirectory);
  deleteIfExists(pickerDirectory);
}

async function writeChunks(file: File, { textChunks }: OutgoingFile): Promise<void> {
  try {
    for await (const text of textChunks) file.write(text, { append: true });
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');
}

export const phoneFiles: Files = {
  async pickFile() {
    // Banks give files misleading extensions, so no MIME type is excluded.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: once(() => file.bytes().finally(() => deleteIfExists(file))),
    };
  },
  async shareFile(outgoingFile) {
    const file = new File(exportDirectory, createId(), outgoingFile.name);
    file.create({ intermediates: true, overwrite: true });
    await writeChunks(file, outgoingFile);
    try {
      await shareAsync(file.uri, { mimeType: outgoingFile.mimeType });
    } finally {
      setTimeout(() => deleteIfExists(file), SHARED_FILE_LIFETIME_MS);
    }
  },
  async saveFile(outgoingFile) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      const file = directory.createFile(outgoingFile.name, outgoingFile.mimeType);
      await writeChunks(file, outgoingFile);
      return 'saved';
    } catch (error) {
      if (isPickerCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
