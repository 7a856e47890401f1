import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { REFUSAL_TITLES, describeRefusal } from '../../constants/importMessages';
import { IMPORT_TEXT } from '../../constants/importText';
import type { FileRefusal } from '../../services/csv-import/importTypes';
import { CsvFileCard } from './CsvFileCard';
import type { CsvFileCardProps } from './CsvFileCard';
import { RestoreButton } from './RestoreButton';

export function RefusalView({
  refusal,
  ...fileProps
}: CsvFileCardProps & { refusal: FileRefusal }): ReactNode {
  return (
    <ScreenLayout
      title={IMPORT_TEXT.title}
      footer={
        <>
          <ActionButton label={IMPORT_TEXT.chooseAnotherFile} onPress={fileProps.onChooseFile} />
          {refusal.code === 'json_content' && <RestoreButton />}
        </>
      }
    >
      <ScrollColumn>
        <CsvFileCard {...fileProps} />
        <EmptyState
          icon="table"
          badgeIcon="exclamation-thick"
          title={REFUSAL_TITLES[refusal.code]}
          message={describeRefusal(refusal)}
        />
      </ScrollColumn>
    </ScreenLayout>
  );
}
