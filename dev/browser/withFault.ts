import { NewerSchemaVersionError } from '../../src/database/repository';
import type { PlatformAdapters } from '../../src/platform/adapters';

const rejectWithFullDisk = (): Promise<never> =>
  Promise.reject(new Error('database or disk is full'));
const neverSettle = (): Promise<never> => new Promise(() => undefined);

function replaceWrites(platform: PlatformAdapters, write: () => Promise<never>): PlatformAdapters {
  return {
    ...platform,
    openRepository: async () => ({
      ...(await platform.openRepository()),
      writeChange: write,
      replaceRecords: write,
      deleteAllData: write,
    }),
    fileStorage: { ...platform.fileStorage, writeExportFile: write, moveToExportFile: write },
  };
}

/** Makes one kind of operation fail or hang, so that its state can be looked at. */
export function withFault(platform: PlatformAdapters, faultName: string): PlatformAdapters {
  switch (faultName) {
    case 'open-fails':
      return { ...platform, openRepository: rejectWithFullDisk };
    case 'open-hangs':
      return { ...platform, openRepository: neverSettle };
    case 'newer-database':
      return {
        ...platform,
        openRepository: () => Promise.reject(new NewerSchemaVersionError(2, 1)),
      };
    case 'write-fails':
      return replaceWrites(platform, rejectWithFullDisk);
    case 'write-hangs':
      return replaceWrites(platform, neverSettle);
    default:
      throw new Error(`Unknown fault "${faultName}"`);
  }
}
