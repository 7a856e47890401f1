/** Words the reasons why a file or a row cannot be imported. */
import type { FlagInput } from '../domain/records';
import type { ValidationError } from '../domain/validationError';
import { COLUMN_HEADINGS, FLAG_FIELDS, toColumnLetters } from '../services/csv-import/csvColumns';
import type { FlagField } from '../services/csv-import/csvColumns';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '../services/csv-import/importTypes';
import type {
  CellErrorCode,
  FileRefusal,
  ImportQuestion,
  RowProblem,
} from '../services/csv-import/importTypes';
import { UNICODE_DASH_PATTERN } from '../services/csv-import/normalizeTypography';
import {
  formatByteCount,
  formatCalendarDate,
  formatList,
  formatNumber,
  shortenInMiddle,
} from '../utils/format';
import { IMPORT_FIELD_LABELS, IMPORT_TEXT } from './importText';
import { describeValidationError } from './validationMessages';

const MAX_QUOTED_LENGTH = 70;
const MAX_LISTED_HEADINGS = 12;
const SAVE_AS_CSV_ADVICE =
  'In Excel, choose Save As, then CSV UTF-8. In Google Sheets or Numbers, download or export it as CSV.';

/** Shortens `text` from a file to one line of readable length. */
export function shortenCellText(text: string): string {
  return shortenInMiddle(text, MAX_QUOTED_LENGTH).replace(/\n/g, ' ');
}

export function quoteCellText(text: string): string {
  return `“${shortenCellText(text)}”`;
}

export const REFUSAL_TITLES: Record<FileRefusal['code'], string> = {
  too_large: 'This file is too large',
  not_utf8: 'This isn’t a UTF-8 CSV file',
  nul_character: 'This isn’t a UTF-8 CSV file',
  json_content: 'This is a JSON file',
  empty_file: 'This file is empty',
  no_data_rows: 'This file has no flags',
  unclosed_quote: 'A quote isn’t closed',
  too_many_rows: 'This file has too many rows',
  duplicate_column: 'A column appears twice',
};

export function describeRefusal(refusal: FileRefusal): string {
  switch (refusal.code) {
    case 'too_large':
      return `The file is ${formatByteCount(refusal.byteCount)} and the limit is ${formatByteCount(MAX_IMPORT_BYTE_COUNT)}. Split it into smaller files.`;
    case 'too_many_rows':
      return `The file has ${formatNumber(refusal.rowCount)} rows and the limit is ${formatNumber(MAX_IMPORT_ROW_COUNT)}. Split it into smaller files, each with the header row.`;
    case 'not_utf8':
      return `The file is a workbook, or text in another encoding. ${SAVE_AS_CSV_ADVICE}`;
    case 'nul_character':
      return `The file has NUL characters, so it’s probably a workbook or UTF-16 text. ${SAVE_AS_CSV_ADVICE}`;
    case 'json_content':
      return `The file holds JSON, not CSV. To bring back a FlagDocket packet, use “${IMPORT_TEXT.restoreFromPacket}”.`;
    case 'empty_file':
      return 'The file has no header row. Start it with a row that names a key column, then add a row for each flag.';
    case 'no_data_rows':
      return `Row ${refusal.rowNumber} was taken as the header, and there are no rows below it. Add a row for each flag.`;
    case 'unclosed_quote':
      return `A cell in row ${refusal.rowNumber} starts with a quote (") but doesn’t end with one. Close or remove it, and write any quote inside the cell twice ("").`;
    case 'duplicate_column':
      return `Columns ${formatList(refusal.columnIndexes.map(toColumnLetters))} in row ${refusal.rowNumber} both mean “${COLUMN_HEADINGS[refusal.field][0]}”. Remove or rename one of them.`;
  }
}

