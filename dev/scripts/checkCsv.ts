/** Prints the Import screen's preview of a CSV file as JSON. `docs/csv.md` lists the options. */
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  describeQuestion,
  describeRefusal,
  describeRowProblems,
} from '../../src/constants/importMessages';
import { isCalendarDate, toLocalCalendarDate } from '../../src/domain/calendarDate';
import type { Flag } from '../../src/domain/records';
import { EMPTY_REGISTER } from '../../src/domain/registerChange';
import { scoreFlags } from '../../src/domain/scoredFlag';
import { trimToNull } from '../../src/domain/text';
import type { FilePicker } from '../../src/platform/adapters';
import { buildImportedFlag } from '../../src/services/csv-import/commitImport';
import { normalizeWords } from '../../src/services/csv-import/csvColumns';
import { pickCsvFile } from '../../src/services/csv-import/csvFiles';
import { DATE_ORDERS, NO_CORRECTIONS } from '../../src/services/csv-import/importTypes';
import type {
  CsvTable,
  ImportCorrections,
  ImportRow,
  NewRow,
  UpdateRow,
} from '../../src/services/csv-import/importTypes';
import { previewCsvContent } from '../../src/services/csv-import/previewImport';
import type { RegisterState } from '../../src/store/registerStore';

const USAGE =
  'Usage: npm run -s check:csv -- FILE [--today YYYY-MM-DD] [--existing-csv FILE] [--lowercase-keys] ' +
  '[--key-column NAME] [--date-order day-first|month-first] [--kill-switch-note TEXT]';

const OPTIONS = {
  today: { type: 'string' },
  'existing-csv': { type: 'string' },
  'lowercase-keys': { type: 'boolean' },
  'key-column': { type: 'string' },
  'date-order': { type: 'string' },
  'kill-switch-note': { type: 'string' },
} as const;

function createPathPicker(filePath: string): FilePicker {
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  return {
    pickFile: async () => ({
      name: path.basename(absolutePath),
      byteCount: (await stat(absolutePath)).size,
      readBytes: () => readFile(absolutePath),
      deleteCopy: () => undefined,
    }),
  };
}

async function readTable(filePath: string): Promise<CsvTable> {
  const file = await pickCsvFile(createPathPicker(filePath));
  if (!file) throw new Error(`No file at ${filePath}`);
  if (file.content.status === 'refused') throw new Error(describeRefusal(file.content));
  return file.content;
}

function findColumnIndex({ header }: CsvTable, name: string): number {
  const index = header.cells.map(normalizeWords).indexOf(normalizeWords(name));
  if (index !== -1) return index;
  throw new Error(`--key-column "${name}" is not in the header: ${header.cells.join(', ')}`);
}

function previewRows(
  table: CsvTable,
  state: RegisterState,
  corrections: ImportCorrections,
): ImportRow[] {
  const result = previewCsvContent(table, state, corrections);
  if (result.status === 'ready') return result.rows;
  throw new Error(result.status === 'refused' ? describeRefusal(result) : describeQuestion(result));
}

function toFlag(row: NewRow | UpdateRow): Flag {
  return buildImportedFlag(row, randomUUID, new Date().toISOString());
}

function toReportRow(row: ImportRow, { today }: RegisterState): object {
  const { rowNumber, status } = row;
  if (status === 'error') return { rowNumber, status, reason: describeRowProblems(row.problems) };
  const flag = toFlag(row);
  const staleScore = scoreFlags([flag], [], today)[0]?.score;
  // JSON.stringify omits undefined properties.
  return { rowNumber, status, flag: { ...flag, id: undefined, updatedAt: undefined }, staleScore };
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);
  const today = values.today ?? toLocalCalendarDate(new Date());
  if (!isCalendarDate(today)) throw new Error(`--today "${today}" is not a YYYY-MM-DD date`);
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']) ?? null;
  if (values['date-order'] !== undefined && !dateOrder) {
    throw new Error(`--date-order "${values['date-order']}" is not ${DATE_ORDERS.join(' or ')}`);
  }

  const state: RegisterState = { ...EMPTY_REGISTER, today };
  if (values['existing-csv'] !== undefined) {
    const storedRows = previewRows(await readTable(values['existing-csv']), state, NO_CORRECTIONS);
    state.flags = storedRows.filter((row) => row.status !== 'error').map(toFlag);
  }

  const table = await readTable(filePath);
  const keyColumn = values['key-column'];
  const rows = previewRows(table, state, {
    usesLowerCaseKeys: values['lowercase-keys'] ?? false,
    keyColumnIndex: keyColumn === undefined ? null : findColumnIndex(table, keyColumn),
    dateOrder,
    killSwitchNote: trimToNull(values['kill-switch-note'] ?? null),
  });
  console.log(JSON.stringify({ rows: rows.map((row) => toReportRow(row, state)) }, null, 2));
}

printPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
