import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function RestoreScreen(): ReactNode {
  return <ScreenLayout title="Restore" />;
}
