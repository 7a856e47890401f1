import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function ExportScreen(): ReactNode {
  return <ScreenLayout title="Export" />;
}
