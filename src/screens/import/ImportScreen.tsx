import { useLayoutEffect } from 'react';
import type { ReactNode } from 'react';

import { IMPORT_TEXT } from '../../constants/importText';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { pickCsvFile } from '../../services/csv-import/csvFiles';
import { PickedFileView } from './PickedFileView';
import { ProgressView } from './ProgressView';
import { StartView } from './StartView';
import { SummaryView } from './SummaryView';
import { useImportPreview } from './useImportPreview';

export function ImportScreen(): ReactNode {
  const { platform } = useServiceContext();
  const { file, summary, openFile, clearImport } = useImportPreview((state) => state);
  // Also cleared on mount, because a pick or an import can finish after the user has left.
  useLayoutEffect(() => {
    clearImport();
    return clearImport;
  }, [clearImport]);

  // Progress is painted while the picker is open, so it is on screen before the file is parsed.
  const fileSelection = useRetryableAction(async () => {
    const pickedFile = await pickCsvFile(platform.filePicker);
    if (pickedFile) openFile(pickedFile);
  }, IMPORT_TEXT.readFailed);

  if (fileSelection.isPending) return <ProgressView message={IMPORT_TEXT.reading} />;
  if (summary) return <SummaryView summary={summary} />;
  if (file) return <PickedFileView file={file} onChooseFile={fileSelection.run} />;
  return <StartView onChooseFile={fileSelection.run} />;
}
