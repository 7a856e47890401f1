/** Merges each row with the stored flag of its key, and applies the editor's rules to the result. */
import type { CalendarDate } from '../../domain/calendarDate';
import { createDefaultFlagInput, validateFlag } from '../../domain/flagRules';
import type { Flag, FlagInput } from '../../domain/records';
import { deriveCurrentValue, deriveRolloutPercent, isPartialRollout } from '../../domain/rollout';
import { FLAG_FIELDS } from './csvColumns';
import type { FlagField } from './csvColumns';
import type {
  CsvRow,
  CsvTable,
  ImportCorrections,
  ImportRow,
  NewRow,
  RowProblem,
} from './importTypes';
import type { ParsedCells, RowParser } from './parseCells';

export interface MarkingContext {
  keyColumnIndex: number;
  parseRow: RowParser;
  corrections: ImportCorrections;
  flagsByKey: ReadonlyMap<string, Flag>;
  today: CalendarDate;
  defaultExpiryDays: number;
}

/** Finds a row whose cells cannot be matched with the headings. */
function findLayoutProblem({ cells }: CsvRow, header: CsvRow): RowProblem | null {
  const columnCount = header.cells.length;
  if (cells.length > columnCount) {
    const columnIndex = cells.findIndex((cell, index) => index >= columnCount && cell !== '');
    return { code: 'extra_cells', columnIndex, text: cells[columnIndex] ?? '' };
  }
  const isHeader = header.cells.every((heading, index) => heading === cells[index]);
  return isHeader ? { code: 'repeated_header' } : null;
}

/** Given only one of rollout and current value, adds the other to `values`. */
function completeRollout({ values, problems }: ParsedCells, storedFlag: Flag | undefined): void {
  if (values.rolloutPercent !== undefined) {
    values.currentValue ??= deriveCurrentValue(values.rolloutPercent);
  } else if (values.currentValue !== undefined) {
    const rolloutPercent = deriveRolloutPercent(values.currentValue);
    if (rolloutPercent !== null) values.rolloutPercent = rolloutPercent;
    else if (!isPartialRollout(storedFlag?.rolloutPercent ?? 0)) {
      problems.push({ code: 'partial_without_rollout' });
    }
  }
}

function getCreatedAtSource(
  { createdAt, expiresAt }: Partial<FlagInput>,
  today: CalendarDate,
): NewRow['createdAtSource'] {
  if (createdAt) return 'file';
  return expiresAt && expiresAt < today ? 'expiry' : 'today';
}

/** The result is normalised, because cells are trimmed and their tags de-duplicated when parsed. */
function mergeValues(
  values: Partial<FlagInput>,
  storedFlag: Flag | undefined,
  { today, defaultExpiryDays }: MarkingContext,
): FlagInput {
  if (storedFlag) return { ...storedFlag, ...values };
  const isCreatedAtExpiry = getCreatedAtSource(values, today) === 'expiry';
  const createdAt = (isCreatedAtExpiry ? values.expiresAt : values.createdAt) ?? today;
  return Object.assign(createDefaultFlagInput(createdAt, defaultExpiryDays), values);
}

function findChangedFields(storedFlag: Flag, input: FlagInput): FlagField[] {
  return FLAG_FIELDS.filter((field) =>
    field === 'tags'
      ? storedFlag.tags.join('|') !== input.tags.join('|')
      : storedFlag[field] !== input[field],
  );
}

function markRow(
  { rowNumber, cells }: CsvRow,
  context: MarkingContext,
  firstRowNumbersByKey: Map<string, number>,
): ImportRow {
  const { corrections, flagsByKey, today } = context;
  const parsedCells = context.parseRow(cells);
  const { values, problems } = parsedCells;
  const writtenKey = values.key;
  const key = (corrections.usesLowerCaseKeys ? writtenKey?.toLowerCase() : writtenKey) ?? '';
  const storedFlag = flagsByKey.get(key);
  if (problems.length === 0) completeRollout(parsedCells, storedFlag);
  const hasMissingValues = problems.length > 0;

  const input = mergeValues(values, storedFlag, context);
  input.key = key;
  if (writtenKey && writtenKey !== key && input.name === '') input.name = writtenKey;
  if (input.isKillSwitch) input.killSwitchNote ??= corrections.killSwitchNote;

  validateFlag(input, { today, storedFlag, flagsByKey }).forEach((violation) => {
    // Rules that compare fields would misjudge a flag that lacks some of the row's values.
    const isReliable = !hasMissingValues || (violation.field === 'key' && key !== '');
    if (isReliable) problems.push({ code: 'rule_violation', violation, input });
  });

  const firstRowNumber = firstRowNumbersByKey.get(key);
  if (firstRowNumber !== undefined) problems.push({ code: 'repeated_key', key, firstRowNumber });
  else if (key !== '') firstRowNumbersByKey.set(key, rowNumber);

  if (problems.length > 0) {
    const shownKey = key || (cells[context.keyColumnIndex] ?? '');
    return { status: 'error', rowNumber, key: shownKey, problems };
  }
  if (storedFlag) {
    const changedFields = findChangedFields(storedFlag, input);
    return { status: 'update', rowNumber, key, input, storedFlag, changedFields };
  }
  const createdAtSource = getCreatedAtSource(values, today);
  return { status: 'new', rowNumber, key, input, createdAtSource };
}

export function markRows({ header, rows }: CsvTable, context: MarkingContext): ImportRow[] {
  const firstRowNumbersByKey = new Map<string, number>();
  return rows.map((row) => {
    const problem = findLayoutProblem(row, header);
    if (!problem) return markRow(row, context, firstRowNumbersByKey);
    const key = row.cells[context.keyColumnIndex] ?? '';
    return { status: 'error', rowNumber: row.rowNumber, key, problems: [problem] };
  });
}
