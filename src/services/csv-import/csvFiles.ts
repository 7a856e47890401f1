import Papa from 'papaparse';

import { COLUMN_GUIDE, IMPORT_TEXT } from '../../constants/importText';
import type { FilePicker, PlatformAdapters } from '../../platform/adapters';
import { yieldToRenderer } from '../../utils/yieldToRenderer';
import { pickTextFile } from '../pickTextFile';
import type { PickedText } from '../pickTextFile';
import { COLUMN_HEADINGS, FLAG_FIELDS } from './csvColumns';
import { MAX_IMPORT_BYTE_COUNT } from './importTypes';
import type { CsvFile } from './importTypes';
import { parseCsvTable } from './parseCsvTable';

const TEMPLATE_FILE_NAME = 'flagdocket-template.csv';

/** Without it, Excel opens and saves the template in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function parsePickedText(pickedText: PickedText): CsvFile['content'] {
  switch (pickedText.status) {
    case 'read':
      return parseCsvTable(pickedText.text);
    case 'too_large':
      return { status: 'refused', code: 'too_large', byteCount: pickedText.byteCount };
    case 'not_utf8':
      return { status: 'refused', code: 'not_utf8' };
  }
}

/** Resolves to `null` if the user cancels. */
export async function pickCsvFile(filePicker: FilePicker): Promise<CsvFile | null> {
  const pickedText = await pickTextFile(filePicker, MAX_IMPORT_BYTE_COUNT);
  if (!pickedText) return null;
  const { fileName, byteCount } = pickedText;
  // Decoding, splitting and marking the rows each get their own task.
  await yieldToRenderer();
  const content = parsePickedText(pickedText);
  await yieldToRenderer();
  return { fileName, byteCount, content };
}

/** Shares a file with every documented heading and one example row. */
export async function shareCsvTemplate({
  fileStorage,
  shareSheet,
}: PlatformAdapters): Promise<void> {
  const text = Papa.unparse([
    FLAG_FIELDS.map((field) => COLUMN_HEADINGS[field][0]),
    FLAG_FIELDS.map((field) => COLUMN_GUIDE[field].example),
  ]);
  await shareSheet.shareFile({
    uri: await fileStorage.writeExportFile(TEMPLATE_FILE_NAME, `${BYTE_ORDER_MARK}${text}\r\n`),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    title: IMPORT_TEXT.templateTitle,
  });
}
