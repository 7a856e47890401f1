import type { FlagField } from '../services/csv-import/csvColumns';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '../services/csv-import/importTypes';
import type { DateOrder, RowFilter, RowStatus } from '../services/csv-import/importTypes';
import { formatByteCount, formatCount, formatNumber } from '../utils/format';
import { COMMON_TEXT } from './commonText';
import { FLAG_FIELD_LABELS } from './flagEditorText';

export const IMPORT_FIELD_LABELS: Record<FlagField, string> = {
  ...FLAG_FIELD_LABELS,
  rolloutPercent: 'Rollout',
  isKillSwitch: COMMON_TEXT.killSwitch,
};

/** The examples together form the template's row, so they must make a valid flag. */
export const COLUMN_GUIDE: Record<FlagField, { hint: string; example: string }> = {
  key: { hint: 'Lower case, such as checkout.v2', example: 'example.checkout' },
  name: { hint: 'Text', example: 'Example: replace this row' },
  ownerName: { hint: 'A person or group', example: 'Payments' },
  rolloutPercent: { hint: '0 to 100', example: '30' },
  currentValue: { hint: 'off, partial or on', example: 'partial' },
  createdAt: { hint: '2026-03-14', example: '2026-03-14' },
  expiresAt: { hint: '2026-06-12', example: '2026-06-12' },
  isKillSwitch: { hint: 'yes or no', example: 'no' },
  tags: { hint: 'web|checkout', example: 'web|checkout' },
  description: { hint: 'Text', example: 'Shows the one-page checkout.' },
  team: { hint: 'Text', example: 'Commerce' },
  environment: { hint: 'dev, staging or prod', example: 'prod' },
  permanentState: { hint: 'undecided, keep_on, keep_off or remove_flag', example: 'undecided' },
  killSwitchNote: { hint: 'When to use it', example: '' },
};

export const IMPORT_TEXT = {
  title: 'Import',
  introTitle: 'Bring in your spreadsheet',
  introMessage: `Up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows and ${formatByteCount(MAX_IMPORT_BYTE_COUNT)}, saved as CSV UTF-8. You’ll see every row before anything is stored.`,
  chooseFile: 'Choose CSV file',
  chooseAnotherFile: 'Choose another file',
  changeFile: 'Change file',
  change: 'Change',
  restoreFromPacket: 'Restore from JSON packet',
  columnsTitle: 'Columns',
  columnsMessage: 'Name them in a header row, in any order. Only key is required.',
  shareTemplate: 'Share template',
  templateTitle: 'FlagDocket CSV template',
  templateFailed: 'Couldn’t share the template.',
  recentTitle: 'Recent imports',
  reading: 'Reading your file…',
  readFailed: 'Couldn’t read that file.',
  importFailed: 'Couldn’t import. Nothing was changed.',
  importing: 'Importing your flags…',
  formatFileDetails: (byteCount: number, rowCount?: number): string =>
    rowCount === undefined
      ? formatByteCount(byteCount)
      : `${formatCount(rowCount, 'row')} · ${formatByteCount(byteCount)}`,
  formatImportedCount: (rowCount: number): string => `${formatNumber(rowCount)} imported`,
  formatFailedCount: (rowCount: number): string => `${formatNumber(rowCount)} failed`,
} as const;

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
};

export const IMPORT_QUESTION_TEXT = {
  needs_key_column: {
    title: 'Which column holds the key?',
    confirm: 'Confirm header and key',
    hint: 'If these aren’t column names, add a header row above your flags and choose the file again.',
  },
  needs_date_order: {
    title: 'Day first or month first?',
    confirm: 'Use this order',
    hint: 'Your answer applies to the whole file. Dates written like 2026-03-14 never need it.',
  },
  noHeading: 'No heading',
  formatColumnExample: (letters: string, example: string): string =>
    example === '' ? `Column ${letters}` : `Column ${letters}, such as ${example}`,
} as const;

export const ROW_FILTER_LABELS: Record<RowFilter, string> = {
  all: 'All',
  new: 'New',
  update: 'Update',
  error: 'Error',
};

export function formatFilterLabel(filter: RowFilter, rowCount: number): string {
  return `${ROW_FILTER_LABELS[filter]} ${formatNumber(rowCount)}`;
}

export const EMPTY_FILTER_MESSAGES: Record<RowStatus, string> = {
  new: 'No row adds a new flag.',
  update: 'No row updates a flag you already have.',
  error: 'No row has an error.',
};

export const IMPORT_PREVIEW_TEXT = {
  filterLabel: 'Rows to show',
  rowHeading: 'Row',
  keyHeading: 'Key',
  resultHeading: 'Result',
  noKey: 'No key',
  importValidRows: 'Import valid rows',
  undo: 'Undo',
  undoLowerCase: 'Undo lower case',
  lowerCaseApplied: 'Keys are lower case. Unnamed flags keep the original as their name.',
  addNote: 'Add note',
  editNote: 'Edit note',
  removeNote: 'Remove note',
  useNote: 'Use note',
  noteTitle: 'One note for all',
  noteMessage: 'Every kill switch in this file that has no note gets this one.',
  changeKeyColumn: 'Change key column',
  changeDateOrder: 'Change date order',
  blankCellsNote: 'Blank cells never erase what’s already stored.',
  formatCapitalKeys: (count: number): string =>
    `${formatCount(count, 'key contains', 'keys contain')} capital letters.`,
  formatMissingNotes: (count: number): string =>
    `${formatCount(count, 'kill switch has', 'kill switches have')} no note.`,
  formatNoteApplied: (note: string): string => `Kill switches without a note get ${note}`,
  formatKeyColumn: (columnName: string): string => `Keys come from ${columnName}.`,
  formatIgnoredColumns: (count: number, names: string): string =>
    `Ignored ${count === 1 ? 'column' : 'columns'}: ${names}.`,
  formatShortYear: (text: string, date: string): string =>
    `The last number of a date is read as its year: ${text} is ${date}.`,
  formatTitleRows: (count: number, headerRowNumber: number): string =>
    `The header is row ${headerRowNumber}. ${formatCount(count, 'row above it is', 'rows above it are')} skipped.`,
  formatOutcome: (validCount: number, errorCount: number): string => {
    if (validCount === 0) return 'Every row has an error to fix first';
    const outcome = `${formatCount(validCount, 'row')} will be imported`;
    return errorCount === 0 ? outcome : `${outcome} and ${formatNumber(errorCount)} skipped`;
  },
} as const;

export const IMPORT_SUMMARY_TEXT = {
  countLabels: { new: 'New', update: 'Updated', error: 'Failed' },
  failedTitle: 'Failed rows',
  failedMessage: 'Fix these in your spreadsheet and import it again. No flag will be added twice.',
  viewFlags: 'View flags',
  importAnother: 'Import more',
  formatTitle: (importedCount: number, failedCount: number): string =>
    `${IMPORT_TEXT.formatImportedCount(importedCount)}, ${IMPORT_TEXT.formatFailedCount(failedCount)}`,
  formatUnchanged: (count: number): string =>
    `${formatCount(count, 'updated row was', 'updated rows were')} already up to date.`,
} as const;
