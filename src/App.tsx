import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ToastHost } from './components/common/ToastHost';
import { ServiceReactContext } from './hooks/useServiceContext';
import { useStartup } from './hooks/useStartup';
import { useRegister } from './hooks/useStores';
import { useTodayRefresh } from './hooks/useTodayRefresh';
import { AppNavigator } from './navigation/AppNavigator';
import type { PlatformAdapters } from './platform/adapters';
import { NoticeScreen } from './screens/notice/NoticeScreen';
import { RenderErrorBoundary } from './screens/startup/RenderErrorBoundary';
import { StartupFailureScreen } from './screens/startup/StartupFailureScreen';
import { StartupProgressScreen } from './screens/startup/StartupProgressScreen';
import { FONT_ASSETS } from './theme/fontAssets';
import { layoutStyles } from './theme/layoutStyles';
import { createPaperTheme } from './theme/libraryThemes';
import { useAppTheme } from './theme/useAppTheme';

void SplashScreen.preventAutoHideAsync();

function RegisterScreens(): ReactNode {
  useTodayRefresh();
  const isNoticeAcknowledged = useRegister((state) => state.settings.noticeAcknowledged);
  return (
    <>
      {isNoticeAcknowledged ? <AppNavigator /> : <NoticeScreen />}
      <ToastHost />
    </>
  );
}

export function App({ platform }: { platform: PlatformAdapters }): ReactNode {
  const theme = useAppTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const { startup, retryStartup } = useStartup(platform);
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  // The app is still usable in the system font if a bundled one fails to load.
  const canRenderText = hasLoadedFonts || fontError !== null;

  useEffect(() => {
    if (canRenderText) SplashScreen.hide();
  }, [canRenderText]);

  if (!canRenderText) return null;
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="auto" />
          {startup.status === 'opening' && <StartupProgressScreen />}
          {startup.status === 'failed' && (
            <StartupFailureScreen cause={startup.cause} onRetry={retryStartup} />
          )}
          {startup.status === 'ready' && (
            <RenderErrorBoundary onError={platform.logError}>
              <ServiceReactContext value={startup.context}>
                <RegisterScreens />
              </ServiceReactContext>
            </RenderErrorBoundary>
          )}
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
