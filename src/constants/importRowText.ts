/** Words what the preview will do with a row or a column. */
import type { FlagInput } from '../domain/records';
import { toColumnLetters } from '../services/csv-import/csvColumns';
import type { FlagField } from '../services/csv-import/csvColumns';
import type {
  AmbiguousDate,
  CsvRow,
  DateOrder,
  ImportPreview,
  ImportRow,
  NewRow,
  UpdateRow,
} from '../services/csv-import/importTypes';
import { formatCalendarDate, formatList } from '../utils/format';
import { COMMON_TEXT } from './commonText';
import { describeRowProblems, quoteCellText, shortenCellText } from './importMessages';
import { DATE_ORDER_LABELS, IMPORT_FIELD_LABELS, IMPORT_PREVIEW_TEXT } from './importText';
import { CURRENT_VALUE_LABELS, ENVIRONMENT_LABELS, PERMANENT_STATE_LABELS } from './labels';

const NO_VALUE = 'none';
const MAX_LISTED_COLUMN_COUNT = 30;

function formatFieldValue(input: FlagInput, field: FlagField): string {
  switch (field) {
    case 'rolloutPercent':
      return `${input.rolloutPercent}%`;
    case 'currentValue':
      return CURRENT_VALUE_LABELS[input.currentValue];
    case 'environment':
      return ENVIRONMENT_LABELS[input.environment];
    case 'permanentState':
      return PERMANENT_STATE_LABELS[input.permanentState];
    case 'isKillSwitch':
      return input.isKillSwitch ? 'yes' : 'no';
    case 'tags':
      return shortenCellText(input.tags.join(', ')) || NO_VALUE;
    case 'createdAt':
    case 'expiresAt': {
      const date = input[field];
      return date ? formatCalendarDate(date) : NO_VALUE;
    }
    default:
      return shortenCellText(input[field] ?? '') || NO_VALUE;
  }
}

function describeNewRow({ input, createdAtSource }: NewRow): string {
  const date = createdAtSource === 'today' ? 'today' : formatCalendarDate(input.createdAt);
  const creation = `created ${date}${createdAtSource === 'expiry' ? ', its expiry date' : ''}`;
  return `${input.ownerName || COMMON_TEXT.noOwner} · ${input.rolloutPercent}% · ${creation}`;
}

function describeUpdateRow({ storedFlag, input, changedFields }: UpdateRow): string {
  const changes = changedFields.map(
    (field) =>
      `${IMPORT_FIELD_LABELS[field]} ${formatFieldValue(storedFlag, field)} → ${formatFieldValue(input, field)}`,
  );
  return changes.join('\n') || 'No changes';
}

export function describeImportRow(row: ImportRow): string {
  if (row.status === 'error') return describeRowProblems(row.problems);
  return row.status === 'new' ? describeNewRow(row) : describeUpdateRow(row);
}

/** The column's heading, or its letters if it has none. */
export function describeColumn(header: CsvRow, columnIndex: number): string {
  const heading = header.cells[columnIndex];
  return heading ? quoteCellText(heading) : `column ${toColumnLetters(columnIndex)}`;
}

export function describeDateExample({ text, readings }: AmbiguousDate, order: DateOrder): string {
  return `${shortenCellText(text)} is ${formatCalendarDate(readings[order])}`;
}

export function describeDateReading(example: AmbiguousDate, order: DateOrder): string {
  return `Dates are read ${DATE_ORDER_LABELS[order].toLowerCase()}: ${describeDateExample(example, order)}.`;
}

/** States what was skipped or worked out while reading the file. Empty if nothing was. */
export function describeReadingNotes(preview: ImportPreview): string {
  const { table, corrections, rowCounts, ignoredColumnIndexes, dateReading } = preview;
  const { header, titleRowCount } = table;
  const notes: string[] = [];
  if (titleRowCount > 0)
    notes.push(IMPORT_PREVIEW_TEXT.formatTitleRows(titleRowCount, header.rowNumber));
  if (ignoredColumnIndexes.length > 0) {
    const names = ignoredColumnIndexes.map((index) => describeColumn(header, index));
    notes.push(
      IMPORT_PREVIEW_TEXT.formatIgnoredColumns(
        names.length,
        formatList(names, MAX_LISTED_COLUMN_COUNT),
      ),
    );
  }
  if (dateReading && corrections.dateOrder === null) {
    notes.push(describeDateReading(dateReading.example, dateReading.order));
  }
  if (preview.shortYearExample) {
    const { text, date } = preview.shortYearExample;
    notes.push(IMPORT_PREVIEW_TEXT.formatShortYear(text, formatCalendarDate(date)));
  }
  if (rowCounts.update > 0) notes.push(IMPORT_PREVIEW_TEXT.blankCellsNote);
  return notes.join(' ');
}
