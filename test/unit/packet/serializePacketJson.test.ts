import {
  createBranchTest,
  createDecision,
  createDependency,
  createFlag,
} from '../../../dev/sample-data/recordBuilders';
import { EMPTY_FLAG_FILTER } from '../../../src/domain/flagFilter';
import type { PacketScope } from '../../../src/domain/packet';
import { selectPacketRecords } from '../../../src/services/packet/packetContents';
import { serializePacketJson } from '../../../src/services/packet/serializePacketJson';
import { ALL_FLAGS, ALL_OPTIONS, EXPORTED_AT, createState } from './packetBuilders';

const RECORDS = {
  flags: [
    createFlag('flag.a'),
    createFlag('flag.b', { ownerName: 'Search' }),
    createFlag('flag.c'),
  ],
  dependencies: [
    createDependency('flag.a', 'flag.b'),
    createDependency('flag.b', 'flag.c'),
    createDependency('flag.c', 'flag.a', 'conflicts'),
  ],
  branchTests: [createBranchTest('flag.a', 'on'), createBranchTest('flag.c', 'on')],
  decisions: [
    createDecision('second-by-date', 'flag.a', { decidedAt: '2026-06-01' }),
    createDecision('third-by-date', 'flag.c', { decidedAt: '2026-12-01' }),
    createDecision('first-by-date', null, { decidedAt: '2026-01-01' }),
  ],
};
const STATE = createState(RECORDS);
const SELECTION: PacketScope = { kind: 'selection', flagIds: ['flag.b', 'flag.a'] };

function exportScope(scope: PacketScope, options = ALL_OPTIONS) {
  return JSON.parse(serializePacketJson(STATE, scope, options, EXPORTED_AT));
}

test('all flags gives exactly the version, the time and the stored records in entry order', () => {
  expect(exportScope(ALL_FLAGS)).toEqual({ schemaVersion: 1, exportedAt: EXPORTED_AT, ...RECORDS });
});

test('without the log, decisions is empty', () => {
  expect(exportScope(ALL_FLAGS, { ...ALL_OPTIONS, includesLog: false }).decisions).toEqual([]);
});

test('a filter gives the flags that it matches', () => {
  const filter = { ...EMPTY_FLAG_FILTER, owners: ['search'] };

  expect(exportScope({ kind: 'filter', filter }).flags).toEqual([RECORDS.flags[1]]);
});

test('a partial packet holds only the tests and decisions of its flags', () => {
  expect(exportScope(SELECTION)).toMatchObject({
    branchTests: [RECORDS.branchTests[0]],
    decisions: [RECORDS.decisions[0]],
  });
});

test('a partial packet holds only the links with both ends inside', () => {
  expect(exportScope(SELECTION).dependencies).toEqual([RECORDS.dependencies[0]]);
});

test('links that leave the scope in either direction are counted', () => {
  expect(selectPacketRecords(STATE, SELECTION, ALL_OPTIONS).outsideDependencyCount).toBe(2);
});
