import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function PlateLibraryScreen(): ReactNode {
  return <ScreenLayout title="PlateLibrary" />;
}
