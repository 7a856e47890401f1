import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { TonePill } from '../../components/common/TonePill';
import { IMPORT_TEXT } from '../../constants/importText';
import { useRegister } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { formatTimestampDate } from '../../utils/format';

const MAX_LISTED_JOB_COUNT = 3;

export function RecentImportsCard(): ReactNode {
  const importJobs = useRegister((state) => state.importJobs);
  if (importJobs.length === 0) return null;
  const latestJobs = importJobs.slice(-MAX_LISTED_JOB_COUNT).reverse();
  return (
    <SectionCard title={IMPORT_TEXT.recentTitle}>
      {latestJobs.map(({ id, fileName, createdAt, rowsImported, rowsFailed }) => (
        <View key={id} accessible style={[layoutStyles.spacedRow, styles.row]}>
          <View style={layoutStyles.shrink}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {fileName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatTimestampDate(createdAt)}
            </AppText>
          </View>
          <View style={[layoutStyles.wrappingRow, layoutStyles.shrink]}>
            <TonePill tone="success" label={IMPORT_TEXT.formatImportedCount(rowsImported)} />
            {rowsFailed > 0 && (
              <TonePill tone="error" label={IMPORT_TEXT.formatFailedCount(rowsFailed)} />
            )}
          </View>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ row: { rowGap: SPACING.xs } });
