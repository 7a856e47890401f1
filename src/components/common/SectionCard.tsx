import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { SectionHeading } from './SectionHeading';

interface SectionCardProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SectionCard({ title, accessory, style, children }: SectionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={layoutStyles.spacedRow}>
          <SectionHeading title={title} />
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
