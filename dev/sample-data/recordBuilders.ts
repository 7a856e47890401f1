/** Builders of valid records, shared by the datasets and the tests. A flag's ID defaults to its key. */
import type { CalendarDate } from '../../src/domain/calendarDate';
import { buildFlag, createDefaultFlagInput } from '../../src/domain/flagRules';
import type {
  BranchPath,
  BranchTest,
  BranchTestStatus,
  Decision,
  Dependency,
  DependencyKind,
  Flag,
} from '../../src/domain/records';
import { deriveCurrentValue } from '../../src/domain/rollout';

export const REFERENCE_DATE: CalendarDate = '2027-01-10';
const REFERENCE_TIMESTAMP = `${REFERENCE_DATE}T09:00:00.000Z`;

/** Derives the current value, state and default expiry unless `fields` sets them. */
export function createFlag(key: string, fields: Partial<Flag> = {}): Flag {
  const input = {
    ...createDefaultFlagInput(fields.createdAt ?? REFERENCE_DATE, 90),
    key,
    currentValue: deriveCurrentValue(fields.rolloutPercent ?? 0),
    ...fields,
  };
  return {
    ...buildFlag(input, { id: key, lifecycle: 'proposed' }, REFERENCE_TIMESTAMP),
    ...fields,
  };
}

export function createRemovedFlag(key: string, fields: Partial<Flag> = {}): Flag {
  return createFlag(key, {
    rolloutPercent: 100,
    permanentState: 'keep_on',
    lifecycle: 'removed',
    cleanedUpAt: REFERENCE_DATE,
    ...fields,
  });
}

export function createDependency(
  fromFlagId: string,
  toFlagId: string,
  kind: DependencyKind = 'requires',
  note: string | null = null,
): Dependency {
  return { id: `${fromFlagId}>${toFlagId}`, fromFlagId, toFlagId, kind, note };
}

export function createBranchTest(
  flagId: string,
  path: BranchPath,
  status: BranchTestStatus = 'passing',
  note: string | null = null,
): BranchTest {
  return { id: `${flagId}:${path}`, flagId, path, status, note, updatedAt: REFERENCE_TIMESTAMP };
}

export function createDecision(
  id: string,
  flagId: string | null,
  fields: Partial<Decision> = {},
): Decision {
  return {
    id,
    flagId,
    type: 'other',
    rationale: 'Agreed in the weekly review.',
    deciderRole: 'product',
    decidedAt: REFERENCE_DATE,
    ...fields,
  };
}
