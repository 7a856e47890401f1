import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BrandScreen } from '../../components/common/BrandScreen';
import { IconAction } from '../../components/common/IconAction';
import { RoundAddButton } from '../../components/common/RoundAddButton';
import { NoFlagsState } from '../../components/flags/NoFlagsState';
import { COMMON_TEXT } from '../../constants/commonText';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import { EMPTY_FLAG_FILTER } from '../../domain/flagFilter';
import { useDeferredRegister, useFlagList } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectDashboardSummary } from '../../store/registerSelectors';
import { CountTiles } from './CountTiles';
import { NavigationHub } from './NavigationHub';
import { SummaryCards } from './SummaryCards';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactNode {
  const summary = selectDashboardSummary(useDeferredRegister());
  const setFilter = useFlagList((state) => state.setFilter);
  const isFocused = useIsFocused();
  const hasFlags = summary.totalCount > 0;

  function openSearch(): void {
    setFilter(EMPTY_FLAG_FILTER);
    navigation.navigate('FlagList', { shouldFocusSearch: true });
  }

  return (
    <BrandScreen
      isFocused={isFocused}
      headerIcons={
        <>
          {hasFlags && (
            <IconAction
              icon="magnify"
              color="onHeader"
              label={DASHBOARD_TEXT.search}
              onPress={openSearch}
            />
          )}
          <IconAction
            icon="cog-outline"
            color="onHeader"
            label={DASHBOARD_TEXT.settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      headerContent={hasFlags && <CountTiles summary={summary} />}
      overlay={
        hasFlags && (
          <RoundAddButton
            label={COMMON_TEXT.addFlag}
            onPress={() => navigation.navigate('FlagEditor')}
          />
        )
      }
    >
      <NavigationHub />
      {hasFlags ? <SummaryCards summary={summary} /> : <NoFlagsState />}
    </BrandScreen>
  );
}
