import type { ComponentType } from 'react';

import type { RegisterRepository } from '../database/repository';
import type { CalendarDate } from '../domain/calendarDate';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the picker's cached copy, never the user's file. */
  deleteCopy: () => void;
}

export interface FilePicker {
  /** Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

/** Files in the app's cache. A write that fails leaves no file. */
export interface FileStorage {
  /** Resolves to the URI of the written file. */
  writeExportFile: (fileName: string, text: string) => Promise<string>;
  /** Moves the file at `sourceUri` among the exports and resolves to its new URI. */
  moveToExportFile: (fileName: string, sourceUri: string) => Promise<string>;
  /** Deletes exports, printed files and copies of picked files. */
  clearCachedFiles: () => void;
}

export interface PdfPrinter {
  /** Resolves to the URI of a temporary PDF file. */
  printToFile: (html: string) => Promise<string>;
}

export interface SharedFile {
  uri: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
  title: string;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}

/** The picker is open while it is mounted. It calls either `onPick` or `onCancel`. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minDate: CalendarDate;
  maxDate?: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface PlatformAdapters {
  openRepository: () => Promise<RegisterRepository>;
  getNow: () => Date;
  createId: () => string;
  logError: (error: unknown) => void;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  DatePicker: ComponentType<DatePickerProps>;
}
