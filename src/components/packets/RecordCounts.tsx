import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORD_COUNT_LABELS } from '../../constants/packetText';
import type { RegisterRecords } from '../../domain/records';
import { SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';

/** Pairs wrap together, so four counts become two rows of two. */
const COLLECTION_PAIRS = [
  ['flags', 'dependencies'],
  ['branchTests', 'decisions'],
] as const;

interface RecordCountsProps {
  records: RegisterRecords;
  color?: PaletteColor;
}

export function RecordCounts({ records, color }: RecordCountsProps): ReactNode {
  return (
    <View style={styles.counts}>
      {COLLECTION_PAIRS.map((collections) => (
        <View key={collections[0]} style={styles.pair}>
          {collections.map((collection) => (
            <View key={collection} accessible style={styles.count}>
              <AppText variant="title" color={color} isCompact>
                {formatNumber(records[collection].length)}
              </AppText>
              <AppText variant="caption" color={color ?? 'textSecondary'} isCompact>
                {RECORD_COUNT_LABELS[collection]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pair: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  count: { flexGrow: 1, minWidth: 52 },
});
