import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { TouchTarget } from '../../components/common/TouchTarget';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import { useOpenFlagList } from '../../hooks/useOpenFlagList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { IconName } from '../../theme/appearance';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

type HubRoute = keyof typeof DASHBOARD_TEXT.hub;

/** Each group wraps as one, so six entries become two rows of three. */
const ENTRY_GROUPS: { route: HubRoute; icon: IconName }[][] = [
  [
    { route: 'FlagList', icon: 'flag-outline' },
    { route: 'DecisionLog', icon: 'gavel' },
    { route: 'Compare', icon: 'compare-horizontal' },
  ],
  [
    { route: 'Import', icon: 'tray-arrow-down' },
    { route: 'Packet', icon: 'file-document-outline' },
    { route: 'PlateLibrary', icon: 'book-open-page-variant-outline' },
  ],
];

export function NavigationHub(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openFlagList = useOpenFlagList();
  return (
    <View style={styles.hub}>
      {ENTRY_GROUPS.map((entries, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {entries.map(({ route, icon }) => (
            <TouchTarget
              key={route}
              label={DASHBOARD_TEXT.hub[route]}
              onPress={() => (route === 'FlagList' ? openFlagList({}) : navigation.navigate(route))}
              style={styles.entry}
            >
              <View style={styles.iconTile}>
                <AppIcon name={icon} size={24} />
              </View>
              <AppText variant="micro" isCompact>
                {DASHBOARD_TEXT.hub[route]}
              </AppText>
            </TouchTarget>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hub: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
  // With `flexGrow` on an entry, Yoga would measure each group at full width and leave a blank row.
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  entry: { minWidth: 58, paddingHorizontal: 3, alignItems: 'center', gap: 6 },
  iconTile: {
    width: 50,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
}));
