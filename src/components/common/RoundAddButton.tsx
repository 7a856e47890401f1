import type { ReactNode } from 'react';

import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { TouchTarget } from './TouchTarget';

const BUTTON_SIZE = 58;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function RoundAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.button}>
      <AppIcon name="plus" size={28} color="onPrimary" />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 14px rgba(6, 33, 61, 0.3)',
  },
}));
