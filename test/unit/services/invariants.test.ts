import * as fc from 'fast-check';

import {
  REFERENCE_DATE,
  createDependency,
  createFlag,
} from '../../../dev/sample-data/recordBuilders';
import { openSqlJsConnection } from '../../../dev/scripts/sqlJsConnection';
import { openSqliteRepository } from '../../../src/database/sqliteRepository';
import { parsePacket } from '../../../src/domain/parsePacket';
import {
  BRANCH_PATHS,
  BRANCH_TEST_STATUSES,
  DECISION_TYPES,
  DEPENDENCY_KINDS,
  LIFECYCLE_STATES,
  PERMANENT_STATES,
} from '../../../src/domain/records';
import type { Dependency, Register } from '../../../src/domain/records';
import { saveBranchTest } from '../../../src/services/branchTestService';
import { RuleViolationError } from '../../../src/services/commitChange';
import { recordDecision } from '../../../src/services/decisionService';
import { addDependency, removeDependency } from '../../../src/services/dependencyService';
import { changeFlagState, deleteFlag, saveFlag } from '../../../src/services/flagService';
import { createServiceContext } from '../../../src/services/serviceContext';
import type { ServiceContext } from '../../../src/services/serviceContext';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createPacketJson } from '../packet/packetBuilders';

const PENDING_FIELDS = { rolloutPercent: 100, permanentState: 'keep_on' } as const;
const INITIAL_FLAGS = [
  createFlag('flag.a'),
  createFlag('flag.b', { rolloutPercent: 50 }),
  createFlag('flag.c', PENDING_FIELDS),
  createFlag('flag.d', PENDING_FIELDS),
  createFlag('flag.e', PENDING_FIELDS),
];
const FLAG_IDS = INITIAL_FLAGS.map(({ id }) => id);
const DECISION_FIELDS = {
  rationale: 'Agreed.',
  deciderRole: 'qa',
  decidedAt: REFERENCE_DATE,
  expiresAt: '2030-01-01',
} as const;

const WRITES = {
  edit: (context, { flagId, rolloutPercent, permanentState }) =>
    saveFlag(context, createFlag(flagId, { rolloutPercent, permanentState }), flagId),
  decide: (context, step) => recordDecision(context, step.flagId, { ...DECISION_FIELDS, ...step }),
  move: (context, step) => changeFlagState(context, step.flagId, { ...DECISION_FIELDS, ...step }),
  link: (context, { flagId, otherFlagId, kind }) =>
    addDependency(context, createDependency(flagId, otherFlagId, kind)),
  unlink: (context: ServiceContext, { flagId }) =>
    removeDependency(
      context,
      flagId,
      context.stores.register.getState().dependencies[0]?.id ?? 'missing',
    ),
  test: (context, { flagId, path, status }) =>
    saveBranchTest(context, { flagId, path, status, note: null }),
  delete: (context, { flagId }) => deleteFlag(context, flagId),
};

const stepArbitrary = fc.record({
  write: fc.constantFrom(
    'edit',
    'decide',
    'decide',
    'move',
    'move',
    'link',
    'link',
    'link',
    'link',
    'unlink',
    'test',
    'delete',
  ),
  flagId: fc.constantFrom(...FLAG_IDS),
  otherFlagId: fc.constantFrom(...FLAG_IDS),
  rolloutPercent: fc.constantFrom(0, 1, 50, 100, 100),
  permanentState: fc.constantFrom(...PERMANENT_STATES),
  type: fc.constantFrom('cleanup_done', 'cleanup_done', ...DECISION_TYPES),
  target: fc.constantFrom('removed', 'cleanup_pending', ...LIFECYCLE_STATES),
  kind: fc.constantFrom('requires', ...DEPENDENCY_KINDS),
  path: fc.constantFrom(...BRANCH_PATHS),
  status: fc.constantFrom(...BRANCH_TEST_STATUSES),
});

/** Starts every write at once on real SQLite, as the fastest possible user would. */
async function runSteps(steps) {
  const repository = await openSqliteRepository(await openSqlJsConnection());
  await repository.writeChange({ flags: INITIAL_FLAGS });
  const context = await createServiceContext(createFakePlatform(repository).platform);
  await Promise.all(
    steps.map((step) =>
      WRITES[step.write](context, step).catch((error) => {
        if (!(error instanceof RuleViolationError)) throw error;
      }),
    ),
  );
  return { stored: await repository.readRegister(), published: context.stores.register.getState() };
}

function checkAfterAnyWrites(assertInvariant: (stored: Register, published: Register) => void) {
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }), async (steps) => {
      const { stored, published } = await runSteps(steps);
      assertInvariant(stored, published);
    }),
  );
}

/** Drops links that lead to no further link until only those on or into a cycle remain. */
function findCyclicLinks(links: Dependency[]) {
  const remaining = links.filter(({ toFlagId }) =>
    links.some(({ fromFlagId }) => fromFlagId === toFlagId),
  );
  return remaining.length === links.length ? remaining : findCyclicLinks(remaining);
}

describe('after any sequence of edits, decisions, links and deletes', () => {
  test('there is no cycle', () =>
    checkAfterAnyWrites(({ dependencies }) => {
      expect(findCyclicLinks(dependencies.filter(({ kind }) => kind === 'requires'))).toEqual([]);
    }));

  test('there is no orphan row', () =>
    checkAfterAnyWrites(({ flags, dependencies, branchTests, decisions }) => {
      const referencedIds = [
        ...dependencies.flatMap(({ fromFlagId, toFlagId }) => [fromFlagId, toFlagId]),
        ...[...branchTests, ...decisions].flatMap(({ flagId }) => flagId ?? []),
      ];
      expect(flags.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
    }));

  test('no state contradicts its rollout', () =>
    checkAfterAnyWrites(({ flags }) => {
      const allowedRollouts = {
        proposed: [0],
        rolling_out: [1, 50],
        fully_on: [100],
        fully_off: [0],
        cleanup_pending: [0, 100],
        removed: [0, 100],
      };
      expect(
        flags.filter((flag) => !allowedRollouts[flag.lifecycle].includes(flag.rolloutPercent)),
      ).toEqual([]);
    }));

  test('the exported packet passes the check that a restore makes', () =>
    checkAfterAnyWrites((stored) => {
      expect(parsePacket(createPacketJson(stored))).not.toHaveProperty('defect');
    }));

  test('every removed flag has a cleanup decision', () =>
    checkAfterAnyWrites(({ flags, decisions }) => {
      const cleanedUpIds = decisions
        .filter(({ type }) => type === 'cleanup_done')
        .map(({ flagId }) => flagId);
      expect(
        flags.filter(({ id, lifecycle }) => lifecycle === 'removed' && !cleanedUpIds.includes(id)),
      ).toEqual([]);
    }));

  test('the store equals the database', () =>
    checkAfterAnyWrites((stored, published) => {
      expect(published).toEqual({ ...stored, today: REFERENCE_DATE });
    }));
});
