import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** Adds space above, to part it from the section before. */
  isSpaced?: boolean;
}

export function SectionHeading({ title, isSpaced }: SectionHeadingProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="heading"
      style={[layoutStyles.shrink, isSpaced && styles.spaced]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: SPACING.md } });
