/** Splits CSV text into a header and data rows. It knows no flag rules. */
import Papa from 'papaparse';
import type { ParseResult } from 'papaparse';

import { KEY_HEADING_SCORE, scoreHeaderRow } from './csvColumns';
import { MAX_IMPORT_ROW_COUNT } from './importTypes';
import type { CsvRow, CsvTable, FileRefusal } from './importTypes';

/** papaparse's own guess includes `|`, which separates tags, and fails on title rows. */
const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 16_384;
const HEADER_SEARCH_ROW_COUNT = 50;

/** Excel's delimiter hint. Excel hides the line, so it takes no row number. */
const SEPARATOR_LINE_PATTERN = /^"?sep=([^\n"])"?[,;\t ]*(?:\n|$)/i;
const JSON_START_PATTERN = /^\s*(?:\{\s*"|\[\s*\{)/;

interface HeaderCandidate {
  delimiter: string;
  rowNumber: number;
  score: number;
  cellCount: number;
}

/** papaparse opens a quoted cell only directly after a delimiter, but people type `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const boundary = `\n${delimiter.replace(/[\\\]^-]/, '\\$&')}`;
  // The test spares files whose spaces precede only escaped quotes, which is the usual case.
  if (!new RegExp(`(?:^|[${boundary}]) +"(?!"[^"${boundary}])`).test(text)) return text;
  return text.replace(new RegExp(`(^|[${boundary}]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/** `newline` is explicit because papaparse's guess takes quadratic time on Hermes. */
function splitRecords(text: string, delimiter: string, maxRowCount = 0): ParseResult<string[]> {
  const config = { delimiter, newline: '\n', preview: maxRowCount } as const;
  return Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), config);
}

function collectFilledRows(records: string[][]): CsvRow[] {
  const rows: CsvRow[] = [];
  records.forEach((record, index) => {
    const cells = record.map((cell) => cell.trim());
    while (cells[cells.length - 1] === '') cells.pop();
    if (cells.length > 0) rows.push({ rowNumber: index + 1, cells });
  });
  return rows;
}

/**
 * A data row can hold words such as "team", so a row without a key heading may follow only titles:
 * rows of one cell, or of fewer cells than it has.
 */
function canBeHeader(row: HeaderCandidate, index: number, rows: HeaderCandidate[]): boolean {
  return (
    row.score >= KEY_HEADING_SCORE ||
    rows.slice(0, index).every(({ cellCount }) => cellCount === 1 || cellCount < row.cellCount)
  );
}

/** Finds the row with the most known headings; among equals the widest, then the first. */
function findHeader(text: string, delimiters: string[]): HeaderCandidate | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = delimiters.flatMap((delimiter) =>
    collectFilledRows(splitRecords(sample, delimiter, HEADER_SEARCH_ROW_COUNT).data)
      .map(({ rowNumber, cells }) => ({
        delimiter,
        rowNumber,
        score: scoreHeaderRow(cells),
        cellCount: cells.filter((cell) => cell !== '').length,
      }))
      .filter(canBeHeader),
  );
  return candidates.reduce<HeaderCandidate | undefined>((best, candidate) => {
    if (!best) return candidate;
    const rankDifference = candidate.score - best.score || candidate.cellCount - best.cellCount;
    return rankDifference > 0 ? candidate : best;
  }, undefined);
}

/** A formatted sheet can end in a million rows of bare delimiters, which are slow to parse. */
function removeTrailingEmptyCells(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && ',;\t\n '.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex);
}

export function parseCsvTable(fileText: string): CsvTable | FileRefusal {
  // UTF-16 without a byte-order mark decodes as UTF-8, with a NUL beside each letter.
  if (fileText.includes('\0')) return { status: 'refused', code: 'nul_character' };
  if (JSON_START_PATTERN.test(fileText)) return { status: 'refused', code: 'json_content' };

  const fullText = fileText.replace(/\r\n?/g, '\n');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(fullText) ?? [];
  const text = removeTrailingEmptyCells(fullText.slice(separatorLine.length));
  const candidate = findHeader(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);
  if (!candidate) return { status: 'refused', code: 'empty_file' };

  const { data, errors } = splitRecords(text, candidate.delimiter);
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    return { status: 'refused', code: 'unclosed_quote', rowNumber: (quoteError.row ?? 0) + 1 };
  }

  const filledRows = collectFilledRows(data);
  const titleRowCount = filledRows.findIndex(({ rowNumber }) => rowNumber === candidate.rowNumber);
  const header = filledRows[titleRowCount];
  if (!header) return { status: 'refused', code: 'empty_file' };
  const rows = filledRows.slice(titleRowCount + 1);
  if (rows.length === 0) {
    return { status: 'refused', code: 'no_data_rows', rowNumber: header.rowNumber };
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    return { status: 'refused', code: 'too_many_rows', rowCount: rows.length };
  }
  return { status: 'parsed', header, rows, titleRowCount };
}
