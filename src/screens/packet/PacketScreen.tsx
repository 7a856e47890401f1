import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/common/ScreenLayout';

export function PacketScreen(): ReactNode {
  return <ScreenLayout title="Packet" />;
}
