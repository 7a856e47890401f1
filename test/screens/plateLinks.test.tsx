import { screen } from '@testing-library/react-native';

import { createDependency, createFlag } from '../../dev/sample-data/recordBuilders';
import { enterText, openFlag, press, renderApp, toggleSwitch } from '../support/screenDriver';

async function openKillSwitch() {
  const killSwitch = createFlag('flag.a', {
    rolloutPercent: 100,
    permanentState: 'keep_on',
    isKillSwitch: true,
    killSwitchNote: 'Turn it off when errors rise.',
  });
  await renderApp({
    flags: [killSwitch, createFlag('flag.b')],
    dependencies: [createDependency('flag.b', 'flag.a')],
  });
  await openFlag('flag.a');
}

function expectPlateTitle(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('links to plates', () => {
  test('the score breakdown links to the stale score', async () => {
    await openKillSwitch();

    await press('How the score works');

    expectPlateTitle('Reading the stale score');
  });

  test('a refused cycle links to cycles', async () => {
    await openKillSwitch();
    await press('Dependencies', 'tab');
    await press('Add link');
    await press(/^Other flag/);
    await press('flag.b');

    await press('Why cycles are refused');

    expectPlateTitle('Cycles: nobody can go first');
  });

  test('a kill-switch note links to the anatomy of a kill switch', async () => {
    await openKillSwitch();

    await press('What a kill-switch note needs');

    expectPlateTitle('Anatomy of a kill switch');
  });

  test('the Tests tab links to testing both paths', async () => {
    await openKillSwitch();
    await press('Tests', 'tab');

    await press('Why both paths need tests');

    expectPlateTitle('Two paths, two tests');
  });

  test('the cleanup checklist links to the order of removal', async () => {
    await openKillSwitch();
    await press('Change state');
    await press(/^Removed/, 'radio');

    await press('The safe order of removal');

    expectPlateTitle('The order of removal');
  });

  test('the editor keeps its text while the kill-switch plate is read', async () => {
    await renderApp();
    await press('Add flag');
    await enterText('Key', 'flag.a');
    await toggleSwitch('Kill switch', true);
    await press('What a kill-switch note needs');
    expectPlateTitle('Anatomy of a kill switch');

    await press('Back');

    expect(screen.getByLabelText('Key')).toHaveDisplayValue('flag.a');
  });
});
