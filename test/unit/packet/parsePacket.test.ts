import * as fc from 'fast-check';

import {
  createBranchTest,
  createDecision,
  createDependency,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { describePacketDefect } from '../../../src/constants/restoreText';
import { parsePacket } from '../../../src/domain/parsePacket';
import type { RegisterRecords } from '../../../src/domain/records';
import { createPacketJson } from './packetBuilders';

const RECORDS: RegisterRecords = {
  flags: [createFlag('flag.a'), createFlag('flag.b'), createFlag('flag.c')],
  dependencies: [createDependency('flag.a', 'flag.b'), createDependency('flag.b', 'flag.c')],
  branchTests: [createBranchTest('flag.a', 'on'), createBranchTest('flag.a', 'off')],
  decisions: [createDecision('first', 'flag.a'), createDecision('second', null)],
};
const PACKET_JSON = createPacketJson(RECORDS);
const LONG_NOTE = 'x'.repeat(2001);

/** Returns the user's message, or `null` if the packet is valid. */
function getRefusal(text: string) {
  const check = parsePacket(text);
  return check.status === 'refused' ? describePacketDefect(check.defect) : null;
}

function changePacket(fields: object) {
  return JSON.stringify({ ...JSON.parse(PACKET_JSON), ...fields });
}

function changeSecondRecord(collection: keyof RegisterRecords, fields: object) {
  const records = RECORDS[collection].map((record, index) =>
    index === 1 ? { ...record, ...fields } : record,
  );
  return changePacket({ [collection]: records });
}

function createChain(linkCount: number) {
  return {
    flags: Array.from({ length: linkCount + 1 }, (_, index) => createFlag(`f${index}`)),
    dependencies: Array.from({ length: linkCount }, (_, index) =>
      createDependency(`f${index}`, `f${index + 1}`),
    ),
  };
}

describe('the file', () => {
  test('a packet cut at any point is refused as cut short', () => {
    fc.assert(
      fc.property(fc.nat(PACKET_JSON.length - 1), (length) => {
        expect(getRefusal(PACKET_JSON.slice(0, length))).toMatch('cut short');
      }),
    );
  });

  test.each(['key,name\nflag.a,A', '[]', 'null', '{"features":[]}'])('%j is foreign', (text) => {
    expect(getRefusal(text)).toMatch('isn’t a FlagDocket packet');
  });

  test('a newer version is named, whatever its shape', () => {
    expect(getRefusal('{"schemaVersion":2,"records":{}}')).toMatch('The packet is version 2');
  });

  test.each([
    [{ schemaVersion: 0 }, 'has an invalid “schemaVersion”'],
    [{ exportedAt: 'yesterday' }, 'has an invalid “exportedAt”'],
    [{ decisions: undefined }, 'has no “decisions” field'],
    [{ flags: [null] }, 'has an invalid “flags”'],
    [{ settings: {} }, 'has a field “settings”'],
  ])('top-level %j is refused', (fields, message) => {
    expect(getRefusal(changePacket(fields))).toMatch(`The file ${message}`);
  });
});

describe('records', () => {
  test.each([
    ['a missing field', { team: undefined }, 'has no “team” field'],
    ['an unknown field', { score: 95 }, 'has a field “score”'],
    ['a field named like a built-in', { constructor: 1 }, 'has a field “constructor”'],
    ['an empty ID', { id: '' }, 'has an invalid “id”'],
    ['a repeated ID', { id: 'flag.a' }, 'has the same “id”'],
    ['a repeated key', { key: 'flag.a' }, 'has the same “key”'],
    ['a malformed key', { key: 'Flag B' }, 'has an invalid “key”'],
    ['a long description', { description: LONG_NOTE }, 'has an invalid “description”'],
    ['a repeated tag', { tags: ['web', 'Web'] }, 'has an invalid “tags”'],
    ['an unknown environment', { environment: 'qa' }, 'has an invalid “environment”'],
    ['a rollout in text', { rolloutPercent: '0' }, 'has an invalid “rolloutPercent”'],
    ['a rollout against its value', { currentValue: 'on' }, 'has an invalid “rolloutPercent”'],
    ['a state against its rollout', { lifecycle: 'fully_on' }, 'is in a state'],
    ['a cleanup date while active', { cleanedUpAt: '2027-01-10' }, 'is in a state'],
    ['a day that does not exist', { createdAt: '2026-02-30' }, 'has an invalid “createdAt”'],
    ['an expiry before creation', { expiresAt: '2020-01-01' }, 'has an invalid “expiresAt”'],
    ['a kill switch with no note', { isKillSwitch: true }, 'has an invalid “killSwitchNote”'],
  ])('a flag with %s is refused', (_name, fields, message) => {
    expect(getRefusal(changeSecondRecord('flags', fields))).toMatch(
      `Flag 2 in the file ${message}`,
    );
  });

  test.each([
    ['a repeated ID', { id: 'flag.a>flag.b' }, 'has the same “id”'],
    ['an unknown start', { fromFlagId: 'other' }, 'has a “fromFlagId” that matches no flag'],
    ['an unknown end', { toFlagId: 'other' }, 'has a “toFlagId” that matches no flag'],
    ['one flag at both ends', { toFlagId: 'flag.b' }, 'has an invalid “toFlagId”'],
    ['a repeated pair', { fromFlagId: 'flag.a', toFlagId: 'flag.b' }, 'joins two flags'],
    ['a conflict on a required pair', { toFlagId: 'flag.a', kind: 'conflicts' }, 'joins two flags'],
    ['a long note', { note: LONG_NOTE }, 'has an invalid “note”'],
  ])('a link with %s is refused', (_name, fields, message) => {
    expect(getRefusal(changeSecondRecord('dependencies', fields))).toMatch(
      `Link 2 in the file ${message}`,
    );
  });

  test.each([
    ['a repeated ID', { id: 'flag.a:on' }, 'has the same “id”'],
    ['an unknown flag', { flagId: 'other' }, 'has a “flagId” that matches no flag'],
    ['a repeated path', { path: 'on' }, 'covers the same flag and path'],
    ['a long note', { note: LONG_NOTE }, 'has an invalid “note”'],
  ])('a test with %s is refused', (_name, fields, message) => {
    expect(getRefusal(changeSecondRecord('branchTests', fields))).toMatch(
      `Test 2 in the file ${message}`,
    );
  });

  test.each([
    ['a repeated ID', { id: 'first' }, 'has the same “id”'],
    ['an unknown flag', { flagId: 'other' }, 'has a “flagId” that matches no flag'],
    ['a blank rationale', { rationale: ' ' }, 'has an invalid “rationale”'],
    ['padding past the limit', { rationale: 'x'.padEnd(2001) }, 'has an invalid “rationale”'],
  ])('a decision with %s is refused', (_name, fields, message) => {
    expect(getRefusal(changeSecondRecord('decisions', fields))).toMatch(
      `Decision 2 in the file ${message}`,
    );
  });
});

describe('rules about making a change do not apply', () => {
  test('dates may be in the future', () => {
    const flags = [createFlag('flag.a', { createdAt: '2099-01-01' })];
    const decisions = [createDecision('first', 'flag.a', { decidedAt: '2099-01-01' })];

    expect(getRefusal(createPacketJson({ flags, decisions }))).toBeNull();
  });

  test('a removed flag may have links and no cleanup decision', () => {
    const flags = [createFlag('flag.a'), createRemovedFlag('flag.b')];
    const dependencies = [createDependency('flag.a', 'flag.b')];

    expect(getRefusal(createPacketJson({ flags, dependencies }))).toBeNull();
  });
});

describe('cycles', () => {
  test('the refusal names the flags on the cycle and not those that lead to it', () => {
    const { flags, dependencies } = createChain(3);
    dependencies.push(createDependency('f3', 'f1'));

    expect(getRefusal(createPacketJson({ flags, dependencies }))).toMatch('cycle: f1, f2 and f3.');
  });

  test.each([
    ['a diamond', createDependency('f0', 'f3')],
    ['a conflict between the ends of a chain', createDependency('f3', 'f0', 'conflicts')],
  ])('%s is no cycle', (_name, dependency) => {
    const { flags, dependencies } = createChain(3);
    dependencies.push(dependency);

    expect(getRefusal(createPacketJson({ flags, dependencies }))).toBeNull();
  });

  test('a chain of 5,000 links is accepted', () => {
    expect(getRefusal(createPacketJson(createChain(5000)))).toBeNull();
  });

  test('a cycle of 5,000 links is refused', () => {
    const { flags, dependencies } = createChain(4999);
    dependencies.push(createDependency('f4999', 'f0'));

    expect(getRefusal(createPacketJson({ flags, dependencies }))).toMatch('and 4,994 more');
  });
});
