/** Prints date results for the time zone in `TZ`. `calendarDate.test.ts` runs it once per zone. */
import { createFlag } from '../../dev/sample-data/recordBuilders';
import { addDays, toLocalCalendarDate, toLocalNoon } from '../../src/domain/calendarDate';
import { scoreFlags } from '../../src/domain/scoredFlag';
import { formatCalendarDate } from '../../src/utils/format';

const FIRST_DATE = '2027-01-01';
const dates = Array.from({ length: 366 }, (_, index) => addDays(FIRST_DATE, index));
const flag = createFlag('flag.a', { createdAt: FIRST_DATE });

console.log(
  JSON.stringify({
    localDate: toLocalCalendarDate(new Date('2027-01-10T10:30:00Z')),
    datesChangedByPicker: dates.filter((date) => toLocalCalendarDate(toLocalNoon(date)) !== date),
    dailyAges: dates.map((_, index) => {
      const today = toLocalCalendarDate(new Date(2027, 0, 1 + index, 23, 59));
      return scoreFlags([flag], [], today)[0]!.ageDays;
    }),
    displayedDate: formatCalendarDate(FIRST_DATE),
  }),
);
