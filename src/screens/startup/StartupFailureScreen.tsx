import type { ReactNode } from 'react';

import { BrandScreen } from '../../components/common/BrandScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { STARTUP_TEXT } from '../../constants/startupText';

interface StartupFailureScreenProps {
  cause: 'openFailed' | 'newerVersion' | 'renderFailed';
  onRetry: () => void;
}

export function StartupFailureScreen({ cause, onRetry }: StartupFailureScreenProps): ReactNode {
  const isNewerVersion = cause === 'newerVersion';
  return (
    <BrandScreen>
      <EmptyState
        icon="flag-outline"
        badgeIcon={isNewerVersion ? 'arrow-up' : 'exclamation'}
        {...STARTUP_TEXT[cause]}
        actions={isNewerVersion ? [] : [{ label: STARTUP_TEXT.tryAgain, onPress: onRetry }]}
      />
    </BrandScreen>
  );
}
