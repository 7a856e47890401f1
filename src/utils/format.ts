import { toLocalCalendarDate } from '../domain/calendarDate';
import type { CalendarDate } from '../domain/calendarDate';
import type { Timestamp } from '../domain/records';

/** The app's text is British English, and its dates and numbers match it. */
const LOCALE = 'en-GB';
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Each `Intl` call crosses to native code on Hermes, so results are cached by date. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  const formatter = new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });
  const cache = new Map<CalendarDate, string>();
  return (date) => {
    const text = cache.get(date) ?? formatter.format(new Date(date));
    cache.set(date, text);
    return text;
  };
}

/** "10 Jan 2027" */
export const formatCalendarDate = createDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "10 Jan" */
export const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });

/** "January 2027" */
export const formatMonthAndYear = createDateFormatter({ month: 'long', year: 'numeric' });

/** The local day of `timestamp`, as "10 Jan 2027". */
export function formatTimestampDate(timestamp: Timestamp): string {
  return formatCalendarDate(toLocalCalendarDate(new Date(timestamp)));
}

const numberFormatter = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 1 });

/** "5,000" */
export function formatNumber(value: number): string {
  return Number.isInteger(value) && value < 1000 ? String(value) : numberFormatter.format(value);
}

/** "1 flag", "5,000 flags" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "14 KB", "5.1 MB". Rounds up, so that a size over a limit never reads as equal to it. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return `${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE))} KB`;
  }
  return `${formatNumber(Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10)} MB`;
}

/** "a, b and c", or "a, b and 4 more" when there are more than `maxItemCount`. */
export function formatList(items: string[], maxItemCount = Infinity): string {
  const hiddenCount = items.length - maxItemCount;
  const parts =
    hiddenCount > 0
      ? [...items.slice(0, maxItemCount), `${formatNumber(hiddenCount)} more`]
      : items;
  if (parts.length < 2) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts.slice(-1).join('')}`;
}

/** Keeps both ends of `text`, because keys often differ only after a long shared prefix. */
export function shortenInMiddle(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const headLength = Math.floor((maxLength - 1) / 2);
  return `${text.slice(0, headLength)}…${text.slice(text.length - (maxLength - 1 - headLength))}`;
}
