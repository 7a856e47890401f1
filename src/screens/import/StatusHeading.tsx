import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING, TONE_COLORS } from '../../theme/tokens';
import type { Tone } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const BADGE_SIZE = 56;

interface StatusHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, container } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[container] }]}>
        <AppIcon name={icon} size={30} color={foreground} />
      </View>
      <AppText role="heading" variant="title" style={layoutStyles.centeredText} isCompact>
        {title}
      </AppText>
      <AppText color="textSecondary" style={layoutStyles.centeredText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
  },
});
