import * as fc from 'fast-check';
import Papa from 'papaparse';

import { describeImportRow } from '../../../src/constants/importRowText';
import { addDays } from '../../../src/domain/calendarDate';
import { normalizeFlagInput, validateFlagFields } from '../../../src/domain/flagRules';
import { ENVIRONMENTS, PERMANENT_STATES } from '../../../src/domain/records';
import type { FlagInput } from '../../../src/domain/records';
import { deriveCurrentValue } from '../../../src/domain/rollout';
import { COLUMN_HEADINGS, FLAG_FIELDS } from '../../../src/services/csv-import/csvColumns';
import { formatCalendarDate } from '../../../src/utils/format';
import { getFileMessage, getResult, getRows } from './previewDriver';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'ab Z9,;\t"\'\né旗😀'), maxLength: 20 });

const flagArbitrary = fc
  .record({
    key: fc.stringMatching(/^f\.[a-z0-9_.-]{1,20}$/),
    name: textArbitrary,
    description: textArbitrary,
    ownerName: textArbitrary,
    team: textArbitrary,
    tags: fc.array(textArbitrary, { maxLength: 3 }),
    environment: fc.constantFrom(...ENVIRONMENTS),
    rolloutPercent: fc.integer({ min: 0, max: 100 }),
    permanentState: fc.constantFrom(...PERMANENT_STATES),
    createdAt: fc.nat(2000).map((dayCount) => addDays('2020-01-01', dayCount)),
    expiresAt: fc.nat(2000).map((dayCount) => addDays('2026-01-01', dayCount)),
    isKillSwitch: fc.boolean(),
    killSwitchNote: textArbitrary.map((text) => `Use in an outage. ${text}`),
  })
  .map((fields) =>
    normalizeFlagInput({ ...fields, currentValue: deriveCurrentValue(fields.rolloutPercent) }),
  );

const DATE_WRITERS = {
  iso: (date: string) => date,
  timestamp: (date: string) => `${date}T23:59:00-08:00`,
  named: formatCalendarDate,
  dotted: (date: string) => date.split('-').reverse().join('.'),
};

const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  hasSeparatorLine: fc.boolean(),
  titleRows: fc.subarray([['Feature flags'], [''], ['Owner', 'Dana']]),
  fields: fc.shuffledSubarray(FLAG_FIELDS, { minLength: FLAG_FIELDS.length }),
  synonymIndex: fc.nat(6),
  rolloutSuffix: fc.constantFrom('', '%', '.0', ',0'),
  booleanWords: fc.constantFrom(['no', 'yes'], ['FALSE', 'TRUE'], ['0', '1']),
  writeDate: fc.constantFrom(...Object.values(DATE_WRITERS)),
});

function writeCsv(flags: FlagInput[], dialect) {
  const { delimiter, newline, quotes, fields } = dialect;
  const header = fields.map(
    (field) => COLUMN_HEADINGS[field].at(dialect.synonymIndex) ?? COLUMN_HEADINGS[field][0],
  );
  const rows = flags.map((flag) => {
    const cells = {
      ...flag,
      tags: flag.tags.join('|'),
      rolloutPercent: `${flag.rolloutPercent}${dialect.rolloutSuffix}`,
      isKillSwitch: dialect.booleanWords[Number(flag.isKillSwitch)],
      createdAt: dialect.writeDate(flag.createdAt),
      expiresAt: dialect.writeDate(flag.expiresAt),
    };
    return fields.map((field) => cells[field]);
  });
  const separatorLine = dialect.hasSeparatorLine ? `sep=${delimiter}${newline}` : '';
  return (
    separatorLine +
    Papa.unparse([...dialect.titleRows, header, ...rows], { delimiter, newline, quotes })
  );
}

test('random flags written in a random dialect are read back equal', () => {
  const flagsArbitrary = fc.uniqueArray(flagArbitrary, {
    minLength: 1,
    selector: ({ key }) => key,
  });
  fc.assert(
    fc.property(flagsArbitrary, dialectArbitrary, (flags, dialect) => {
      expect(getRows(writeCsv(flags, dialect), { dateOrder: 'day-first' })).toMatchObject(flags);
    }),
  );
});

test('random bytes give a message', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) => {
      expect(getFileMessage(Buffer.from(bytes).toString())).toEqual(expect.any(String));
    }),
  );
});

test('random CSV fragments never yield an invalid flag or a row without a description', () => {
  const fragments = [
    ',',
    ',',
    ',',
    '\n',
    '\nflag.a,',
    '"',
    ' ',
    '|',
    '0',
    '31',
    '%',
    '/',
    'on',
    'yes',
    '9999-12-31',
    '1/2/26',
  ];
  const bodyArbitrary = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 30 });
  fc.assert(
    fc.property(fc.shuffledSubarray(FLAG_FIELDS.slice(1)), bodyArbitrary, (fields, body) => {
      const header = ['key', ...fields.map((field) => COLUMN_HEADINGS[field][0])].join(',');
      const result = getResult(`${header}\nflag.b,${body}`, { dateOrder: 'day-first' });
      fc.pre(result.status === 'ready');
      for (const row of result.rows) {
        expect(describeImportRow(row)).not.toBe('');
        if (row.status !== 'error') expect(validateFlagFields(row.input)).toEqual([]);
      }
    }),
    { numRuns: 500 },
  );
});
