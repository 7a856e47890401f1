import type { RegisterRepository } from '../../src/database/repository';
import { validateFlagFields } from '../../src/domain/flagRules';
import { sortFlagsByKey } from '../../src/domain/flagSort';
import type { Register } from '../../src/domain/records';
import { EMPTY_REGISTER, applyRegisterChange } from '../../src/domain/registerChange';

function hasDuplicates(values: string[]) {
  return new Set(values).size < values.length;
}

/** Rejects what SQLite's keys and constraints reject. */
function assertConstraints({ flags, dependencies, branchTests, decisions }: Register) {
  const flagIds = new Set(flags.map(({ id }) => id));
  const referencedIds = [
    ...dependencies.flatMap(({ fromFlagId, toFlagId }) => [fromFlagId, toFlagId]),
    ...[...branchTests, ...decisions].flatMap(({ flagId }) => flagId ?? []),
  ];
  if (referencedIds.some((id) => !flagIds.has(id)))
    throw new Error('FOREIGN KEY constraint failed');
  if (
    hasDuplicates(flags.map(({ key }) => key)) ||
    hasDuplicates(dependencies.map(({ fromFlagId, toFlagId }) => `${fromFlagId} ${toFlagId}`)) ||
    hasDuplicates(branchTests.map(({ flagId, path }) => `${flagId} ${path}`))
  ) {
    throw new Error('UNIQUE constraint failed');
  }
  if (
    flags.some((flag) => validateFlagFields(flag).length > 0) ||
    dependencies.some(({ fromFlagId, toFlagId }) => fromFlagId === toFlagId)
  ) {
    throw new Error('CHECK constraint failed');
  }
}

export interface InMemoryRepository extends RegisterRepository {
  /** Makes the next write reject with `error` and change nothing. */
  failNextWrite: (error?: Error) => void;
}

export function createInMemoryRepository(initialRegister = EMPTY_REGISTER): InMemoryRepository {
  assertConstraints(initialRegister);
  let register = initialRegister;
  let nextWriteError: Error | null = null;

  async function storeRegister(changedRegister: Register) {
    const error = nextWriteError;
    nextWriteError = null;
    if (error) throw error;
    assertConstraints(changedRegister);
    register = changedRegister;
  }

  return {
    readRegister: async () => ({ ...register, flags: sortFlagsByKey(register.flags) }),
    writeChange: (change) => storeRegister(applyRegisterChange(register, change)),
    replaceRecords: ({ flags, dependencies, branchTests, decisions }) =>
      storeRegister({ ...register, flags, dependencies, branchTests, decisions }),
    deleteAllData: () => storeRegister(EMPTY_REGISTER),
    failNextWrite: (error = new Error('disk I/O error')) => {
      nextWriteError = error;
    },
  };
}
