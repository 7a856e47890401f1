import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIFECYCLE_LABELS } from '../../constants/labels';
import type { Lifecycle } from '../../domain/records';
import { LIFECYCLE_APPEARANCE } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

export function LifecycleLabel({
  lifecycle,
  isCompact,
}: {
  lifecycle: Lifecycle;
  isCompact?: boolean;
}): ReactNode {
  const { icon, color } = LIFECYCLE_APPEARANCE[lifecycle];
  return (
    <View style={styles.label}>
      <AppIcon name={icon} size={16} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        style={layoutStyles.shrink}
        isCompact={isCompact}
      >
        {LIFECYCLE_LABELS[lifecycle]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
