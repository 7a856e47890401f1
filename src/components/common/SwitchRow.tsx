import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  icon,
  title,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={22} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACING.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
