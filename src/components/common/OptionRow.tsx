import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface OptionRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: PaletteColor;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A radio button drawn as a card. Put the options in a view with the `radiogroup` role. */
export function OptionRow(props: OptionRowProps): ReactNode {
  const { title, description, icon, isSelected, isDisabled } = props;
  const styles = useStyles();
  const unselectedIcon = isDisabled ? 'lock-outline' : 'radiobox-blank';
  return (
    <TouchTarget
      role="radio"
      label={description ? `${title}. ${description}` : title}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={props.onPress}
      style={[styles.row, isSelected && styles.selectedRow, isDisabled && styles.disabledRow]}
    >
      {icon && <AppIcon name={icon} size={22} color={isDisabled ? 'outline' : props.iconColor} />}
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <AppIcon
        name={isSelected ? 'radiobox-marked' : unselectedIcon}
        size={22}
        color={isSelected ? 'primary' : 'outline'}
      />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  disabledRow: { backgroundColor: colors.background },
}));
