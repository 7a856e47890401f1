import type { ViewStyle } from 'react-native';

import type { ComparisonColumn } from '../../domain/flagComparison';
import { SPACING } from '../../theme/tokens';

/** Each width holds the column's heading at `COMPACT_FONT_SCALE`. */
const COLUMN_WIDTHS: Record<ComparisonColumn, number> = {
  score: 68,
  rollout: 76,
  age: 80,
  links: 56,
  tests: 78,
  owner: 124,
  cleanup: 104,
};

export const MIN_TABLE_WIDTH = Object.values(COLUMN_WIDTHS).reduce(
  (sum, width) => sum + width,
  2 * SPACING.lg,
);

/** In a table wider than `MIN_TABLE_WIDTH`, the columns grow in proportion. */
export function getColumnStyle(column: ComparisonColumn): ViewStyle {
  return { flex: COLUMN_WIDTHS[column] };
}
