import type { ReactNode } from 'react';

import { IMPORT_TEXT } from '../../constants/importText';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import { commitImport } from '../../services/csv-import/commitImport';
import { previewCsvContent } from '../../services/csv-import/previewImport';
import { yieldToRenderer } from '../../utils/yieldToRenderer';
import type { CsvFileCardProps } from './CsvFileCard';
import { PreviewView } from './PreviewView';
import { ProgressView } from './ProgressView';
import { QuestionView } from './QuestionView';
import { RefusalView } from './RefusalView';
import { useImportPreview } from './useImportPreview';

/** Unmounted during the commit, so that the changed register does not mark the rows again. */
function PreviewResultView({
  onImport,
  ...fileProps
}: CsvFileCardProps & { onImport: () => void }): ReactNode {
  const corrections = useImportPreview((state) => state.corrections);
  const result = useRegister((state) =>
    previewCsvContent(fileProps.file.content, state, corrections),
  );
  switch (result.status) {
    case 'refused':
      return <RefusalView {...fileProps} refusal={result} />;
    case 'ready':
      return <PreviewView {...fileProps} preview={result} onImport={onImport} />;
    default:
      // The key drops the selected option when one question follows another.
      return <QuestionView key={result.status} {...fileProps} question={result} />;
  }
}

/** Shows the file's rows, or the refusal or question that precedes them, and imports them. */
export function PickedFileView(props: CsvFileCardProps): ReactNode {
  const { fileName, content } = props.file;
  const context = useServiceContext();
  const { corrections, showSummary } = useImportPreview((state) => state);

  // The preview is not an argument, so that Retry follows corrections made after the failure.
  const commit = useRetryableAction(async () => {
    await yieldToRenderer();
    const result = previewCsvContent(content, context.stores.register.getState(), corrections);
    if (result.status === 'ready') showSummary(await commitImport(context, fileName, result));
  }, IMPORT_TEXT.importFailed);

  if (commit.isPending) return <ProgressView message={IMPORT_TEXT.importing} />;
  return <PreviewResultView {...props} onImport={commit.run} />;
}
