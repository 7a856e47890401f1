import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { FooterNote } from '../../components/common/FooterNote';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { describeReadingNotes } from '../../constants/importRowText';
import {
  EMPTY_FILTER_MESSAGES,
  IMPORT_PREVIEW_TEXT,
  IMPORT_TEXT,
  formatFilterLabel,
} from '../../constants/importText';
import { ROW_FILTERS } from '../../services/csv-import/importTypes';
import type { ImportPreview } from '../../services/csv-import/importTypes';
import { SPACING } from '../../theme/tokens';
import { CorrectionBanners } from './CorrectionBanners';
import { CsvFileCard } from './CsvFileCard';
import type { CsvFileCardProps } from './CsvFileCard';
import { RowTable } from './RowTable';
import { useImportPreview } from './useImportPreview';

interface PreviewViewProps extends CsvFileCardProps {
  preview: ImportPreview;
  onImport: () => void;
}

export function PreviewView({ preview, onImport, ...fileProps }: PreviewViewProps): ReactNode {
  const { rows, rowCounts } = preview;
  const { rowFilter, setRowFilter } = useImportPreview((state) => state);
  const shownRows = useMemo(
    () => (rowFilter === 'all' ? rows : rows.filter(({ status }) => status === rowFilter)),
    [rows, rowFilter],
  );
  const validCount = rowCounts.new + rowCounts.update;
  const readingNotes = describeReadingNotes(preview);
  return (
    <ScreenLayout
      title={IMPORT_TEXT.title}
      footer={
        <>
          <FooterNote text={IMPORT_PREVIEW_TEXT.formatOutcome(validCount, rowCounts.error)} />
          <ActionButton
            label={IMPORT_PREVIEW_TEXT.importValidRows}
            isDisabled={validCount === 0}
            onPress={onImport}
          />
        </>
      }
    >
      <RowTable rows={shownRows}>
        <CsvFileCard {...fileProps} />
        <SegmentedControl
          label={IMPORT_PREVIEW_TEXT.filterLabel}
          options={ROW_FILTERS}
          optionLabels={{
            all: formatFilterLabel('all', rows.length),
            new: formatFilterLabel('new', rowCounts.new),
            update: formatFilterLabel('update', rowCounts.update),
            error: formatFilterLabel('error', rowCounts.error),
          }}
          value={rowFilter}
          onChange={setRowFilter}
        />
        <CorrectionBanners preview={preview} />
        {readingNotes !== '' && (
          <AppText variant="caption" color="textSecondary">
            {readingNotes}
          </AppText>
        )}
        {rowFilter !== 'all' && shownRows.length === 0 && (
          <AppText variant="bodyStrong" color="textSecondary" style={styles.emptyMessage}>
            {EMPTY_FILTER_MESSAGES[rowFilter]}
          </AppText>
        )}
      </RowTable>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: SPACING.xxl, textAlign: 'center' },
});
