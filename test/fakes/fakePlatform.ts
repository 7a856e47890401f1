import { randomUUID } from 'node:crypto';

import { REFERENCE_DATE } from '../../dev/sample-data/recordBuilders';
import type { RegisterRepository } from '../../src/database/repository';
import { toLocalNoon } from '../../src/domain/calendarDate';
import type { PickedFile, PlatformAdapters, SharedFile } from '../../src/platform/adapters';
import { FakeDatePicker } from './FakeDatePicker';

/** Returns adapters, and the `device` state behind them for a test to set and inspect. */
export function createFakePlatform(repository: RegisterRepository) {
  const device = {
    now: toLocalNoon(REFERENCE_DATE),
    /** The cache, by URI. A printed PDF holds its HTML. */
    cachedFiles: new Map<string, string | Uint8Array>(),
    sharedFiles: [] as SharedFile[],
    loggedErrors: [] as unknown[],
    /** What the next `pickFile` resolves to. With none, the user cancels. */
    nextPickedFile: null as { name: string; content: string | Uint8Array } | null,
  };

  async function storeFile(uri: string, content: string | Uint8Array) {
    device.cachedFiles.set(uri, content);
    return uri;
  }

  async function pickFile(): Promise<PickedFile | null> {
    if (!device.nextPickedFile) return null;
    const { name, content } = device.nextPickedFile;
    const bytes = Uint8Array.from(Buffer.from(content));
    const uri = await storeFile(`cache/picked/${name}`, bytes);
    return {
      name,
      byteCount: bytes.length,
      readBytes: async () => bytes,
      deleteCopy: () => device.cachedFiles.delete(uri),
    };
  }

  const platform: PlatformAdapters = {
    openRepository: async () => repository,
    getNow: () => device.now,
    createId: randomUUID,
    logError: (error) => device.loggedErrors.push(error),
    filePicker: { pickFile },
    fileStorage: {
      writeExportFile: (fileName, text) => storeFile(`cache/exports/${fileName}`, text),
      moveToExportFile: (fileName, sourceUri) => {
        const content = device.cachedFiles.get(sourceUri)!;
        device.cachedFiles.delete(sourceUri);
        return storeFile(`cache/exports/${fileName}`, content);
      },
      clearCachedFiles: () => device.cachedFiles.clear(),
    },
    pdfPrinter: { printToFile: (html) => storeFile(`cache/print/${randomUUID()}.pdf`, html) },
    shareSheet: { shareFile: async (file) => void device.sharedFiles.push(file) },
    DatePicker: FakeDatePicker,
  };
  return { platform, device };
}
