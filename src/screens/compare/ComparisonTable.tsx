import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/common/AppText';
import { COMPARE_TEXT } from '../../constants/compareText';
import {
  DEFAULT_COMPARISON_SORT,
  sortComparedFlags,
  toggleComparisonSort,
} from '../../domain/flagComparison';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { AttentionLegend } from './AttentionLegend';
import { MIN_TABLE_WIDTH } from './columnLayout';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';
import { PinnedView } from './PinnedView';
import { useComparedFlags } from './useComparedFlags';

/** The headings stay in view while the rows scroll, and the keys while the columns do. */
export function ComparisonTable({ scoredFlags }: { scoredFlags: ScoredFlag[] }): ReactNode {
  const [sort, setSort] = useState(DEFAULT_COMPARISON_SORT);
  const comparedFlags = sortComparedFlags(useComparedFlags(scoredFlags), sort);
  const viewportWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const scrollOffset = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
  });
  const viewport = { width: viewportWidth, scrollOffset };

  return (
    <View style={[styles.table, { width: viewportWidth }]}>
      <AppText variant="caption" color="textSecondary" style={styles.hint} isCompact>
        {COMPARE_TEXT.formatHint(comparedFlags.length, viewportWidth < MIN_TABLE_WIDTH)}
      </AppText>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={trackScrollOffset}
      >
        <View style={{ width: Math.max(viewportWidth, MIN_TABLE_WIDTH) }}>
          <ComparisonHeader
            sort={sort}
            onSort={(column) => setSort(toggleComparisonSort(sort, column))}
          />
          <ScrollView style={styles.rows}>
            {comparedFlags.map((comparedFlag) => (
              <ComparisonRow
                key={comparedFlag.flag.id}
                comparedFlag={comparedFlag}
                viewport={viewport}
              />
            ))}
            <PinnedView viewport={viewport}>
              <AttentionLegend comparedFlags={comparedFlags} />
            </PinnedView>
          </ScrollView>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, alignSelf: 'center' },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  rows: { flex: 1 },
});
