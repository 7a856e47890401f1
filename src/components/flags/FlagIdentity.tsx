import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Flag } from '../../domain/records';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from '../common/AppText';
import { LifecycleLabel } from './LifecycleLabel';

/** A flag's key over its state and rollout. */
export function FlagIdentity({ flag }: { flag: Flag }): ReactNode {
  return (
    <View style={layoutStyles.shrink}>
      <AppText variant="key">{flag.key}</AppText>
      <View style={layoutStyles.wrappingRow}>
        <LifecycleLabel lifecycle={flag.lifecycle} />
        <AppText variant="caption" color="textSecondary">
          {flag.rolloutPercent}%
        </AppText>
      </View>
    </View>
  );
}
