import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { SectionCard } from './SectionCard';
import { TextAction } from './TextAction';
import type { TextActionProps } from './TextAction';

interface FileCardProps {
  icon: IconName;
  fileName: string;
  detail: string;
  action?: TextActionProps;
}

export function FileCard({ icon, fileName, detail, action }: FileCardProps): ReactNode {
  return (
    <SectionCard style={styles.card}>
      <AppIcon name={icon} size={28} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {action && <TextAction {...action} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
