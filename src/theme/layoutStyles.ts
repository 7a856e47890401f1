import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  /** Lets text inside a row wrap instead of overflowing. */
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** A row that continues on the next line when text is large. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stack: { gap: SPACING.sm },
  centeredText: { textAlign: 'center' },
  /** The screen margin, and a centred column on a tablet. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
