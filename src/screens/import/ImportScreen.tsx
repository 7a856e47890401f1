import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function ImportScreen(): ReactNode {
  return <ScreenLayout title="Import" />;
}
