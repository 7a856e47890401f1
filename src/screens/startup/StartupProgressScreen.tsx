import type { ReactNode } from 'react';

import { BrandScreen } from '../../components/common/BrandScreen';
import { ProgressState } from '../../components/common/ProgressState';
import { STARTUP_TEXT } from '../../constants/startupText';

export function StartupProgressScreen(): ReactNode {
  return (
    <BrandScreen>
      <ProgressState message={STARTUP_TEXT.loading} />
    </BrandScreen>
  );
}
