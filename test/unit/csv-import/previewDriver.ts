import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import { previewCsvText } from '../../../dev/scripts/previewCsvText';
import {
  describeQuestion,
  describeRefusal,
  describeRowProblems,
} from '../../../src/constants/importMessages';
import type { Flag } from '../../../src/domain/records';
import { NO_CORRECTIONS } from '../../../src/services/csv-import/importTypes';
import type { ImportCorrections } from '../../../src/services/csv-import/importTypes';
import { createRegister } from '../../support/createTestContext';

type PreviewOptions = Partial<ImportCorrections> & { flags?: Flag[] };

/** Previews `text` on 10 January 2027. */
export function getResult(text: string, { flags = [], ...corrections }: PreviewOptions = {}) {
  const state = { ...createRegister({ flags }), today: REFERENCE_DATE };
  return previewCsvText(text, state, { ...NO_CORRECTIONS, ...corrections });
}

/** The message that the user reads in place of a preview, or `null` if there is a preview. */
export function getFileMessage(text: string, options?: PreviewOptions) {
  const result = getResult(text, options);
  if (result.status === 'ready') return null;
  return result.status === 'refused' ? describeRefusal(result) : describeQuestion(result);
}

export function getPreview(text: string, options?: PreviewOptions) {
  const result = getResult(text, options);
  if (result.status !== 'ready')
    throw new Error(`Expected a preview, got ${JSON.stringify(result)}`);
  return result;
}

/** Flattens each row to its number and status, with the flag's fields or the reason. */
export function getRows(text: string, options?: PreviewOptions): Record<string, unknown>[] {
  return getPreview(text, options).rows.map((row) => ({
    rowNumber: row.rowNumber,
    status: row.status,
    ...(row.status === 'error' ? { reason: describeRowProblems(row.problems) } : row.input),
  }));
}

/** The row of a file that holds the key `flag.a` and `cellText` under `heading`. */
export function getRowWithCell(heading: string, cellText: string, options?: PreviewOptions) {
  return getRows(`key,${heading}\nflag.a,"${cellText}"`, options)[0]!;
}

export function matchError(reason: string) {
  return { status: 'error', reason: expect.stringContaining(reason) };
}
