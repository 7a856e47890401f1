import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshToday } from '../services/serviceContext';
import { useServiceContext } from './useServiceContext';

function getMillisecondsUntilMidnight(now: Date): number {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();
}

/** Moves `today` at midnight and whenever the app returns to the foreground. */
export function useTodayRefresh(): void {
  const context = useServiceContext();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshAndSchedule(): void {
      refreshToday(context);
      clearTimeout(timer);
      timer = setTimeout(
        refreshAndSchedule,
        getMillisecondsUntilMidnight(context.platform.getNow()),
      );
    }
    refreshAndSchedule();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAndSchedule();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [context]);
}
