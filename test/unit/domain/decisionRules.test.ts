import {
  REFERENCE_DATE,
  createDecision,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { isPermanentFlag, sortDecisionsNewestFirst } from '../../../src/domain/decisionLog';
import { applyDecision, validateDecision } from '../../../src/domain/decisionRules';
import type { DecisionInput } from '../../../src/domain/decisionRules';
import { getRelativeDate } from '../../support/scoreFlag';

const PROPOSED_FLAG = createFlag('flag.a');
const FULLY_ON_FLAG = createFlag('flag.a', { rolloutPercent: 100 });
const PENDING_FLAG = createFlag('flag.a', { rolloutPercent: 100, permanentState: 'keep_on' });

function createInput(fields: Partial<DecisionInput>): DecisionInput {
  const { rolloutPercent, permanentState, expiresAt } = FULLY_ON_FLAG;
  return { ...createDecision('1', 'flag.a'), rolloutPercent, permanentState, expiresAt, ...fields };
}

describe('validateDecision', () => {
  test.each<[string, Partial<DecisionInput>]>([
    ['rationale_required', { rationale: '  ' }],
    ['too_long', { rationale: 'r'.repeat(2001) }],
    ['date_in_future', { decidedAt: getRelativeDate(1) }],
    ['rollout_out_of_range', { type: 'rollout_change', rolloutPercent: NaN }],
    ['expiry_not_later', { type: 'extend_expiry' }],
    ['date_required', { type: 'extend_expiry', expiresAt: null }],
    ['permanent_state_undecided', { type: 'schedule_cleanup' }],
    ['permanent_state_not_kept', { type: 'keep_permanent', permanentState: 'remove_flag' }],
    ['cleanup_not_pending', { type: 'cleanup_done' }],
  ])('reports %s', (expectedCode, fields) => {
    expect(validateDecision(FULLY_ON_FLAG, createInput(fields), REFERENCE_DATE)).toMatchObject([
      { code: expectedCode },
    ]);
  });

  test('refuses a decision on a removed flag', () => {
    expect(
      validateDecision(createRemovedFlag('flag.a'), createInput({}), REFERENCE_DATE),
    ).toMatchObject([{ code: 'flag_removed' }]);
  });
});

describe('applyDecision', () => {
  test('a rollout change derives the current value and the state', () => {
    const flag = applyDecision(
      PENDING_FLAG,
      createInput({ type: 'rollout_change', rolloutPercent: 40 }),
    );

    expect(flag).toMatchObject({
      rolloutPercent: 40,
      currentValue: 'partial',
      lifecycle: 'rolling_out',
    });
  });

  test('an extension changes only the expiry', () => {
    const input = createInput({
      type: 'extend_expiry',
      expiresAt: '2028-01-01',
      rolloutPercent: 5,
    });

    expect(applyDecision(FULLY_ON_FLAG, input)).toEqual({
      ...FULLY_ON_FLAG,
      expiresAt: '2028-01-01',
    });
  });

  test('scheduling the cleanup of a proposed flag reaches Cleanup pending', () => {
    const input = createInput({ type: 'schedule_cleanup', permanentState: 'remove_flag' });

    expect(applyDecision(PROPOSED_FLAG, input).lifecycle).toBe('cleanup_pending');
  });

  test('a finished cleanup removes the flag on the date of the decision', () => {
    const flag = applyDecision(
      PENDING_FLAG,
      createInput({ type: 'cleanup_done', decidedAt: '2027-01-08' }),
    );

    expect(flag).toMatchObject({ lifecycle: 'removed', cleanedUpAt: '2027-01-08' });
  });
});

test('the log is newest first, and later entries first on one date', () => {
  const decisions = [
    createDecision('first', null, { decidedAt: '2027-01-05' }),
    createDecision('backdated', null, { decidedAt: '2026-12-31' }),
    createDecision('second', null, { decidedAt: '2027-01-05' }),
  ];

  expect(sortDecisionsNewestFirst(decisions).map(({ id }) => id)).toEqual([
    'second',
    'first',
    'backdated',
  ]);
});

describe('isPermanentFlag', () => {
  const keep = createDecision('keep', 'flag.a', { type: 'keep_permanent' });
  const schedule = createDecision('schedule', 'flag.a', { type: 'schedule_cleanup' });

  test('is true after a keep decision, whatever other types follow', () => {
    expect(isPermanentFlag(PENDING_FLAG, [schedule, keep, createDecision('other', 'flag.a')])).toBe(
      true,
    );
  });

  test('is false once cleanup is scheduled', () => {
    expect(isPermanentFlag(PENDING_FLAG, [keep, schedule])).toBe(false);
  });

  test('is false when the permanent state no longer keeps a path', () => {
    expect(isPermanentFlag({ ...PENDING_FLAG, permanentState: 'remove_flag' }, [keep])).toBe(false);
  });
});
