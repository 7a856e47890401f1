/** A calendar day as `YYYY-MM-DD`. Two values compare correctly as strings. */
export type CalendarDate = string;

export const MIN_CALENDAR_DATE: CalendarDate = '1900-01-01';

const MILLISECONDS_PER_DAY = 86_400_000;

/** The pattern limits the month because Hermes rolls month 00 or 13 into another year. */
const CALENDAR_DATE_PATTERN = /^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])-\d\d$/;

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `month` is 1–12. The result is not checked; see `isCalendarDate`. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** Days since 1970-01-01. A date-only string parses as UTC, so daylight saving has no effect. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Returns whether `text` names a day that exists, in the years 1900–9999. */
export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date((toDayNumber(date) + dayCount) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** 29 February becomes 1 March. */
export function addOneYear(date: CalendarDate): CalendarDate {
  const result = new Date(date);
  result.setUTCFullYear(result.getUTCFullYear() + 1);
  return result.toISOString().slice(0, 10);
}

/** The day on which `instant` falls in the device's time zone. */
export function toLocalCalendarDate(instant: Date): CalendarDate {
  return createCalendarDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Noon in the device's time zone, which no UTC offset change moves to another day. */
export function toLocalNoon(date: CalendarDate): Date {
  const utcDate = new Date(date);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
}
