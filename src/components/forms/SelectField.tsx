import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { TouchTarget } from '../common/TouchTarget';
import { FieldFrame } from './FieldFrame';
import type { FieldMessageProps } from './FieldFrame';

interface SelectFieldProps extends FieldMessageProps {
  label: string;
  /** `null` shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  valueVariant?: TextVariant;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a `TextField` and opens a picker. */
export function SelectField(props: SelectFieldProps): ReactNode {
  const { label, valueText, placeholder, valueVariant = 'paragraph', error } = props;
  const styles = useStyles();
  return (
    <FieldFrame hint={props.hint} error={error} actions={props.actions}>
      <TouchTarget
        label={`${label}, ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          props.onPress();
        }}
        style={[styles.outline, error !== undefined && styles.invalidOutline]}
      >
        <View style={styles.label}>
          <AppText variant="caption" color={error ? 'error' : 'textSecondary'} isCompact>
            {label}
          </AppText>
        </View>
        <AppText
          variant={valueText ? valueVariant : 'paragraph'}
          color={valueText ? 'text' : 'textSecondary'}
          style={layoutStyles.fill}
        >
          {valueText ?? placeholder}
        </AppText>
        <AppIcon name={props.icon} size={22} color="textSecondary" />
      </TouchTarget>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 6,
    paddingLeft: 15,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalidOutline: { borderWidth: 2, borderColor: colors.error },
  label: {
    position: 'absolute',
    top: -10,
    left: 11,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.background,
  },
}));
