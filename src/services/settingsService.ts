import { EMPTY_REGISTER } from '../domain/registerChange';
import { validateDefaultExpiryDays } from '../domain/settings';
import { resetScreenStores } from '../store/appStores';
import { assertValid, commitChange } from './commitChange';
import type { ServiceContext } from './serviceContext';

export function acknowledgeNotice(context: ServiceContext): Promise<void> {
  return commitChange(context, ({ settings }) => ({
    settings: { ...settings, noticeAcknowledged: true },
  }));
}

/** Stored flags keep their expiry dates. */
export function saveDefaultExpiryDays(context: ServiceContext, dayCount: number): Promise<void> {
  return commitChange(context, ({ settings }) => {
    assertValid(validateDefaultExpiryDays(dayCount));
    return { settings: { ...settings, defaultExpiryDays: dayCount } };
  });
}

/** Returns `false`, after logging the error, if a cached export or picked file may remain. */
export function tryClearCachedFiles({ platform }: ServiceContext): boolean {
  try {
    platform.fileStorage.clearCachedFiles();
    return true;
  } catch (error) {
    platform.logError(error);
    return false;
  }
}

/**
 * Returns the app to a fresh install. If this rejects, nothing was deleted: cached files cannot be
 * rolled back, so they are cleared after the commit, and the result reports their failure.
 */
export async function deleteAllData(context: ServiceContext): Promise<{ isCacheCleared: boolean }> {
  const { repository, stores } = context;
  await context.enqueueWrite(async () => {
    await repository.deleteAllData();
    resetScreenStores(stores);
    stores.register.setState(EMPTY_REGISTER);
  });
  // Queued behind any export in progress, whose file would otherwise arrive after the clearing.
  return context.enqueueFileTask(() =>
    Promise.resolve({ isCacheCleared: tryClearCachedFiles(context) }),
  );
}
