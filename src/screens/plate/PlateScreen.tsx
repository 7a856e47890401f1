import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function PlateScreen(): ReactNode {
  return <ScreenLayout title="Plate" />;
}
