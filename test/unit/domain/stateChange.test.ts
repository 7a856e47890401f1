import {
  REFERENCE_DATE,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { LIFECYCLE_STATES } from '../../../src/domain/records';
import {
  applyStateChange,
  findStateChangeBlocker,
  getStateChangeDecisionType,
  validateStateChange,
} from '../../../src/domain/stateChange';
import type { StateChangeInput } from '../../../src/domain/stateChange';

const FLAGS = {
  proposed: createFlag('flag.a'),
  rolling_out: createFlag('flag.a', { rolloutPercent: 30 }),
  fully_on: createFlag('flag.a', { rolloutPercent: 100 }),
  fully_off: createFlag('flag.a', { lifecycle: 'fully_off' }),
  cleanup_pending: createFlag('flag.a', { rolloutPercent: 100, permanentState: 'keep_on' }),
  removed: createRemovedFlag('flag.a'),
};

function createInput(target, fields: Partial<StateChangeInput> = {}): StateChangeInput {
  return {
    target,
    rolloutPercent: 25,
    permanentState: 'keep_on',
    rationale: 'Done.',
    deciderRole: 'qa',
    ...fields,
  };
}

describe.each([
  ['proposed', ['rolling_out', 'fully_on', 'fully_off']],
  ['rolling_out', ['fully_on', 'fully_off']],
  ['fully_on', ['rolling_out', 'fully_off', 'cleanup_pending']],
  ['fully_off', ['rolling_out', 'fully_on', 'cleanup_pending']],
  ['cleanup_pending', ['rolling_out', 'fully_on', 'fully_off', 'removed']],
  ['removed', ['cleanup_pending']],
] as const)('from %s', (lifecycle, expectedTargets) => {
  const flag = FLAGS[lifecycle];

  test('only the expected moves are allowed', () => {
    expect(LIFECYCLE_STATES.filter((target) => !findStateChangeBlocker(flag, target))).toEqual(
      expectedTargets,
    );
  });

  test.each(
    expectedTargets.filter((target) => lifecycle !== 'cleanup_pending' || target !== 'fully_off'),
  )('the move to %s results in that state', (target) => {
    expect(applyStateChange(flag, createInput(target), REFERENCE_DATE).lifecycle).toBe(target);
  });
});

test.each([
  ['rollout_not_partial', FLAGS.proposed, createInput('rolling_out', { rolloutPercent: 100 })],
  [
    'permanent_state_undecided',
    FLAGS.fully_on,
    createInput('cleanup_pending', { permanentState: 'undecided' }),
  ],
  ['cleanup_decision_required', FLAGS.cleanup_pending, createInput('removed', { rationale: ' ' })],
])('a move that lacks what it needs reports %s', (expectedCode, flag, input) => {
  expect(validateStateChange(flag, input)).toMatchObject([{ code: expectedCode }]);
});

test('finishing a rollout whose permanent state is decided goes on to Cleanup pending', () => {
  const flag = { ...FLAGS.rolling_out, permanentState: 'keep_on' as const };

  expect(applyStateChange(flag, createInput('fully_on'), REFERENCE_DATE).lifecycle).toBe(
    'cleanup_pending',
  );
});

test('restoring clears the cleanup date', () => {
  expect(
    applyStateChange(FLAGS.removed, createInput('cleanup_pending'), REFERENCE_DATE).cleanedUpAt,
  ).toBeNull();
});

test.each([
  ['rolling_out', 'fully_on', 'rollout_change'],
  ['fully_on', 'cleanup_pending', 'schedule_cleanup'],
  ['cleanup_pending', 'removed', 'cleanup_done'],
  ['removed', 'cleanup_pending', 'other'],
] as const)('a rationale for %s to %s is logged as %s', (before, after, expectedType) => {
  expect(getStateChangeDecisionType(FLAGS[before], FLAGS[after])).toBe(expectedType);
});

test('flipping a flag in Cleanup pending keeps its permanent state', () => {
  const flag = applyStateChange(FLAGS.cleanup_pending, createInput('fully_off'), REFERENCE_DATE);

  expect(flag).toMatchObject({
    rolloutPercent: 0,
    permanentState: 'keep_on',
    lifecycle: 'cleanup_pending',
  });
});

test('marking a proposed flag that is kept on purpose fully off schedules no cleanup', () => {
  const before = createFlag('flag.a', { permanentState: 'keep_off' });
  const after = applyStateChange(before, createInput('fully_off'), REFERENCE_DATE);

  expect(getStateChangeDecisionType(before, after)).toBe('other');
});
