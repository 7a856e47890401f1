/** Works out from a whole column what a single cell cannot show. */
import type { CalendarDate } from '../../domain/calendarDate';
import type { AmbiguousDate, CsvRow, DateOrder } from './importTypes';
import { parseDateCell } from './parseDateCell';
import type { DateCell } from './parseDateCell';

const SHORT_YEAR_PATTERN = /^\d\d[/.]\d\d[/.]\d\d\b/;
const PLAIN_NUMBER_PATTERN = /^\d*[.,]?\d+$/;

export interface DateColumnAnalysis {
  /** Every distinct date text in the file, parsed once. */
  dateCellsByText: Map<string, DateCell>;
  /** `null` if no date shows the order, or if dates show both orders. */
  detectedOrder: DateOrder | null;
  firstAmbiguousDate: AmbiguousDate | null;
  /** The first date such as `26/03/14`, which its writer may have meant year first. */
  firstShortYearDate: { text: string; date: CalendarDate } | null;
}

export function analyzeDateColumns(
  rows: CsvRow[],
  dateColumnIndexes: number[],
): DateColumnAnalysis {
  const dateCellsByText = new Map<string, DateCell>();
  const provenOrders = new Set<DateOrder>();
  let firstAmbiguousDate: AmbiguousDate | null = null;
  let firstShortYearDate: DateColumnAnalysis['firstShortYearDate'] = null;

  function inspectDate(text: string | undefined, rowNumber: number): void {
    if (!text || dateCellsByText.has(text)) return;
    const cell = parseDateCell(text);
    dateCellsByText.set(text, cell);
    if (!('readings' in cell)) return;
    const { 'day-first': dayFirst, 'month-first': monthFirst } = cell.readings;
    if (dayFirst === monthFirst) return;
    if (dayFirst && monthFirst) {
      const readings = { 'day-first': dayFirst, 'month-first': monthFirst };
      firstAmbiguousDate ??= { text, rowNumber, readings };
    } else {
      provenOrders.add(dayFirst ? 'day-first' : 'month-first');
      const date = dayFirst ?? monthFirst;
      if (date && SHORT_YEAR_PATTERN.test(text)) firstShortYearDate ??= { text, date };
    }
  }

  rows.forEach(({ cells, rowNumber }) =>
    dateColumnIndexes.forEach((index) => inspectDate(cells[index], rowNumber)),
  );
  const [firstOrder = null, conflictingOrder] = Array.from(provenOrders);
  return {
    dateCellsByText,
    detectedOrder: conflictingOrder ? null : firstOrder,
    firstAmbiguousDate,
    firstShortYearDate,
  };
}

/** Returns whether the column reads as fractions (0.3, 0.75, 1), where `1` may mean 100%. */
export function isFractionColumn(rows: CsvRow[], columnIndex: number): boolean {
  let hasFraction = false;
  const hasNumberAboveOne = rows.some(({ cells }) => {
    const text = cells[columnIndex] ?? '';
    const value = PLAIN_NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : 0;
    if (value > 0 && value < 1) hasFraction = true;
    return value > 1;
  });
  return hasFraction && !hasNumberAboveOne;
}
