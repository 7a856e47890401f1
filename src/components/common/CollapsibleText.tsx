import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMMON_TEXT } from '../../constants/commonText';
import { layoutStyles } from '../../theme/layoutStyles';
import type { PaletteColor, TextVariant } from '../../theme/tokens';
import { AppText } from './AppText';
import { TextAction } from './TextAction';

const MAX_UNCOLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 5;

interface CollapsibleTextProps {
  text: string;
  variant?: TextVariant;
  color?: PaletteColor;
}

/** A user's note. A long one starts collapsed, so that it does not bury what follows. */
export function CollapsibleText({ text, ...textProps }: CollapsibleTextProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View>
      {/* Android ignores `numberOfLines` on selectable text. */}
      <AppText
        {...textProps}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        selectable={!isCollapsed}
      >
        {text}
      </AppText>
      {isLong && (
        <View style={layoutStyles.row}>
          <TextAction
            label={isExpanded ? COMMON_TEXT.readLess : COMMON_TEXT.readAll}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}
