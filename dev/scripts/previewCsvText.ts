import { NO_CORRECTIONS } from '../../src/services/csv-import/importTypes';
import type { ImportCorrections, PreviewResult } from '../../src/services/csv-import/importTypes';
import { parseCsvTable } from '../../src/services/csv-import/parseCsvTable';
import { previewCsvContent } from '../../src/services/csv-import/previewImport';
import type { RegisterState } from '../../src/store/registerStore';

/** Runs the Import screen's two steps, from decoded `text` to marked rows, in one call. */
export function previewCsvText(
  text: string,
  state: RegisterState,
  corrections: ImportCorrections = NO_CORRECTIONS,
): PreviewResult {
  return previewCsvContent(parseCsvTable(text), state, corrections);
}
