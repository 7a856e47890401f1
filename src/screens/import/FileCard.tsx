import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { TextAction } from '../../components/common/TextAction';
import { IMPORT_TEXT } from '../../constants/importText';
import type { CsvFile } from '../../services/csv-import/importTypes';
import { layoutStyles } from '../../theme/layoutStyles';

export interface FileCardProps {
  file: CsvFile;
  onChooseFile: () => void;
}

export function FileCard({ file, onChooseFile }: FileCardProps): ReactNode {
  const { fileName, byteCount, content } = file;
  const rowCount = content.status === 'parsed' ? content.rows.length : undefined;
  return (
    <SectionCard style={styles.card}>
      <AppIcon name="file-delimited-outline" size={28} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {IMPORT_TEXT.formatFileDetails(byteCount, rowCount)}
        </AppText>
      </View>
      <TextAction
        label={IMPORT_TEXT.change}
        accessibleLabel={IMPORT_TEXT.changeFile}
        onPress={onChooseFile}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
