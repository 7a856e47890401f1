import { NewerSchemaVersionError } from '../database/repository';
import type { RegisterRepository } from '../database/repository';
import { toLocalCalendarDate } from '../domain/calendarDate';
import type { PlatformAdapters } from '../platform/adapters';
import { createAppStores } from '../store/appStores';
import type { AppStores } from '../store/appStores';
import { createSerialQueue } from '../utils/serialQueue';
import type { SerialQueue } from '../utils/serialQueue';

/** The first argument of every service. */
export interface ServiceContext {
  platform: PlatformAdapters;
  repository: RegisterRepository;
  stores: AppStores;
  /** Serialises each check-then-write, so that no write is checked against outdated records. */
  enqueueWrite: SerialQueue;
  /** Serialises work on exported files. Concurrent print jobs can hang on Android. */
  enqueueFileTask: SerialQueue;
}

/** Opens the database and loads it into the stores. */
export async function createServiceContext(platform: PlatformAdapters): Promise<ServiceContext> {
  const repository = await platform.openRepository();
  const register = await repository.readRegister();
  const stores = createAppStores(register, toLocalCalendarDate(platform.getNow()));
  return {
    platform,
    repository,
    stores,
    enqueueWrite: createSerialQueue(),
    enqueueFileTask: createSerialQueue(),
  };
}

/** Returns whether `createServiceContext` rejected because a later release wrote the database. */
export function isNewerDatabaseError(error: unknown): boolean {
  return error instanceof NewerSchemaVersionError;
}

/** Moves the store's `today` to the device's current day. */
export function refreshToday({ platform, stores }: ServiceContext): void {
  const today = toLocalCalendarDate(platform.getNow());
  if (today !== stores.register.getState().today) stores.register.setState({ today });
}
