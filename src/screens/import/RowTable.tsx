import { memo } from 'react';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { TonePill } from '../../components/common/TonePill';
import { VIRTUAL_LIST_PROPS } from '../../components/common/virtualListProps';
import { shortenCellText } from '../../constants/importMessages';
import { describeImportRow } from '../../constants/importRowText';
import { IMPORT_PREVIEW_TEXT, ROW_FILTER_LABELS } from '../../constants/importText';
import type { ImportRow, RowStatus } from '../../services/csv-import/importTypes';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import type { Tone } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

export const ROW_STATUS_TONES: Record<RowStatus, Tone> = {
  new: 'success',
  update: 'primary',
  error: 'error',
};

const TableRow = memo(function TableRow({ row }: { row: ImportRow }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.rowNumber} isCompact>
        {row.rowNumber}
      </AppText>
      <View style={layoutStyles.fill}>
        <View style={styles.keyLine}>
          <AppText
            variant="key"
            color={row.key ? 'text' : 'textSecondary'}
            style={layoutStyles.fill}
          >
            {shortenCellText(row.key) || IMPORT_PREVIEW_TEXT.noKey}
          </AppText>
          <TonePill label={ROW_FILTER_LABELS[row.status]} tone={ROW_STATUS_TONES[row.status]} />
        </View>
        <AppText variant="caption" color={row.status === 'error' ? 'error' : 'textSecondary'}>
          {describeImportRow(row)}
        </AppText>
      </View>
    </View>
  );
});

function ColumnHeadings(): ReactNode {
  const styles = useStyles();
  const textProps = { variant: 'captionStrong', color: 'textSecondary', isCompact: true } as const;
  return (
    <View style={[styles.row, styles.headings]}>
      <AppText {...textProps} style={styles.rowNumber}>
        {IMPORT_PREVIEW_TEXT.rowHeading}
      </AppText>
      <AppText {...textProps} style={layoutStyles.fill}>
        {IMPORT_PREVIEW_TEXT.keyHeading}
      </AppText>
      <AppText {...textProps}>{IMPORT_PREVIEW_TEXT.resultHeading}</AppText>
    </View>
  );
}

interface RowTableProps {
  rows: ImportRow[];
  /** Shown above the table. It scrolls with the rows, so that it never crowds them out. */
  children: ReactNode;
}

export function RowTable({ rows, children }: RowTableProps): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      {...VIRTUAL_LIST_PROPS}
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => <TableRow row={item} />}
      contentContainerStyle={[layoutStyles.column, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {rows.length > 0 && <ColumnHeadings />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingVertical: SPACING.lg },
  header: { gap: 10 },
  row: {
    flexDirection: 'row',

    gap: SPACING.xs,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headings: { paddingTop: 2, paddingBottom: SPACING.xs },
  rowNumber: { minWidth: 38, paddingRight: SPACING.xs },
  keyLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
}));
