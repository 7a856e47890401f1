import type { CalendarDate } from '../domain/calendarDate';
import { MAX_PACKET_BYTE_COUNT, MAX_PDF_FLAG_COUNT } from '../domain/packet';
import type { PacketFormat, PacketScope } from '../domain/packet';
import { formatByteCount, formatCount, formatNumber } from '../utils/format';
import { COMMON_TEXT } from './commonText';

const FILE_NAME_SCOPES: Record<PacketScope['kind'], string> = {
  all: 'all-flags',
  filter: 'filtered-flags',
  selection: 'selected-flags',
};

export const PACKET_FORMAT_TEXT: Record<PacketFormat, { title: string; description: string }> = {
  pdf: { title: 'PDF', description: 'A document to read, print and hand over.' },
  json: { title: 'JSON', description: 'The records themselves, for a backup or another tool.' },
};

export const EXPORT_TEXT = {
  title: 'Export',
  formatHeading: 'Format',
  fileHeading: 'File',
  destination: 'You choose where it goes in the share sheet.',
  completeBackup: 'This is a complete backup. Restore it from the Import screen.',
  partialBackup: 'This is not a complete backup. For that, export all flags with the log.',
  ready: 'Your file is ready.',
  retention: 'The app keeps it only until your next export.',
  shareAgain: 'Share again',
  changeScope: 'Change the scope',
  failed: 'Couldn’t export the packet.',
  shareFailed: 'Couldn’t open the share sheet.',
  formatExport: (format: PacketFormat): string => `Export ${PACKET_FORMAT_TEXT[format].title}`,
  formatProgress: (flagCount: number): string =>
    `Writing ${formatCount(flagCount, 'flag')}. Keep the app open.`,
  formatFileName: (kind: PacketScope['kind'], date: CalendarDate, format: PacketFormat): string =>
    `${COMMON_TEXT.appName}-${FILE_NAME_SCOPES[kind]}-${date}.${format}`,
  formatTooManyFlags: (flagCount: number): string =>
    `A PDF holds at most ${formatNumber(MAX_PDF_FLAG_COUNT)} flags, and this packet has ${formatNumber(flagCount)}. Use a filter, or export JSON.`,
  formatTooLarge: (byteCount: number): string =>
    `This packet would be ${formatByteCount(byteCount)}, and only ${formatByteCount(MAX_PACKET_BYTE_COUNT)} can be restored. Use a filter to export fewer flags.`,
} as const;

export const TYPED_CONFIRMATION_TEXT = {
  exportFirst: 'Export everything first',
  exportHint: 'A JSON packet of all flags and the log, which you can restore later.',
  formatPrompt: (word: string): string => `Type ${word} to confirm`,
  formatMismatch: (word: string): string => `Type ${word} to go ahead.`,
} as const;
