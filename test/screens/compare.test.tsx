import { screen } from '@testing-library/react-native';

import {
  createBranchTest,
  createDecision,
  createDependency,
  createFlag,
} from '../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../support/matchFlagRow';
import { getRelativeDate } from '../support/scoreFlag';
import { enterText, press, renderApp } from '../support/screenDriver';

const RECORDS = {
  flags: [
    createFlag('flag.a', {
      rolloutPercent: 30,
      ownerName: 'Payments',
      createdAt: getRelativeDate(-10),
    }),
    createFlag('flag.b', { rolloutPercent: 100, createdAt: getRelativeDate(-365) }),
    createFlag('flag.c', { rolloutPercent: 100, permanentState: 'keep_on', ownerName: 'Search' }),
  ],
  dependencies: [createDependency('flag.a', 'flag.b'), createDependency('flag.c', 'flag.a')],
  branchTests: [createBranchTest('flag.a', 'on'), createBranchTest('flag.a', 'off')],
  decisions: [createDecision('decision', 'flag.c', { type: 'keep_permanent' })],
};

/** The higher its number, the older and more stale a flag is. */
const SEVEN_FLAGS = Array.from({ length: 7 }, (_, index) =>
  createFlag(`flag.${index}`, { createdAt: getRelativeDate(-10 * index) }),
);

async function openComparison(...keys: string[]) {
  await renderApp(RECORDS);
  await press('Compare');
  await press('Choose flags');
  for (const key of keys) await press(key, 'checkbox');
  await press('Compare');
}

function getRowKeys() {
  return screen
    .getAllByRole('button', { name: /^Open / })
    .map(({ props }) => props.accessibilityLabel.replace('Open ', ''));
}

describe('Compare table', () => {
  test('compares the flags selected in the Flag list, most stale first', async () => {
    await renderApp(RECORDS);
    await press('Flags');
    await press('Select');
    await press(matchFlagRow('flag.a'), 'checkbox');
    await press(matchFlagRow('flag.b'), 'checkbox');

    await press('Compare');

    expect(getRowKeys()).toEqual(['flag.b', 'flag.a']);
  });

  test('a screen reader reads each cell with its flag and column', async () => {
    await openComparison('flag.a', 'flag.b');

    expect(screen.getAllByLabelText(/^flag\.a, /).map(({ props }) => props['aria-label'])).toEqual([
      'flag.a, Score: 11, Low',
      'flag.a, Rollout: 30%',
      'flag.a, Age: 10 days',
      'flag.a, Links: 2',
      'flag.a, Tests: 2 of 2 paths passing',
      'flag.a, Owner: Payments',
      'flag.a, Cleanup: Undecided',
    ]);
  });

  test('a permanent flag reads Kept', async () => {
    await openComparison('flag.a', 'flag.c');

    expect(screen.getByLabelText('flag.c, Cleanup: Kept')).toBeOnTheScreen();
  });

  test('a value that needs attention says why', async () => {
    await openComparison('flag.a', 'flag.b');

    expect(screen.getByLabelText(/^flag\.b, Owner: No owner\. Needs attention/)).toBeOnTheScreen();
  });

  test('the legend explains only the marks in the table', async () => {
    await openComparison('flag.a', 'flag.c');

    expect(screen.getByText('Tests: a code path has no passing test')).toBeOnTheScreen();
    expect(screen.queryByText(/^Owner: /)).not.toBeOnTheScreen();
  });

  test('a heading sorts by its column', async () => {
    await openComparison('flag.a', 'flag.b', 'flag.c');

    await press('Sort by Owner');

    expect(getRowKeys()).toEqual(['flag.b', 'flag.a', 'flag.c']);
  });

  test('the sorted heading reverses the order', async () => {
    await openComparison('flag.a', 'flag.b', 'flag.c');

    await press('Score, sorted descending');

    expect(getRowKeys()).toEqual(['flag.a', 'flag.c', 'flag.b']);
  });

  test('an edit made through a key shows on return', async () => {
    await openComparison('flag.a', 'flag.b');
    await press('Open flag.a');
    await press('Edit flag');
    await enterText('Owner', 'Growth');
    await press('Save flag');

    await press('Back');

    expect(screen.getByLabelText('flag.a, Owner: Growth')).toBeOnTheScreen();
  });

  test('a deleted flag drops out', async () => {
    await openComparison('flag.a', 'flag.b', 'flag.c');
    await press('Open flag.c');
    await press('Delete this flag');

    await press('Delete flag');

    expect(getRowKeys()).toEqual(['flag.b', 'flag.a']);
  });

  test('the selection goes on to a packet', async () => {
    await openComparison('flag.a', 'flag.b');

    await press('Make a packet from these');

    expect(screen.getByRole('radio', { name: 'Selection' })).toBeChecked();
    expect(screen.getByText('2 flags · 0 decisions')).toBeOnTheScreen();
  });
});

