import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SMALL_WINDOW, SPACING } from '../../theme/tokens';
import { ActionButton } from './ActionButton';
import type { ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { EmptyStateDrawing } from './EmptyStateDrawing';

interface EmptyStateProps {
  /** Marks the rows of the drawing. */
  icon: IconName;
  badgeIcon?: IconName;
  title: string;
  message: string;
  /** The first is the primary button. */
  actions?: ActionButtonProps[];
}

/** Guidance for a view with nothing to show. Put it in a scrolling parent. */
export function EmptyState({
  icon,
  badgeIcon = 'plus',
  title,
  message,
  actions = [],
}: EmptyStateProps): ReactNode {
  const showsDrawing = useWindowDimensions().height >= SMALL_WINDOW.height;
  return (
    <View style={styles.container}>
      {showsDrawing && <EmptyStateDrawing icon={icon} badgeIcon={badgeIcon} />}
      <AppText role="heading" variant="title" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={[layoutStyles.centeredText, styles.message]}>
        {message}
      </AppText>
      {actions.map((action, index) => (
        <ActionButton
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  message: { marginBottom: SPACING.md },
});
