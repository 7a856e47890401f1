import * as fc from 'fast-check';

import {
  createBranchTest,
  createDecision,
  createDependency,
  createFlag,
} from '../../../dev/sample-data/recordBuilders';
import { EMPTY_FLAG_FILTER } from '../../../src/domain/flagFilter';
import type { RegisterRecords } from '../../../src/domain/records';
import { renderPacketHtml } from '../../../src/services/packet/pdf/renderPacketHtml';
import { ALL_FLAGS, ALL_OPTIONS, createState } from './packetBuilders';

const TAG_PATTERN = /<[^>]*>/g;

const RECORDS: RegisterRecords = {
  flags: [
    createFlag('flag.a', {
      ownerName: 'Payments',
      rolloutPercent: 100,
      createdAt: '2026-01-10',
      isKillSwitch: true,
      killSwitchNote: 'Turn off on timeouts.',
    }),
    createFlag('flag.b'),
  ],
  dependencies: [createDependency('flag.a', 'flag.b', 'requires', 'Reads its cache.')],
  branchTests: [createBranchTest('flag.a', 'on', 'failing', 'Checkout suite.')],
  decisions: [
    createDecision('older', null, { rationale: 'No lift.', decidedAt: '2026-03-01' }),
    createDecision('newer', 'flag.a', { rationale: 'Went to everyone.' }),
  ],
};

function renderText(records: Partial<RegisterRecords>, scope = ALL_FLAGS, options = ALL_OPTIONS) {
  return renderPacketHtml(createState(records), scope, options)
    .replace(/<head>.*<\/head>/s, '')
    .replace(TAG_PATTERN, ' ')
    .replace(/\s+/g, ' ');
}

function renderWithTextInEveryField(text: string) {
  const fields = { name: text, description: text, ownerName: text, team: text, tags: [text] };
  const state = createState({
    flags: RECORDS.flags.map((flag) => ({ ...flag, ...fields, killSwitchNote: text })),
    dependencies: [createDependency('flag.a', 'flag.b', 'requires', text)],
    branchTests: [createBranchTest('flag.a', 'on', 'passing', text)],
    decisions: [createDecision('first', 'flag.a', { rationale: text })],
  });
  const filter = { ...EMPTY_FLAG_FILTER, searchText: text, owners: [text], tags: [text] };
  return renderPacketHtml(state, { kind: 'filter', filter }, ALL_OPTIONS);
}

test('the parts are the cover, the notice, the summary, the flags and the log', () => {
  expect(renderText(RECORDS)).toMatch(
    /Governance packet 10 Jan 2027.*All flags.*records intent only.*Most stale.*In key order.*Newest first/,
  );
});

test.each([
  ['notice', { includesNotice: false }, 'records intent only'],
  ['log', { includesLog: false }, 'Decision log'],
])('the %s can be left out', (_name, options, text) => {
  expect(renderText(RECORDS, ALL_FLAGS, { ...ALL_OPTIONS, ...options })).not.toContain(text);
});

test.each([
  'flag.a Kill switch 95 Stale',
  'State Fully on Cleanup Undecided Current value On · 100% Permanent state Undecided',
  'Next step Decide its permanent state.',
  'Score 365 days old +40 Expired 275 days ago +20 Rollout is at 100% +15',
  'Kill-switch note Turn off on timeouts.',
  'Requires flag.b (0%) — Reads its cache.',
  'Required by flag.a (100%)',
  'On path Failing — Checkout suite. Off path No test',
])('a flag section reads %j', (text) => {
  expect(renderText(RECORDS)).toContain(text);
});

test('the log is newest first and labels deleted flags', () => {
  expect(renderText(RECORDS)).toMatch(/flag\.a Went to everyone\..*deleted flag No lift\./);
});

describe('a partial packet', () => {
  const text = renderText(RECORDS, { kind: 'selection', flagIds: ['flag.a'] });

  test('names linked flags outside it', () => {
    expect(text).toContain('Requires flag.b (0%, not in this packet)');
  });

  test('warns about a prerequisite outside it', () => {
    expect(text).toContain('Dependency warnings flag.a This flag is at 100%, but flag.b');
  });
});

test('a summary list is capped and counts the rest', () => {
  const flags = Array.from({ length: 8 }, (_, index) =>
    createFlag(`f${index}`, { expiresAt: '2027-01-11' }),
  );

  expect(renderText({ flags })).toContain('f4 No owner Tomorrow and 3 more');
});

test('the summary lists a conflict once', () => {
  const text = renderText({
    flags: ['flag.a', 'flag.b'].map((key) => createFlag(key, { rolloutPercent: 50 })),
    dependencies: [createDependency('flag.b', 'flag.a', 'conflicts')],
  });

  expect(text).toMatch(/warnings flag\.a This flag is at 50% and conflicts with [^%]+%\. Flags /);
});

test('no text that a user types changes the markup', () => {
  const expectedTags = renderWithTextInEveryField('plain').match(TAG_PATTERN);
  const fragments = fc.constantFrom('<script>', '</bdi>', '<!--', '"', "'", '&lt;', '>', '$&');
  fc.assert(
    fc.property(fc.string({ unit: fragments, minLength: 1 }), (text) => {
      expect(renderWithTextInEveryField(text).match(TAG_PATTERN)).toEqual(expectedTags);
    }),
  );
});

test('the document refers to nothing outside itself', () => {
  expect(renderWithTextInEveryField('plain')).not.toMatch(/src=|href=|url\(|@import/);
});
