import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING, TONE_COLORS } from '../../theme/tokens';
import type { Tone } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface TonePillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A read-only label. Put it in a row, or it stretches to the width of its column. */
export function TonePill({ label, tone = 'primary', icon }: TonePillProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[container] }]}>
      {icon && <AppIcon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={layoutStyles.shrink} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
