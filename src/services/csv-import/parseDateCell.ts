import { createCalendarDate, isCalendarDate } from '../../domain/calendarDate';
import type { CalendarDate } from '../../domain/calendarDate';
import type { CellResult, DateOrder } from './importTypes';
import { normalizeTypography } from './normalizeTypography';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const BARE_DATE_PATTERN = /^[\d./-]+$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_PATTERN =
  /(?:t|,? (?:at )?)\d\d?:\d\d[\d:.,]*(?: ?[a-z]{1,4}){0,2}(?: ?[+-][\d:]{1,5})?$/;

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const DAY_MONTH_NAME_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[ /-]?([a-z]{3,})[.,]?[ /-]?(\d{4}|\d\d)$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,})\.?[ /-](\d\d?)(?:st|nd|rd|th)?,?[ /-](\d{4}|\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)(?:[-/]|\. ?)(\d\d?)(?:[-/]|\. ?)(\d{4}|\d\d)$/;
/** `26-03-14` is as likely to start with its year as to end with it. */
const SHORT_ISO_PATTERN = /^\d\d-\d\d-\d\d$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}(?:[.,]\d+)?$/;

/** A date such as `3/4/26`. A reading is `null` if that day does not exist. */
export interface OrderDependentDate {
  readings: Record<DateOrder, CalendarDate | null>;
}

export type DateCell = CellResult<CalendarDate> | OrderDependentDate;

/** A two-digit `yearText` is in 2000–2099. */
function buildDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const date = createCalendarDate(year, Number(monthText), Number(dayText));
  return isCalendarDate(date) ? date : null;
}

function toDateResult(date: CalendarDate | null): CellResult<CalendarDate> {
  return date === null ? { errorCode: 'nonexistent_date' } : { value: date };
}

function parseNamedMonthDate(yearText?: string, monthName = '', dayText?: string): DateCell {
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  if (month === 0) return { errorCode: 'invalid_date_format' };
  return toDateResult(buildDate(yearText, String(month), dayText));
}

function removeWeekdayAndTime(cellText: string): string {
  return normalizeTypography(cellText)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
}

/** Reads the day as written: a time and a time zone are dropped, never converted. */
export function parseDateCell(cellText: string): DateCell {
  const text = BARE_DATE_PATTERN.test(cellText) ? cellText : removeWeekdayAndTime(cellText);

  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return toDateResult(buildDate(yearFirst[1], yearFirst[2], yearFirst[3]));

  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return parseNamedMonthDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  if (monthFirst) return parseNamedMonthDate(monthFirst[3], monthFirst[1], monthFirst[2]);

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast && !SHORT_ISO_PATTERN.test(text)) {
    return {
      readings: {
        'day-first': buildDate(yearLast[3], yearLast[2], yearLast[1]),
        'month-first': buildDate(yearLast[3], yearLast[1], yearLast[2]),
      },
    };
  }
  const isSerialNumber = SERIAL_NUMBER_PATTERN.test(text);
  return { errorCode: isSerialNumber ? 'date_serial_number' : 'invalid_date_format' };
}

/** `dateOrder` may be `null` only if `cell` names at most one day. */
export function resolveDateCell(
  cell: DateCell,
  dateOrder: DateOrder | null,
): CellResult<CalendarDate> {
  if (!('readings' in cell)) return cell;
  const anyReading = cell.readings['day-first'] ?? cell.readings['month-first'];
  if (dateOrder === null || anyReading === null) return toDateResult(anyReading);
  const date = cell.readings[dateOrder];
  return date === null ? { errorCode: 'date_order_mismatch' } : { value: date };
}
