import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ButtonRow } from '../../components/common/ButtonRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SectionHeading } from '../../components/common/SectionHeading';
import { IMPORT_SUMMARY_TEXT, IMPORT_TEXT } from '../../constants/importText';
import { useOpenFlagList } from '../../hooks/useOpenFlagList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ImportSummary, RowStatus } from '../../services/csv-import/importTypes';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING, TONE_COLORS } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { formatNumber } from '../../utils/format';
import { ROW_STATUS_TONES, RowTable } from './RowTable';
import { StatusHeading } from './StatusHeading';
import { useImportPreview } from './useImportPreview';

function RowCountTile({ status, count }: { status: RowStatus; count: number }): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, container } = TONE_COLORS[count === 0 ? 'neutral' : ROW_STATUS_TONES[status]];
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[container] }]}>
      <AppText variant="title" color={foreground} isCompact>
        {formatNumber(count)}
      </AppText>
      <AppText variant="captionStrong" color={foreground} isCompact>
        {IMPORT_SUMMARY_TEXT.countLabels[status]}
      </AppText>
    </View>
  );
}

export function SummaryView({ summary }: { summary: ImportSummary }): ReactNode {
  const { job, newCount, updatedCount, unchangedCount, failedRows } = summary;
  const navigation = useAppNavigation();
  const openFlagList = useOpenFlagList();
  const clearImport = useImportPreview((state) => state.clearImport);

  function viewFlags(): void {
    navigation.popToTop();
    openFlagList({});
  }

  return (
    <ScreenLayout
      title={IMPORT_TEXT.title}
      footer={
        <ButtonRow
          buttons={[
            {
              label: IMPORT_SUMMARY_TEXT.importAnother,
              variant: 'secondary',
              onPress: clearImport,
            },
            { label: IMPORT_SUMMARY_TEXT.viewFlags, onPress: viewFlags },
          ]}
        />
      }
    >
      <RowTable rows={failedRows}>
        <StatusHeading
          icon="check"
          tone="success"
          title={IMPORT_SUMMARY_TEXT.formatTitle(job.rowsImported, job.rowsFailed)}
          message={job.fileName}
        />
        <View style={layoutStyles.row}>
          <RowCountTile status="new" count={newCount} />
          <RowCountTile status="update" count={updatedCount} />
          <RowCountTile status="error" count={job.rowsFailed} />
        </View>
        {unchangedCount > 0 && (
          <AppText variant="caption" color="textSecondary" style={layoutStyles.centeredText}>
            {IMPORT_SUMMARY_TEXT.formatUnchanged(unchangedCount)}
          </AppText>
        )}
        {failedRows.length > 0 && (
          <View>
            <SectionHeading title={IMPORT_SUMMARY_TEXT.failedTitle} isSpaced />
            <AppText variant="caption" color="textSecondary">
              {IMPORT_SUMMARY_TEXT.failedMessage}
            </AppText>
          </View>
        )}
      </RowTable>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md, borderRadius: RADIUS.card },
});
