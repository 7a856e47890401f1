import type { ReactNode } from 'react';

import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from './AppText';

/** One line above a footer's button that says what pressing it will do, or why it cannot. */
export function FooterNote({ text }: { text: string }): ReactNode {
  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="caption"
      color="textSecondary"
      style={layoutStyles.centeredText}
      isCompact
    >
      {text}
    </AppText>
  );
}
