import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';

/** A scrolling body with the screen margin and a gap between its children. */
export function ScrollColumn({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.column, styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
});
