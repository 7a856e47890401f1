/** Turns the text of a row's cells into the values of flag fields. */
import { ENVIRONMENT_LABELS } from '../../constants/labels';
import type { CalendarDate } from '../../domain/calendarDate';
import { normalizeTags } from '../../domain/flagRules';
import { CURRENT_VALUES, ENVIRONMENTS, PERMANENT_STATES } from '../../domain/records';
import type { FlagInput } from '../../domain/records';
import { normalizeWords } from './csvColumns';
import type { FlagField } from './csvColumns';
import type { CellErrorCode, CellResult, DateOrder, RowProblem } from './importTypes';
import { normalizeTypography } from './normalizeTypography';
import { parseDateCell, resolveDateCell } from './parseDateCell';
import type { DateCell } from './parseDateCell';

/** What is known about the file as a whole. */
export interface ValueFormats {
  dateCellsByText: ReadonlyMap<string, DateCell>;
  dateOrder: DateOrder | null;
  hasFractionRollouts: boolean;
}

export interface ParsedCells {
  /** Holds only the fields whose cells have a readable value. */
  values: Partial<FlagInput>;
  problems: RowProblem[];
}

type CellParser<Value> = (text: string, formats: ValueFormats) => CellResult<Value>;

/** Exactly three zeros are excluded, because `1,000` and `1.000` also spell one thousand. */
const ROLLOUT_PATTERN = /^(\d+)(?:[.,](?:00?|0{4,}))?\s*(%?)$/;

/** What Excel makes of keys such as `12e5`, `mar-14`, `true` and `-beta`. */
const CONVERTED_KEY_PATTERN =
  /^(?:\d(?:[.,]\d+)?E[+-]\d+|\d\d?-[A-Z][a-z]{2}|(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)-\d\d|TRUE|FALSE|#[A-Z/0]+[?!]?)$/;

const TRUE_WORDS = ['yes', 'y', 'true', '1', 'on', 'enabled'];
const FALSE_WORDS = ['no', 'n', 'false', '0', 'off', 'disabled'];

function createChoiceParser<Value>(
  choices: (readonly [value: Value, spellings: string[]])[],
  errorCode: CellErrorCode,
): CellParser<Value> {
  const resultsBySpelling = new Map<string, CellResult<Value>>(
    choices.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [normalizeWords(spelling), { value }] as const),
    ),
  );
  return (text) => {
    // Dropping the punctuation would read `-1` as `1`, and `yes?` as `yes`.
    const spelling = /[\d?]/.test(text) ? text.replace(/[.,]0+$/, '') : normalizeWords(text);
    return resultsBySpelling.get(spelling) ?? { errorCode };
  };
}

function parseText(text: string): CellResult<string> {
  return { value: text };
}

function parseKey(text: string): CellResult<string> {
  return CONVERTED_KEY_PATTERN.test(text) ? { errorCode: 'key_converted' } : { value: text };
}

function parseRollout(text: string, { hasFractionRollouts }: ValueFormats): CellResult<number> {
  const match = ROLLOUT_PATTERN.exec(normalizeTypography(text));
  const value = Number(match?.[1]);
  if (!match || value > 100) return { errorCode: 'invalid_rollout' };
  const isAmbiguous = hasFractionRollouts && value === 1 && match[2] === '';
  return isAmbiguous ? { errorCode: 'ambiguous_rollout' } : { value };
}

function parseCalendarDate(text: string, formats: ValueFormats): CellResult<CalendarDate> {
  const cell = formats.dateCellsByText.get(text) ?? parseDateCell(text);
  return resolveDateCell(cell, formats.dateOrder);
}

const CURRENT_VALUE_SPELLINGS = { off: FALSE_WORDS, partial: ['partial'], on: TRUE_WORDS };

const CELL_PARSERS: { [Field in FlagField]: CellParser<FlagInput[Field]> } = {
  key: parseKey,
  name: parseText,
  description: parseText,
  ownerName: parseText,
  team: parseText,
  killSwitchNote: parseText,
  tags: (text) => ({ value: normalizeTags(text.split('|')) }),
  rolloutPercent: parseRollout,
  createdAt: parseCalendarDate,
  expiresAt: parseCalendarDate,
  isKillSwitch: createChoiceParser(
    [
      [true, TRUE_WORDS],
      [false, FALSE_WORDS],
    ],
    'invalid_boolean',
  ),
  currentValue: createChoiceParser(
    CURRENT_VALUES.map((value) => [value, CURRENT_VALUE_SPELLINGS[value]]),
    'invalid_current_value',
  ),
  environment: createChoiceParser(
    ENVIRONMENTS.map((value) => [value, [value, ENVIRONMENT_LABELS[value]]]),
    'invalid_environment',
  ),
  permanentState: createChoiceParser(
    PERMANENT_STATES.map((value) => [value, [value]]),
    'invalid_permanent_state',
  ),
};

/** These repeat a few values down a column, so each distinct text is parsed once. */
const CACHED_FIELDS: FlagField[] = [
  'tags',
  'rolloutPercent',
  'currentValue',
  'environment',
  'permanentState',
  'isKillSwitch',
  'createdAt',
  'expiresAt',
];

const BLANK_TAGS_PATTERN = /^[|\s]+$/;

/** Returns a function that adds the row's value for `field`, or its problem, to `parsedCells`. */
function createColumnParser<Field extends FlagField>(
  field: Field,
  columnIndex: number,
  formats: ValueFormats,
): (cells: string[], parsedCells: ParsedCells) => void {
  const parseCell = CELL_PARSERS[field];
  const cache = CACHED_FIELDS.includes(field)
    ? new Map<string, CellResult<FlagInput[Field]>>()
    : null;
  return (cells, { values, problems }) => {
    const text = cells[columnIndex];
    // A tags cell that holds only separators is blank, and so must not erase stored tags.
    if (!text || (field === 'tags' && BLANK_TAGS_PATTERN.test(text))) return;
    let result = cache?.get(text);
    if (!result) {
      result = parseCell(text, formats);
      cache?.set(text, result);
    }
    if ('value' in result) values[field] = result.value;
    else problems.push({ code: 'unreadable_cell', errorCode: result.errorCode, field, text });
  };
}

export type RowParser = (cells: string[]) => ParsedCells;

export function createRowParser(
  columnIndexes: ReadonlyMap<FlagField, number>,
  formats: ValueFormats,
): RowParser {
  const columnParsers = Array.from(columnIndexes, ([field, columnIndex]) =>
    createColumnParser(field, columnIndex, formats),
  );
  return (cells) => {
    const parsedCells: ParsedCells = { values: {}, problems: [] };
    columnParsers.forEach((parseColumn) => parseColumn(cells, parsedCells));
    return parsedCells;
  };
}
