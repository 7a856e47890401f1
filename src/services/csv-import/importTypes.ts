import type { CalendarDate } from '../../domain/calendarDate';
import type { Flag, FlagInput, ImportJob } from '../../domain/records';
import type { ValidationError } from '../../domain/validationError';
import type { FlagField } from './csvColumns';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;

export interface CsvRow {
  /** As a spreadsheet shows it: empty rows count, and a cell's line breaks do not. */
  rowNumber: number;
  /** Trimmed, without the blank cells at the end of the row. */
  cells: string[];
}

export interface CsvTable {
  status: 'parsed';
  header: CsvRow;
  /** The rows below the header that hold a value. */
  rows: CsvRow[];
  /** The number of rows above the header that hold a value. */
  titleRowCount: number;
}

/** The reason why no row of a file can be imported. */
export type FileRefusal = { status: 'refused' } & (
  | { code: 'too_large'; byteCount: number }
  | { code: 'not_utf8' | 'nul_character' | 'json_content' | 'empty_file' }
  | { code: 'no_data_rows' | 'unclosed_quote'; rowNumber: number }
  | { code: 'too_many_rows'; rowCount: number }
  | { code: 'duplicate_column'; field: FlagField; rowNumber: number; columnIndexes: number[] }
);

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A numeric date from the file that names a different day in each order. */
export interface AmbiguousDate {
  text: string;
  rowNumber: number;
  readings: Record<DateOrder, CalendarDate>;
}

/** The user's answers in the preview. None is ever applied without being asked for. */
export interface ImportCorrections {
  usesLowerCaseKeys: boolean;
  keyColumnIndex: number | null;
  dateOrder: DateOrder | null;
  /** Given to each kill switch that has no note. */
  killSwitchNote: string | null;
}

export const NO_CORRECTIONS: ImportCorrections = {
  usesLowerCaseKeys: false,
  keyColumnIndex: null,
  dateOrder: null,
  killSwitchNote: null,
};

export type CellErrorCode =
  | 'key_converted'
  | 'invalid_rollout'
  | 'ambiguous_rollout'
  | 'invalid_current_value'
  | 'invalid_boolean'
  | 'invalid_environment'
  | 'invalid_permanent_state'
  | 'invalid_date_format'
  | 'nonexistent_date'
  | 'date_serial_number'
  | 'date_order_mismatch';

export type CellResult<Value> = { value: Value } | { errorCode: CellErrorCode };

/** Worded only when shown or stored; see `describeRowProblems`. */
export type RowProblem =
  | { code: 'unreadable_cell'; errorCode: CellErrorCode; field: FlagField; text: string }
  | { code: 'extra_cells'; columnIndex: number; text: string }
  | { code: 'repeated_header' | 'partial_without_rollout' }
  | { code: 'repeated_key'; key: string; firstRowNumber: number }
  | { code: 'rule_violation'; violation: ValidationError; input: FlagInput };

export interface NewRow {
  status: 'new';
  rowNumber: number;
  key: string;
  input: FlagInput;
  createdAtSource: 'file' | 'today' | 'expiry';
}

export interface UpdateRow {
  status: 'update';
  rowNumber: number;
  key: string;
  input: FlagInput;
  storedFlag: Flag;
  /** Empty when the row equals the stored flag. */
  changedFields: FlagField[];
}

export interface ErrorRow {
  status: 'error';
  rowNumber: number;
  key: string;
  problems: RowProblem[];
}

export type ImportRow = NewRow | UpdateRow | ErrorRow;
export type RowStatus = ImportRow['status'];

export const ROW_FILTERS = ['all', 'new', 'update', 'error'] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];

export interface ImportPreview {
  status: 'ready';
  table: CsvTable;
  corrections: ImportCorrections;
  rows: ImportRow[];
  rowCounts: Record<RowStatus, number>;
  ignoredColumnIndexes: number[];
  /** How the file's ambiguous dates were read, or `null` if it has none. */
  dateReading: { order: DateOrder; example: AmbiguousDate } | null;
  /** A date with a two-digit year that could also have been meant year first. */
  shortYearExample: { text: string; date: CalendarDate } | null;
}

export type ImportQuestion =
  | { status: 'needs_key_column'; header: CsvRow; firstRowCells: string[] }
  | { status: 'needs_date_order'; example: AmbiguousDate };

export type PreviewResult = ImportPreview | ImportQuestion | FileRefusal;

export interface ImportSummary {
  job: ImportJob;
  newCount: number;
  /** Includes `unchangedCount`. */
  updatedCount: number;
  unchangedCount: number;
  failedRows: ErrorRow[];
}

export interface CsvFile {
  fileName: string;
  byteCount: number;
  content: CsvTable | FileRefusal;
}
