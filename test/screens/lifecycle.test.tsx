import { screen } from '@testing-library/react-native';

import {
  createDecision,
  createDependency,
  createFlag,
  createRemovedFlag,
} from '../../dev/sample-data/recordBuilders';
import { enterText, openFlag, pickDate, press, renderApp } from '../support/screenDriver';

function createPendingFlag(key: string, fields = {}) {
  return createFlag(key, {
    rolloutPercent: 100,
    permanentState: 'keep_on',
    createdAt: '2026-10-01',
    ...fields,
  });
}

async function chooseState(records, state: RegExp) {
  const app = await renderApp(records);
  await openFlag('flag.a');
  await press('Change state');
  await press(state, 'radio');
  return app;
}

describe('acceptance 7: the cleanup gate', () => {
  test('removal without a cleanup decision is blocked', async () => {
    const { repository } = await chooseState({ flags: [createPendingFlag('flag.a')] }, /^Removed/);

    await press('Save state');

    expect(screen.getByText(/Removing a flag needs a “Cleanup done” decision/)).toBeOnTheScreen();
    expect((await repository.readRegister()).flags).toMatchObject([
      { lifecycle: 'cleanup_pending' },
    ]);
  });

  test('a cleanup decision removes the flag and sets its cleanup date', async () => {
    const { repository } = await renderApp({ flags: [createPendingFlag('flag.a')] });
    await openFlag('flag.a');
    await press('Add decision');
    await press('Cleanup done', 'radio');
    await enterText('Rationale', 'Off path deleted.');
    await pickDate('Decided on', '2027-01-08');

    await press('Save decision');

    expect(screen.getByRole('img', { name: 'State: Removed' })).toBeOnTheScreen();
    expect((await repository.readRegister()).flags).toMatchObject([{ cleanedUpAt: '2027-01-08' }]);
  });
});

describe('Change state', () => {
  test('a blocked move says why', async () => {
    await chooseState({ flags: [createFlag('flag.a', { rolloutPercent: 30 })] }, /^Rolling out/);

    expect(
      screen.getByRole('radio', {
        name: 'Cleanup pending. Finish the rollout at 100% or 0% first.',
      }),
    ).toBeDisabled();
  });

  test('a move without a rationale logs no decision', async () => {
    const { repository } = await chooseState({ flags: [createFlag('flag.a')] }, /^Fully off/);

    await press('Save state');

    expect(await repository.readRegister()).toMatchObject({
      flags: [{ lifecycle: 'fully_off' }],
      decisions: [],
    });
  });

  test('a rationale is logged with the move', async () => {
    const { repository } = await chooseState({ flags: [createFlag('flag.a')] }, /^Rolling out/);
    await press('25%');
    await enterText('Rationale (optional)', 'Staff testing passed.');

    await press('Save state');

    expect(await repository.readRegister()).toMatchObject({
      flags: [{ rolloutPercent: 25, currentValue: 'partial', lifecycle: 'rolling_out' }],
      decisions: [{ type: 'rollout_change', rationale: 'Staff testing passed.' }],
    });
  });

  test('removing a prerequisite names the flag that requires it', async () => {
    const flags = [createPendingFlag('flag.a'), createPendingFlag('flag.b')];

    await chooseState({ flags, dependencies: [createDependency('flag.b', 'flag.a')] }, /^Removed/);

    expect(screen.getByText('flag.b still requires this flag.')).toBeOnTheScreen();
  });

  test('removing a kill switch warns of it', async () => {
    const killSwitch = createPendingFlag('flag.a', {
      isKillSwitch: true,
      killSwitchNote: 'Use in an outage.',
    });

    await chooseState({ flags: [killSwitch] }, /^Removed/);

    expect(screen.getByText(/^This is a kill switch/)).toBeOnTheScreen();
  });

  test('removing a dependent warns of nothing', async () => {
    const flags = [createPendingFlag('flag.a'), createPendingFlag('flag.b')];

    await chooseState({ flags, dependencies: [createDependency('flag.a', 'flag.b')] }, /^Removed/);

    expect(screen.getByText('No active flag requires this one.')).toBeOnTheScreen();
  });
});

describe('a removed flag', () => {
  const records = {
    flags: [createRemovedFlag('flag.a')],
    decisions: [createDecision('1', 'flag.a', { type: 'cleanup_done' })],
  };

  test('offers no edit, delete or decision', async () => {
    await renderApp(records);

    await openFlag('flag.a');

    expect(
      screen.queryByRole('button', { name: /^(Edit flag|Delete this flag|Add decision)$/ }),
    ).toBeNull();
  });

  test('is restored to Cleanup pending', async () => {
    const { repository } = await renderApp(records);
    await openFlag('flag.a');
    await press('Restore flag');

    await press('Save state');

    expect((await repository.readRegister()).flags).toMatchObject([
      { lifecycle: 'cleanup_pending', cleanedUpAt: null },
    ]);
  });

  test('needs a new decision to be removed again', async () => {
    await chooseState({ ...records, flags: [createPendingFlag('flag.a')] }, /^Removed/);

    await press('Save state');

    expect(screen.getByText(/Removing a flag needs a “Cleanup done” decision/)).toBeOnTheScreen();
  });
});
