import type { Files, OutgoingFile, PickedFile } from '../../src/device/files';
import type { ExportedFile, SystemUi } from './systemUi';

export function createFakeFiles(systemUi: SystemUi) {
  const queuedFiles: PickedFile[] = [];
  let lastExportedFile: ExportedFile | null = null;
  let isNextSaveCancelled = false;

  async function exportFile({ name, mimeType, textChunks }: OutgoingFile): Promise<void> {
    let text = '';
    for await (const chunk of textChunks) text += chunk;
    lastExportedFile = { name, mimeType, text };
    systemUi.exportFile?.(lastExportedFile);
  }

  const files: Files = {
    pickFile: async () => queuedFiles.shift() ?? (await systemUi.showFilePicker?.()) ?? null,
    shareFile: exportFile,
    async saveFile(file) {
      if (isNextSaveCancelled) {
        isNextSaveCancelled = false;
        return 'cancelled';
      }
      await exportFile(file);
      return 'saved';
    },
  };

  const controls = {
    /** Answers the next file picker. */
    queuePickedFile(name: string, content: string | Uint8Array) {
      const bytes =
        typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
      queuedFiles.push({ name, byteCount: bytes.length, readBytes: async () => bytes });
    },
    cancelNextFileSave() {
      isNextSaveCancelled = true;
    },
    /** The last file that the app shared or saved. */
    getLastExportedFile: () => lastExportedFile,
  };
  return { files, controls };
}
