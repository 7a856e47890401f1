import {
  REFERENCE_DATE,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { normalizeFlagInput, validateFlag } from '../../../src/domain/flagRules';
import { deriveLifecycle } from '../../../src/domain/lifecycle';
import type { Flag } from '../../../src/domain/records';
import { getRelativeDate } from '../../support/scoreFlag';

function findErrors(fields: Partial<Flag>, storedFlag?: Flag) {
  const input = normalizeFlagInput(createFlag('flag.a', fields));
  const flagsByKey = new Map([['flag.taken', createFlag('flag.taken')]]);
  return validateFlag(input, { today: REFERENCE_DATE, storedFlag, flagsByKey }).map(
    ({ field, code }) => `${field} ${code}`,
  );
}

describe('validateFlag', () => {
  test.each<[string, Partial<Flag>]>([
    ['a 2-character key', { key: 'ab' }],
    ['a 64-character key', { key: 'a'.repeat(64) }],
    ['a key with spaces around it', { key: '  flag.a ' }],
    ['a name that is at the limit once trimmed', { name: ` ${'n'.repeat(120)} ` }],
    ['a name of 120 emoji', { name: '🚩'.repeat(120) }],
    ['an expiry on the creation date', { expiresAt: REFERENCE_DATE }],
    ['a 10-character kill-switch note', { isKillSwitch: true, killSwitchNote: '0123456789' }],
  ])('accepts %s', (_description, fields) => {
    expect(findErrors(fields)).toEqual([]);
  });

  test.each<[string, Partial<Flag>]>([
    ['key key_required', { key: '' }],
    ['key key_malformed', { key: 'a' }],
    ['key key_malformed', { key: 'a'.repeat(65) }],
    ['key key_malformed', { key: 'two words' }],
    ['key key_has_capitals', { key: 'NewNavBar' }],
    ['key key_duplicate', { key: 'flag.taken' }],
    ['name too_long', { name: 'n'.repeat(121) }],
    ['description too_long', { description: 'd'.repeat(2001) }],
    ['ownerName too_long', { ownerName: 'o'.repeat(81) }],
    ['team too_long', { team: 't'.repeat(81) }],
    ['tags too_long', { tags: ['t'.repeat(81)] }],
    ['tags too_many_tags', { tags: Array.from({ length: 51 }, (_, index) => `tag${index}`) }],
    ['rolloutPercent rollout_out_of_range', { rolloutPercent: 101 }],
    ['rolloutPercent rollout_out_of_range', { rolloutPercent: 30.5 }],
    ['rolloutPercent rollout_mismatch', { rolloutPercent: 1, currentValue: 'off' }],
    ['rolloutPercent rollout_mismatch', { rolloutPercent: 100, currentValue: 'partial' }],
    ['createdAt date_in_future', { createdAt: getRelativeDate(1) }],
    ['expiresAt date_before_creation', { expiresAt: getRelativeDate(-1) }],
    [
      'killSwitchNote kill_switch_note_too_short',
      { isKillSwitch: true, killSwitchNote: ' 123456789  ' },
    ],
  ])('reports %s for %p', (expectedError, fields) => {
    expect(findErrors(fields)).toEqual([expectedError]);
  });

  test('lets a flag keep its own key', () => {
    expect(findErrors({ key: 'flag.taken' }, createFlag('flag.taken'))).toEqual([]);
  });

  test('accepts a stored creation date after the clock has moved back past it', () => {
    const createdAt = getRelativeDate(3);

    expect(findErrors({ createdAt }, createFlag('flag.a', { createdAt }))).toEqual([]);
  });

  test('refuses a change to a removed flag', () => {
    expect(findErrors({}, createRemovedFlag('flag.a'))).toEqual(['key flag_removed']);
  });
});

test('normalizeFlagInput drops blank tags and repeats in any case', () => {
  const input = createFlag('flag.a', { tags: [' Web', 'web', '', 'ios'] });

  expect(normalizeFlagInput(input).tags).toEqual(['Web', 'ios']);
});

test.each([
  ['removed', 50, 'undecided', 'removed'],
  ['proposed', 1, 'keep_on', 'rolling_out'],
  ['cleanup_pending', 99, 'keep_on', 'rolling_out'],
  ['proposed', 0, 'keep_off', 'proposed'],
  ['proposed', 100, 'undecided', 'fully_on'],
  ['rolling_out', 100, 'remove_flag', 'cleanup_pending'],
  ['rolling_out', 0, 'undecided', 'fully_off'],
  ['fully_off', 0, 'keep_off', 'cleanup_pending'],
  ['cleanup_pending', 100, 'undecided', 'fully_on'],
] as const)(
  'a %s flag saved at %d and %s becomes %s',
  (previous, rolloutPercent, permanentState, expected) => {
    expect(deriveLifecycle(previous, { rolloutPercent, permanentState })).toBe(expected);
  },
);
