import { sortFlagsByKey } from './flagSort';
import type {
  BranchTest,
  Decision,
  Dependency,
  Flag,
  ImportJob,
  Register,
  RegisterSettings,
} from './records';
import { DEFAULT_SETTINGS } from './settings';

/** One atomic write. A record replaces the stored one with its ID, or is appended. */
export interface RegisterChange {
  flags?: Flag[];
  dependencies?: Dependency[];
  branchTests?: BranchTest[];
  decisions?: Decision[];
  importJobs?: ImportJob[];
  settings?: RegisterSettings;
  /** Also deletes the flag's dependencies and tests, and sets its decisions' `flagId` to `null`. */
  deletedFlagId?: string;
  deletedDependencyId?: string;
}

export const EMPTY_REGISTER: Register = {
  flags: [],
  dependencies: [],
  branchTests: [],
  decisions: [],
  importJobs: [],
  settings: DEFAULT_SETTINGS,
};

function upsertRecords<Item extends { id: string }>(stored: Item[], changed: Item[] = []): Item[] {
  if (changed.length === 0) return stored;
  const pendingById = new Map(changed.map((record) => [record.id, record]));
  const updated = stored.map((record) => {
    const replacement = pendingById.get(record.id);
    if (replacement) pendingById.delete(record.id);
    return replacement ?? record;
  });
  return updated.concat(Array.from(pendingById.values()));
}

function deleteFlagRecords(register: Register, flagId: string): Register {
  return {
    ...register,
    flags: register.flags.filter(({ id }) => id !== flagId),
    dependencies: register.dependencies.filter(
      ({ fromFlagId, toFlagId }) => fromFlagId !== flagId && toFlagId !== flagId,
    ),
    branchTests: register.branchTests.filter((branchTest) => branchTest.flagId !== flagId),
    decisions: register.decisions.map((decision) =>
      decision.flagId === flagId ? { ...decision, flagId: null } : decision,
    ),
  };
}

/** An array that `change` does not touch keeps its identity, so values derived from it stay cached. */
export function applyRegisterChange(register: Register, change: RegisterChange): Register {
  const { deletedFlagId, deletedDependencyId } = change;
  const dependencies = upsertRecords(register.dependencies, change.dependencies);
  const changedRegister: Register = {
    flags: sortFlagsByKey(upsertRecords(register.flags, change.flags)),
    dependencies: deletedDependencyId
      ? dependencies.filter(({ id }) => id !== deletedDependencyId)
      : dependencies,
    branchTests: upsertRecords(register.branchTests, change.branchTests),
    decisions: upsertRecords(register.decisions, change.decisions),
    importJobs: upsertRecords(register.importJobs, change.importJobs),
    settings: change.settings ?? register.settings,
  };
  return deletedFlagId ? deleteFlagRecords(changedRegister, deletedFlagId) : changedRegister;
}
