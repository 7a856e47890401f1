import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { ButtonRow } from '../../components/common/ButtonRow';
import { SectionCard } from '../../components/common/SectionCard';
import { BACKUP_TEXT } from '../../constants/settingsText';
import { hasRecords } from '../../domain/packet';
import { useFullExport } from '../../hooks/useFullExport';
import { useRegister } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';

export function BackupCard(): ReactNode {
  const navigation = useAppNavigation();
  const canExport = useRegister(hasRecords);
  const fullExport = useFullExport();
  const facts: { icon: IconName; text: string }[] = [
    { icon: 'cellphone-lock', text: BACKUP_TEXT.location },
    { icon: 'cloud-outline', text: BACKUP_TEXT.deviceBackup },
    { icon: 'code-json', text: canExport ? BACKUP_TEXT.advice : BACKUP_TEXT.nothingToExport },
  ];
  return (
    <SectionCard title={BACKUP_TEXT.title}>
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <AppIcon name={icon} />
          <AppText style={layoutStyles.fill}>{text}</AppText>
        </View>
      ))}
      <ButtonRow
        buttons={[
          {
            label: BACKUP_TEXT.export,
            icon: 'export-variant',
            onPress: fullExport.run,
            isPending: fullExport.isPending,
            isDisabled: !canExport,
          },
          {
            label: BACKUP_TEXT.restore,
            icon: 'backup-restore',
            variant: 'secondary',
            onPress: () => navigation.navigate('Restore'),
          },
        ]}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ fact: { flexDirection: 'row', gap: SPACING.md } });