export function describeQuestion(question: ImportQuestion): string {
  if (question.status === 'needs_key_column') {
    const { rowNumber, cells } = question.header;
    const headings = formatList(cells.filter(Boolean).map(quoteCellText), MAX_LISTED_HEADINGS);
    return `The file has no key column. Row ${rowNumber} was taken as the header: ${headings}. If that’s right, choose the column that holds the key.`;
  }
  const { text, rowNumber, readings } = question.example;
  return `The file’s dates don’t settle whether the day or the month comes first. ${quoteCellText(text)} in row ${rowNumber} could be ${formatCalendarDate(readings['day-first'])} or ${formatCalendarDate(readings['month-first'])}.`;
}

/** Each continues a sentence that starts with the field and its text. */
const CELL_ERROR_MESSAGES: Record<CellErrorCode, string> = {
  key_converted: 'looks as if a spreadsheet converted it. Format the column as text and retype it.',
  invalid_rollout: 'isn’t a whole number from 0 to 100. Write 30 or 30% for thirty per cent.',
  ambiguous_rollout: 'could mean 1% or 100%, because other rows hold fractions. Add a % sign.',
  invalid_current_value: 'isn’t off, partial or on.',
  invalid_boolean: 'isn’t yes or no.',
  invalid_environment: 'isn’t dev, staging or prod.',
  invalid_permanent_state: 'isn’t undecided, keep_on, keep_off or remove_flag.',
  invalid_date_format: 'can’t be read as a date. Write it like 2026-03-14.',
  nonexistent_date: 'is a date that doesn’t exist.',
  date_serial_number: 'is a spreadsheet’s date number. Format the column as dates and save again.',
  date_order_mismatch: 'doesn’t fit the day and month order you chose.',
};

function describeCell(field: FlagField, text: string): string {
  return `${IMPORT_FIELD_LABELS[field]} ${quoteCellText(text)}`;
}

/** Names a character that looks like a permitted one, or cannot be seen at all. */
function describeConfusableCharacter(key: string): string {
  if (key.match(UNICODE_DASH_PATTERN)) return ' It has a typographic dash; retype it as -.';
  return /[\u00ad\u200b-\u200f\u2060\ufeff]/.test(key) ? ' It has an invisible character.' : '';
}

/** Adds the offending value to the editor's message, which relies on the field beside it. */
function describeViolation(violation: ValidationError, input: FlagInput): string {
  const message = describeValidationError(violation);
  switch (violation.code) {
    case 'key_required':
      return 'This row has no key.';
    case 'key_has_capitals':
      return `${describeCell('key', input.key)} has capital letters.`;
    case 'key_malformed':
      return `${describeCell('key', input.key)} isn’t valid. ${message}${describeConfusableCharacter(input.key)}`;
    case 'rollout_mismatch':
      return `${message} This row has ${input.rolloutPercent}%.`;
    case 'date_in_future':
      return `Creation date ${formatCalendarDate(input.createdAt)} is in the future.`;
    case 'flag_removed':
    case 'date_before_creation':
      return message;
    default: {
      const field = FLAG_FIELDS.find((name) => name === violation.field);
      const value = field && input[field];
      return field && value ? `${describeCell(field, String(value))}: ${message}` : message;
    }
  }
}

function describeRowProblem(problem: RowProblem): string {
  switch (problem.code) {
    case 'unreadable_cell':
      return `${describeCell(problem.field, problem.text)} ${CELL_ERROR_MESSAGES[problem.errorCode]}`;
    case 'extra_cells':
      return `This row has more cells than the header: ${quoteCellText(problem.text)} is in column ${toColumnLetters(problem.columnIndex)}. Put quotes around a value that contains the separator.`;
    case 'repeated_header':
      return 'This row repeats the header.';
    case 'partial_without_rollout':
      return 'Current value “partial” needs a rollout from 1% to 99%.';
    case 'repeated_key':
      return `${describeCell('key', problem.key)} is already in row ${problem.firstRowNumber}.`;
    case 'rule_violation':
      return describeViolation(problem.violation, problem.input);
  }
}

export function describeRowProblems(problems: RowProblem[]): string {
  return problems.map(describeRowProblem).join(' ');
}
