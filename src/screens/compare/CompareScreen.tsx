import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function CompareScreen(): ReactNode {
  return <ScreenLayout title="Compare" />;
}
