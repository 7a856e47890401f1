import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function SettingsScreen(): ReactNode {
  return <ScreenLayout title="Settings" />;
}
