/**
 * Checks what holds for every register at any time, in linear time. The rules for making a change,
 * such as the cleanup gate or the ban on future dates, do not apply to records that already exist.
 */
import { indexItems } from '../utils/collections';
import { validateRationale } from './decisionRules';
import { buildDependencyGraph } from './dependencyGraph';
import { normalizeTags, validateFlagFields } from './flagRules';
import { hasConsistentLifecycle } from './lifecycle';
import { findRecordDefect } from './packetDefect';
import type { FieldDefect, PacketDefect, RecordCollection } from './packetDefect';
import type { BranchTest, Decision, Dependency, Flag, RegisterRecords } from './records';
import { findStoredCycle } from './storedCycle';
import { MAX_NOTE_LENGTH, validateLength, validateNote } from './text';
import type { ValidationError } from './validationError';

type FlagIndex = ReadonlyMap<string, Flag>;

function toFieldDefect([violation]: ValidationError[]): FieldDefect | undefined {
  return violation && { field: violation.field, code: 'rule_violation', violation };
}

function findFlagDefect(flag: Flag): FieldDefect | undefined {
  const ruleDefect = toFieldDefect(validateFlagFields(flag));
  if (ruleDefect) return ruleDefect;
  if (normalizeTags(flag.tags).length < flag.tags.length) {
    return { field: 'tags', code: 'invalid_value' };
  }
  if (!hasConsistentLifecycle(flag)) return { field: 'lifecycle', code: 'inconsistent_lifecycle' };
  return undefined;
}

function findDependencyDefect(dependency: Dependency, flags: FlagIndex): FieldDefect | undefined {
  const { fromFlagId, toFlagId, note } = dependency;
  if (!flags.has(fromFlagId)) return { field: 'fromFlagId', code: 'unknown_flag' };
  if (!flags.has(toFlagId)) return { field: 'toFlagId', code: 'unknown_flag' };
  return toFieldDefect(
    fromFlagId === toFlagId ? [{ field: 'toFlagId', code: 'self_dependency' }] : validateNote(note),
  );
}

function findTestDefect({ flagId, note }: BranchTest, flags: FlagIndex): FieldDefect | undefined {
  if (!flags.has(flagId)) return { field: 'flagId', code: 'unknown_flag' };
  return toFieldDefect(validateNote(note));
}

function findDecisionDefect(decision: Decision, flags: FlagIndex): FieldDefect | undefined {
  const { flagId, rationale } = decision;
  if (flagId !== null && !flags.has(flagId)) return { field: 'flagId', code: 'unknown_flag' };
  // `validateRationale` measures the trimmed text, but the text is stored as given.
  return toFieldDefect(
    validateRationale(rationale).concat(validateLength('rationale', rationale, MAX_NOTE_LENGTH)),
  );
}

function findDuplicate<Item>(
  collection: RecordCollection,
  records: Item[],
  getUniqueKey: (record: Item) => string,
  defect: FieldDefect,
): PacketDefect | undefined {
  const seenKeys = new Set<string>();
  return findRecordDefect(collection, records, (record) => {
    const uniqueKey = getUniqueKey(record);
    if (seenKeys.has(uniqueKey)) return defect;
    seenKeys.add(uniqueKey);
    return undefined;
  });
}

function findDuplicateId(
  collection: RecordCollection,
  records: { id: string }[],
): PacketDefect | undefined {
  const defect: FieldDefect = { field: 'id', code: 'duplicate_value' };
  return findDuplicate(collection, records, ({ id }) => id, defect);
}

function findCycleDefect(flags: FlagIndex, dependencies: Dependency[]): PacketDefect | undefined {
  const cycleKeys = findStoredCycle(buildDependencyGraph(flags, dependencies));
  return cycleKeys ? { code: 'cycle', cycleKeys } : undefined;
}

/** Two flags have at most one dependency, whatever its kind and direction. */
function getPairKey({ fromFlagId, toFlagId }: Dependency): string {
  return JSON.stringify([fromFlagId, toFlagId].sort());
}

export function findIntegrityDefect(records: RegisterRecords): PacketDefect | undefined {
  const { flags, dependencies, branchTests, decisions } = records;
  const flagsById = indexItems(flags, ({ id }) => id);
  return (
    findRecordDefect('flags', flags, findFlagDefect) ??
    findDuplicateId('flags', flags) ??
    findDuplicate('flags', flags, ({ key }) => key, { field: 'key', code: 'duplicate_value' }) ??
    findRecordDefect('dependencies', dependencies, (dependency) =>
      findDependencyDefect(dependency, flagsById),
    ) ??
    findDuplicateId('dependencies', dependencies) ??
    findCycleDefect(flagsById, dependencies) ??
    findDuplicate('dependencies', dependencies, getPairKey, {
      field: 'toFlagId',
      code: 'duplicate_link',
    }) ??
    findRecordDefect('branchTests', branchTests, (test) => findTestDefect(test, flagsById)) ??
    findDuplicateId('branchTests', branchTests) ??
    findDuplicate('branchTests', branchTests, ({ path, flagId }) => `${path} ${flagId}`, {
      field: 'path',
      code: 'duplicate_test',
    }) ??
    findRecordDefect('decisions', decisions, (decision) =>
      findDecisionDefect(decision, flagsById),
    ) ??
    findDuplicateId('decisions', decisions)
  );
}
