import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { IMPORT_TEXT } from '../../constants/importText';
import { ColumnGuideCard } from './ColumnGuideCard';
import { RecentImportsCard } from './RecentImportsCard';
import { RestoreButton } from './RestoreButton';
import { StatusHeading } from './StatusHeading';

export function StartView({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  return (
    <ScreenLayout
      title={IMPORT_TEXT.title}
      footer={
        <>
          <ActionButton
            label={IMPORT_TEXT.chooseFile}
            icon="file-delimited-outline"
            onPress={onChooseFile}
          />
          <RestoreButton />
        </>
      }
    >
      <ScrollColumn>
        <StatusHeading
          icon="table-arrow-down"
          tone="primary"
          title={IMPORT_TEXT.introTitle}
          message={IMPORT_TEXT.introMessage}
        />
        <RecentImportsCard />
        <ColumnGuideCard />
      </ScrollColumn>
    </ScreenLayout>
  );
}
