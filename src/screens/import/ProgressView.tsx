import type { ReactNode } from 'react';

import { ProgressState } from '../../components/common/ProgressState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { IMPORT_TEXT } from '../../constants/importText';

export function ProgressView({ message }: { message: string }): ReactNode {
  return (
    <ScreenLayout title={IMPORT_TEXT.title}>
      <ProgressState message={message} />
    </ScreenLayout>
  );
}
