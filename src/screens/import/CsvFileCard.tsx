import type { ReactNode } from 'react';

import { FileCard } from '../../components/common/FileCard';
import { IMPORT_TEXT } from '../../constants/importText';
import type { CsvFile } from '../../services/csv-import/importTypes';

export interface CsvFileCardProps {
  file: CsvFile;
  onChooseFile: () => void;
}

export function CsvFileCard({ file, onChooseFile }: CsvFileCardProps): ReactNode {
  const { fileName, byteCount, content } = file;
  const rowCount = content.status === 'parsed' ? content.rows.length : undefined;
  return (
    <FileCard
      icon="file-delimited-outline"
      fileName={fileName}
      detail={IMPORT_TEXT.formatFileDetails(byteCount, rowCount)}
      action={{
        label: IMPORT_TEXT.change,
        accessibleLabel: IMPORT_TEXT.changeFile,
        onPress: onChooseFile,
      }}
    />
  );
}
