import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View style={[layoutStyles.column, layoutStyles.stack]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
