import { useEffect, useRef, useState } from 'react';

import { COMMON_TEXT } from '../constants/commonText';
import { describeValidationError } from '../constants/validationMessages';
import { RuleViolationError } from '../services/commitChange';
import type { Toast } from '../store/toastStore';
import { useServiceContext } from './useServiceContext';

export interface RetryableAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/** Matches SQLite's SQLITE_FULL text and the ENOSPC text of both platforms. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|enough space/i;

function createFailureToast(error: unknown, failureMessage: string, onRetry?: () => void): Toast {
  if (error instanceof RuleViolationError) {
    return { tone: 'error', message: describeValidationError(error.violation) };
  }
  const isStorageFull = STORAGE_FULL_PATTERN.test(String(error));
  const message = isStorageFull ? `${failureMessage} ${COMMON_TEXT.storageFull}` : failureMessage;
  return { tone: 'error', message, onRetry };
}

/**
 * Runs `action` one call at a time, ignoring calls made meanwhile. A rejection shows a toast whose
 * Retry runs the latest `action` with the same arguments. Retry is withdrawn when the component unmounts.
 */
export function useRetryableAction<Arguments extends unknown[] = []>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage: string = COMMON_TEXT.writeFailed,
): RetryableAction<Arguments> {
  const { platform, stores } = useServiceContext();
  const { showToast, dismissToast } = stores.toast.getState();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);
  const failureToastRef = useRef<Toast | null>(null);
  const latestActionRef = useRef(action);

  useEffect(() => {
    latestActionRef.current = action;
  });
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      dismissToast(failureToastRef.current);
    };
  }, [dismissToast]);

  async function runAction(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    dismissToast(failureToastRef.current);
    try {
      await latestActionRef.current(...args);
    } catch (error) {
      platform.logError(error);
      const onRetry = isMountedRef.current ? () => void runAction(args) : undefined;
      failureToastRef.current = createFailureToast(error, failureMessage, onRetry);
      showToast(failureToastRef.current);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runAction(args), isPending };
}
