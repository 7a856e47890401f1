import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';

/** Fills its parent while work is under way. The native spinner turns even when JavaScript is busy. */
export function ProgressState({ message }: { message: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={colors.primary} />
      <AppText
        accessibilityLiveRegion="polite"
        color="textSecondary"
        style={layoutStyles.centeredText}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
