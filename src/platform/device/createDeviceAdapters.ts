import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteRepository } from '../../database/sqliteRepository';
import type { PlatformAdapters } from '../adapters';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileStorage } from './deviceFileStorage';
import { devicePdfPrinter } from './devicePdfPrinter';
import { deviceShareSheet } from './deviceShareSheet';

export function createDeviceAdapters(databaseFileName = 'flagdocket.db'): PlatformAdapters {
  return {
    openRepository: async () => openSqliteRepository(await openDatabaseAsync(databaseFileName)),
    getNow: () => new Date(),
    createId: randomUUID,
    logError: console.error,
    filePicker: deviceFilePicker,
    fileStorage: deviceFileStorage,
    pdfPrinter: devicePdfPrinter,
    shareSheet: deviceShareSheet,
    DatePicker: DeviceDatePicker,
  };
}
