import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { addDays, addOneYear, isCalendarDate } from '../../../src/domain/calendarDate';

describe('isCalendarDate', () => {
  test.each(['2028-02-29', '2026-12-31', '1999-01-01'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  test.each(['2027-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '2026-1-1', '0026-01-01', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('addOneYear moves 29 February to 1 March', () => {
  expect(addOneYear('2028-02-29')).toBe('2029-03-01');
});

// A process has one time zone, so each zone gets its own.
describe.each([
  ['Pacific/Pago_Pago', '2027-01-09'],
  ['Pacific/Kiritimati', '2027-01-11'],
  ['America/Santiago', '2027-01-10'],
  ['Europe/London', '2027-01-10'],
])('in %s', (timeZone, expectedLocalDate) => {
  let report;
  beforeAll(() => {
    const script = path.join(__dirname, '../../support/reportDates.ts');
    const env = { ...process.env, TZ: timeZone };
    report = JSON.parse(
      execFileSync(process.execPath, ['--import', 'tsx', script], { env }).toString(),
    );
  });

  test('today is the local day', () => {
    expect(report.localDate).toBe(expectedLocalDate);
  });

  test('every day of a year survives the date picker', () => {
    expect(report.datesChangedByPicker).toEqual([]);
  });

  test('age grows by one each day across daylight saving', () => {
    expect(report.dailyAges).toEqual(Array.from({ length: 366 }, (_, index) => index));
  });

  test('a date displays as the day that is stored', () => {
    expect(report.displayedDate).toBe('1 Jan 2027');
  });
});