describe('Compare selection', () => {
  test('a flag can be added', async () => {
    await openComparison('flag.a', 'flag.b');
    await press('Add or drop flags');
    await press('flag.c', 'checkbox');

    await press('Compare');

    expect(getRowKeys()).toContain('flag.c');
  });

  test('cancelling the picker keeps the comparison', async () => {
    await openComparison('flag.a', 'flag.b');
    await press('Add or drop flags');
    await press('Clear');

    await press('Cancel');

    expect(getRowKeys()).toEqual(['flag.b', 'flag.a']);
  });

  test('a flag can be dropped', async () => {
    await openComparison('flag.a', 'flag.b', 'flag.c');

    await press('Drop flag.b from the comparison');

    expect(getRowKeys()).toEqual(['flag.c', 'flag.a']);
  });

  test('with one flag left, it asks for another', async () => {
    await openComparison('flag.a', 'flag.b');

    await press('Drop flag.b from the comparison');

    expect(screen.getByText(/^Only flag\.a is selected/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose flags' })).toBeOnTheScreen();
  });

  test('the picker says why one flag is too few', async () => {
    await openComparison('flag.a');

    expect(screen.getByText('Select at least 2 flags to compare.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('the picker says why seven flags are too many', async () => {
    await renderApp({ flags: SEVEN_FLAGS });
    await press('Compare');
    await press('Compare the most stale');
    await press('Add or drop flags');

    await press('flag.0', 'checkbox');

    expect(screen.getByText('Compare takes at most 6 flags.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('seven flags selected for a packet can be cut to the six most stale', async () => {
    await renderApp({ flags: SEVEN_FLAGS });
    await press('Packet');
    await press('Selection', 'radio');
    await press('Choose flags');
    for (const { key } of SEVEN_FLAGS) await press(key, 'checkbox');
    await press('Done');
    await press('Back');
    await press('Compare');
    expect(screen.getByText('Too many flags to compare')).toBeOnTheScreen();

    await press('Keep the 6 most stale');

    expect(getRowKeys()).toEqual(['flag.6', 'flag.5', 'flag.4', 'flag.3', 'flag.2', 'flag.1']);
  });

  test('with none selected, the six most stale can be compared', async () => {
    await renderApp({ flags: SEVEN_FLAGS });
    await press('Compare');

    await press('Compare the most stale');

    expect(getRowKeys()).toEqual(['flag.6', 'flag.5', 'flag.4', 'flag.3', 'flag.2', 'flag.1']);
  });

  test.each([
    ['Nothing to compare yet', []],
    ['Add one more flag', [createFlag('flag.a')]],
  ])('"%s" leads to the editor', async (title, flags) => {
    await renderApp({ flags });
    await press('Compare');
    expect(screen.getByText(title)).toBeOnTheScreen();

    await press('Add flag');

    expect(screen.getByRole('heading', { name: 'New flag' })).toBeOnTheScreen();
  });
});
