import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORD_COUNT_LABELS } from '../../constants/packetText';
import type { RegisterRecords } from '../../domain/records';
import { SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';

const COLLECTIONS = ['flags', 'dependencies', 'branchTests', 'decisions'] as const;

interface RecordCountsProps {
  records: RegisterRecords;
  color?: PaletteColor;
}

export function RecordCounts({ records, color }: RecordCountsProps): ReactNode {
  return (
    <View style={styles.counts}>
      {COLLECTIONS.map((collection) => (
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
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  count: { flexGrow: 1, minWidth: 52 },
});
