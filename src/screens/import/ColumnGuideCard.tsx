import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { TextAction } from '../../components/common/TextAction';
import { COLUMN_GUIDE, IMPORT_TEXT } from '../../constants/importText';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { COLUMN_HEADINGS, FLAG_FIELDS } from '../../services/csv-import/csvColumns';
import { shareCsvTemplate } from '../../services/csv-import/csvFiles';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

export function ColumnGuideCard(): ReactNode {
  const styles = useStyles();
  const { platform } = useServiceContext();
  const sharing = useRetryableAction(() => shareCsvTemplate(platform), IMPORT_TEXT.templateFailed);
  return (
    <SectionCard
      title={IMPORT_TEXT.columnsTitle}
      accessory={
        <TextAction
          label={IMPORT_TEXT.shareTemplate}
          icon="tray-arrow-up"
          onPress={() => sharing.run()}
        />
      }
    >
      <AppText variant="caption" color="textSecondary">
        {IMPORT_TEXT.columnsMessage}
      </AppText>
      <View>
        {FLAG_FIELDS.map((field) => (
          <View key={field} accessible style={[layoutStyles.spacedRow, styles.row]}>
            <AppText variant="keySmall" color="primary">
              {COLUMN_HEADINGS[field][0]}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={layoutStyles.shrink}>
              {COLUMN_GUIDE[field].hint}
            </AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
