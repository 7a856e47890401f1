import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../adapters';

const EXPORT_DIRECTORY_NAME = 'exports';

/** expo-document-picker and expo-print write to the last two. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

async function createExportFile(
  fileName: string,
  writeContent: (file: File) => Promise<void> | void,
): Promise<string> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  try {
    await writeContent(file);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  return file.uri;
}

export const deviceFileStorage: FileStorage = {
  writeExportFile: (fileName, text) => createExportFile(fileName, (file) => file.write(text)),
  moveToExportFile: (fileName, sourceUri) =>
    createExportFile(fileName, (file) => new File(sourceUri).move(file)),
  clearCachedFiles() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
