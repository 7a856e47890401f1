import type { RegisterRepository } from '../../src/database/repository';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  browserFilePicker,
  browserFileStorage,
  browserPdfPrinter,
  browserShareSheet,
} from './browserFiles';
import { withFault } from './withFault';

/** The browser lets one tab at a time open the database. */
async function openInSingleTab(platform: PlatformAdapters): Promise<RegisterRepository> {
  try {
    return await platform.openRepository();
  } catch (error) {
    if (String(error).includes('NoModificationAllowedError')) {
      window.alert('FlagDocket is open in another tab. Close that tab, then reload this one.');
    }
    throw error;
  }
}

/** Keeps real SQLite and replaces the adapters that need a phone. */
export function withBrowserStandIns(
  deviceAdapters: PlatformAdapters,
  faultName: string | null,
): PlatformAdapters {
  const platform: PlatformAdapters = {
    ...deviceAdapters,
    openRepository: () => openInSingleTab(deviceAdapters),
    filePicker: browserFilePicker,
    fileStorage: browserFileStorage,
    pdfPrinter: browserPdfPrinter,
    shareSheet: browserShareSheet,
    DatePicker: BrowserDatePicker,
  };
  return faultName ? withFault(platform, faultName) : platform;
}
