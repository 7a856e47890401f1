import type { CalendarDate } from '../../domain/calendarDate';
import type { Flag } from '../../domain/records';
import { selectFlagsByKey } from '../../store/registerSelectors';
import type { RegisterState } from '../../store/registerStore';
import { memoizeByIdentity } from '../../utils/memoize';
import { isFractionColumn, analyzeDateColumns } from './detectValueFormats';
import type { CsvTable, FileRefusal, ImportCorrections, PreviewResult } from './importTypes';
import { mapColumns } from './mapColumns';
import { markRows } from './markRows';
import { createRowParser } from './parseCells';

const DATE_FIELDS = ['createdAt', 'expiresAt'] as const;

function buildPreview(
  table: CsvTable,
  corrections: ImportCorrections,
  flagsByKey: ReadonlyMap<string, Flag>,
  today: CalendarDate,
  defaultExpiryDays: number,
): PreviewResult {
  const mapping = mapColumns(table, corrections.keyColumnIndex);
  if (mapping.status === 'refused') return mapping;
  const { columnIndexes, ignoredColumnIndexes } = mapping;
  const keyColumnIndex = columnIndexes.get('key');
  if (keyColumnIndex === undefined) {
    const firstRowCells = table.rows[0]?.cells ?? [];
    return { status: 'needs_key_column', header: table.header, firstRowCells };
  }

  const dateIndexes = DATE_FIELDS.flatMap((field) => columnIndexes.get(field) ?? []);
  const dateAnalysis = analyzeDateColumns(table.rows, dateIndexes);
  const dateOrder = corrections.dateOrder ?? dateAnalysis.detectedOrder;
  const example = dateAnalysis.firstAmbiguousDate;
  if (example && !dateOrder) return { status: 'needs_date_order', example };

  const rolloutIndex = columnIndexes.get('rolloutPercent');
  const parseRow = createRowParser(columnIndexes, {
    dateCellsByText: dateAnalysis.dateCellsByText,
    dateOrder,
    hasFractionRollouts: rolloutIndex !== undefined && isFractionColumn(table.rows, rolloutIndex),
  });
  const context = { keyColumnIndex, parseRow, corrections, flagsByKey, today, defaultExpiryDays };
  const rows = markRows(table, context);
  const rowCounts = { new: 0, update: 0, error: 0 };
  rows.forEach(({ status }) => (rowCounts[status] += 1));
  const dateReading = example && dateOrder ? { order: dateOrder, example } : null;
  return {
    status: 'ready',
    table,
    corrections,
    rows,
    rowCounts,
    ignoredColumnIndexes,
    dateReading,
    shortYearExample: dateAnalysis.firstShortYearDate,
  };
}

const getPreview = memoizeByIdentity(buildPreview);

/** The result keeps its identity until `corrections`, the flags, the day or the expiry period changes. */
export function previewCsvContent(
  content: CsvTable | FileRefusal,
  state: RegisterState,
  corrections: ImportCorrections,
): PreviewResult {
  if (content.status === 'refused') return content;
  const { today, settings } = state;
  return getPreview(
    content,
    corrections,
    selectFlagsByKey(state),
    today,
    settings.defaultExpiryDays,
  );
}
