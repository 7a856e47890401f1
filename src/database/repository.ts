import type { Register, RegisterRecords } from '../domain/records';
import type { RegisterChange } from '../domain/registerChange';

/** Stores the register. Each write is one transaction: if it rejects, nothing has changed. */
export interface RegisterRepository {
  readRegister: () => Promise<Register>;
  writeChange: (change: RegisterChange) => Promise<void>;
  /** Replaces flags, dependencies, tests and decisions. Settings and import jobs stay. */
  replaceRecords: (records: RegisterRecords) => Promise<void>;
  /** Clears every table, which also restores the default settings. */
  deleteAllData: () => Promise<void>;
}

export class NewerSchemaVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database schema version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}
