import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { COMMON_TEXT } from '../../constants/commonText';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, TYPEFACES } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ placeholder, value, onChange, autoFocus }: SearchBoxProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.box}>
      <AppIcon name="magnify" size={20} />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconAction
          icon="close-circle"
          size={18}
          color="textSecondary"
          label={COMMON_TEXT.clearText}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TYPEFACES.medium,
    fontSize: 14,
    color: colors.text,
  },
}));
