import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ReactNode } from 'react';

import { BranchTestFormScreen } from '../screens/branch-test-form/BranchTestFormScreen';
import { ChangeStateScreen } from '../screens/change-state/ChangeStateScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DecisionFormScreen } from '../screens/decision-form/DecisionFormScreen';
import { DecisionLogScreen } from '../screens/decision-log/DecisionLogScreen';
import { DependencyFormScreen } from '../screens/dependency-form/DependencyFormScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FlagDetailScreen } from '../screens/flag-detail/FlagDetailScreen';
import { FlagEditorScreen } from '../screens/flag-editor/FlagEditorScreen';
import { FlagListScreen } from '../screens/flag-list/FlagListScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { PacketScreen } from '../screens/packet/PacketScreen';
import { PlateLibraryScreen } from '../screens/plate-library/PlateLibraryScreen';
import { PlateScreen } from '../screens/plate/PlateScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useAppTheme } from '../theme/useAppTheme';
import type { AppRoutes } from './routes';

const Stack = createNativeStackNavigator<AppRoutes>();

/** iOS 26's full-screen back swipe would take the drag that closes a swiped row. The edge swipe stays. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppNavigator(): ReactNode {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="FlagList" component={FlagListScreen} />
        <Stack.Screen name="FlagEditor" component={FlagEditorScreen} />
        <Stack.Screen name="FlagDetail" component={FlagDetailScreen} />
        <Stack.Screen name="ChangeState" component={ChangeStateScreen} />
        <Stack.Screen name="DecisionForm" component={DecisionFormScreen} />
        <Stack.Screen name="DependencyForm" component={DependencyFormScreen} />
        <Stack.Screen name="BranchTestForm" component={BranchTestFormScreen} />
        <Stack.Screen name="DecisionLog" component={DecisionLogScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Packet" component={PacketScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="PlateLibrary" component={PlateLibraryScreen} />
        <Stack.Screen name="Plate" component={PlateScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
