import { screen } from '@testing-library/react-native';

import {
  createBranchTest,
  createDecision,
  createDependency,
  createFlag,
} from '../../dev/sample-data/recordBuilders';
import { getRelativeDate } from '../support/scoreFlag';
import { enterText, openFlag, press, renderApp } from '../support/screenDriver';

const STALE_FLAG = createFlag('flag.a', {
  ownerName: 'Search',
  rolloutPercent: 100,
  createdAt: getRelativeDate(-365),
});

async function openDetail(records, tab = 'Overview') {
  const app = await renderApp(records);
  await openFlag('flag.a');
  await press(tab, 'tab');
  return app;
}

async function pickOtherFlag(key: string) {
  await press('Add link');
  await press('Other flag, Choose a flag');
  await press(key);
}

describe('Overview', () => {
  test('acceptance 4: an old, expired, untested flag at 100% scores 95, Stale', async () => {
    await openDetail({ flags: [STALE_FLAG] });

    expect(screen.getByRole('img', { name: 'Score 95, Stale' })).toBeOnTheScreen();
  });

  test('the breakdown adds up to the score', async () => {
    await openDetail({ flags: [STALE_FLAG] });

    expect(screen.getAllByText(/^\+\d+$/).map((points) => points.props.children)).toEqual([
      '+40',
      '+20',
      '+15',
      '+10',
      '+10',
    ]);
  });

  test('the next step opens the form that it calls for', async () => {
    await openDetail({ flags: [STALE_FLAG] });

    await press('Decide now');

    expect(screen.getByRole('radio', { name: 'Schedule cleanup' })).toBeChecked();
  });

  test('an old kill switch that is kept on purpose is advised for review, not removal', async () => {
    const killSwitch = {
      ...STALE_FLAG,
      createdAt: getRelativeDate(-400),
      isKillSwitch: true,
      killSwitchNote: 'Use when the provider is down.',
      permanentState: 'keep_on',
      lifecycle: 'cleanup_pending',
    };

    await openDetail({
      flags: [killSwitch],
      decisions: [createDecision('1', 'flag.a', { type: 'keep_permanent' })],
    });

    expect(screen.getByText('Kept on purpose')).toBeOnTheScreen();
    expect(screen.getByText('Review whether to keep it')).toBeOnTheScreen();
  });

  test('a long note starts collapsed and can be read in full', async () => {
    const description = 'Long. '.repeat(100).trim();
    await openDetail({ flags: [createFlag('flag.a', { description })] });

    await press('Read all');

    expect(screen.getByText(description)).not.toHaveProp('numberOfLines');
  });
});

describe('Dependencies', () => {
  const flags = [createFlag('flag.a', { rolloutPercent: 30 }), createFlag('flag.b')];

  test('acceptance 5: the reverse of a link is refused, naming the cycle', async () => {
    const { repository } = await renderApp({
      flags,
      dependencies: [createDependency('flag.a', 'flag.b')],
    });
    await openFlag('flag.b');
    await press('Dependencies', 'tab');
    await pickOtherFlag('flag.a');

    await press('Save link');

    expect(
      screen.getByText('This link would create a cycle: flag.a → flag.b → flag.a'),
    ).toBeOnTheScreen();
    expect((await repository.readRegister()).dependencies).toHaveLength(1);
  });

  test.each([
    ['Requires', { fromFlagId: 'flag.a', toFlagId: 'flag.b', kind: 'requires' }],
    ['Required by', { fromFlagId: 'flag.b', toFlagId: 'flag.a', kind: 'requires' }],
    ['Conflicts with', { fromFlagId: 'flag.a', toFlagId: 'flag.b', kind: 'conflicts' }],
  ])('a "%s" link is saved with its note and listed', async (relation, expectedLink) => {
    const { repository } = await openDetail({ flags }, 'Dependencies');
    await pickOtherFlag('flag.b');
    await press(relation, 'radio');
    await enterText('Note (optional)', 'Shares the cart.');

    await press('Save link');

    expect((await repository.readRegister()).dependencies).toMatchObject([
      { ...expectedLink, note: 'Shares the cart.' },
    ]);
    expect(screen.getByRole('heading', { name: relation })).toBeOnTheScreen();
  });

  test('a prerequisite that is off is warned of', async () => {
    await openDetail(
      { flags, dependencies: [createDependency('flag.a', 'flag.b')] },
      'Dependencies',
    );

    expect(
      screen.getByText('This flag is at 30%, but flag.b, which it requires, is off.'),
    ).toBeOnTheScreen();
  });

  test('a link is removed after a confirmation', async () => {
    await openDetail(
      { flags, dependencies: [createDependency('flag.a', 'flag.b')] },
      'Dependencies',
    );
    await press('Remove link to flag.b');

    await press('Remove link');

    expect(screen.getByText('No links yet')).toBeOnTheScreen();
  });
});

describe('Tests', () => {
  test('a path shows its saved status, note and date', async () => {
    await openDetail({ flags: [STALE_FLAG] }, 'Tests');
    await press('Update off path');
    await press(/^Failing/, 'radio');
    await enterText('Note (optional)', 'Fixture is missing.');

    await press('Save test');

    for (const text of ['Failing', 'Fixture is missing.', 'Changed 10 Jan 2027']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the second passing path takes 10 off the score', async () => {
    await openDetail(
      { flags: [STALE_FLAG], branchTests: [createBranchTest('flag.a', 'on')] },
      'Tests',
    );
    await press('Update off path');
    await press(/^Passing/, 'radio');
    await press('Save test');

    await press('Overview', 'tab');

    expect(screen.getByRole('img', { name: 'Score 85, Stale' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  const records = {
    flags: [STALE_FLAG, createFlag('flag.b')],
    dependencies: [createDependency('flag.b', 'flag.a')],
    branchTests: [createBranchTest('flag.a', 'on')],
    decisions: [createDecision('1', 'flag.a', { rationale: 'No longer needed.' })],
  };

  test('acceptance 11: the tests are deleted, and the decision stays labelled "deleted flag"', async () => {
    const { repository } = await openDetail(records);
    await press('Delete this flag');

    await press('Delete flag');
    await press('Back');
    await press('Decisions');

    expect((await repository.readRegister()).branchTests).toEqual([]);
    expect(screen.getByText('No longer needed.')).toBeOnTheScreen();
    expect(screen.getByText('deleted flag')).toBeOnTheScreen();
  });

  test('the confirmation names the flags that require this one', async () => {
    await openDetail(records);

    await press('Delete this flag');

    expect(screen.getByText('flag.b still requires this flag.')).toBeOnTheScreen();
  });

  test('a failed delete can be retried from the dialog', async () => {
    const { repository } = await openDetail(records);
    await press('Delete this flag');
    repository.failNextWrite();
    await press('Delete flag');

    await press('Retry');

    expect((await repository.readRegister()).flags).toMatchObject([{ key: 'flag.b' }]);
  });
});

test('"Add an owner" opens the editor on the owner field', async () => {
  await openDetail({ flags: [createFlag('flag.a')] });

  await press('Add an owner');

  expect(screen.getByLabelText('Owner')).toHaveProp('autoFocus', true);
});

test('a long log shows its older decisions on request', async () => {
  const decisions = Array.from({ length: 21 }, (_, index) =>
    createDecision(`${index}`, 'flag.a', { rationale: `Reason ${index}` }),
  );
  await openDetail({ flags: [STALE_FLAG], decisions }, 'Log');
  expect(screen.queryByText('Reason 0')).toBeNull();

  await press('Show more (1)');

  expect(screen.getByText('Reason 0')).toBeOnTheScreen();
});
