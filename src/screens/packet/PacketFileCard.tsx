import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { TextAction } from '../../components/common/TextAction';
import type { TextActionProps } from '../../components/common/TextAction';
import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';

interface PacketFileCardProps {
  icon: IconName;
  fileName: string;
  detail: string;
  action?: TextActionProps;
}

export function PacketFileCard({ icon, fileName, detail, action }: PacketFileCardProps): ReactNode {
  return (
    <SectionCard style={styles.card}>
      <AppIcon name={icon} size={28} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{fileName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {action && <TextAction {...action} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
