import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { NO_CORRECTIONS } from '../services/csv-import/importTypes';
import type {
  CsvFile,
  ImportCorrections,
  ImportSummary,
  RowFilter,
} from '../services/csv-import/importTypes';

/** The import under way. The file is parsed once; its rows are marked from these values. */
export interface ImportPreviewState {
  file: CsvFile | null;
  corrections: ImportCorrections;
  rowFilter: RowFilter;
  summary: ImportSummary | null;
  openFile: (file: CsvFile) => void;
  setCorrections: (changedCorrections: Partial<ImportCorrections>) => void;
  setRowFilter: (rowFilter: RowFilter) => void;
  showSummary: (summary: ImportSummary) => void;
  clearImport: () => void;
}

const NO_IMPORT = {
  file: null,
  corrections: NO_CORRECTIONS,
  rowFilter: 'all',
  summary: null,
} as const;

export function createImportPreviewStore(): StoreApi<ImportPreviewState> {
  return createStore((set) => ({
    ...NO_IMPORT,
    openFile: (file) => set({ ...NO_IMPORT, file }),
    setCorrections: (changedCorrections) =>
      set(({ corrections }) => ({
        corrections: { ...corrections, ...changedCorrections },
        // A correction changes the status of rows, which could empty a filtered list.
        rowFilter: 'all',
      })),
    setRowFilter: (rowFilter) => set({ rowFilter }),
    showSummary: (summary) => set({ ...NO_IMPORT, summary }),
    clearImport: () => set(NO_IMPORT),
  }));
}
