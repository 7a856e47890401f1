import { fireEvent, screen } from '@testing-library/react-native';

import { generateRecords } from '../../dev/sample-data/generateRecords';
import {
  REFERENCE_DATE,
  createFlag,
  createRemovedFlag,
} from '../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../support/matchFlagRow';
import { enterText, press, renderApp, runAndSettle } from '../support/screenDriver';

const SEARCH_LABEL = 'Search key, name or owner';
const FLAGS = [
  createFlag('search.ranker', {
    name: 'Legacy model',
    ownerName: 'Discovery',
    createdAt: '2025-01-01',
  }),
  createFlag('cart.v3', { ownerName: 'Payments', tags: ['web'], rolloutPercent: 30 }),
  createFlag('auth.passkeys', { tags: ['web'] }),
];

async function openList(flags = FLAGS) {
  const app = await renderApp({ flags });
  await press('Flags');
  return app;
}

function getListedKeys() {
  return screen
    .queryAllByRole('button', { name: /\. Score \d/ })
    .map((row) => row.props.accessibilityLabel.split('. ')[0]);
}

function getRow(key: string) {
  return screen.getByRole('button', { name: matchFlagRow(key) });
}

describe('Flag list', () => {
  test('with no flags, it offers to add one', async () => {
    await openList([]);

    expect(screen.getByText('No flags yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add flag' })).toBeOnTheScreen();
  });

  test('a row gives key, name, owner, score, state, rollout and age', async () => {
    await openList();

    expect(getRow('search.ranker')).toHaveAccessibleName(
      'search.ranker. Legacy model. Discovery. Score 95, Stale. Proposed, 0%. 739 days old',
    );
  });

  test('it mounts only the first rows of 5,000', async () => {
    await openList(generateRecords(5000, REFERENCE_DATE).flags);

    expect(screen.getByText('5,000 flags')).toBeOnTheScreen();
    expect(getListedKeys().length).toBeLessThan(60);
  });

  test('search works from the first character', async () => {
    await openList();

    await enterText(SEARCH_LABEL, '3');

    expect(getListedKeys()).toEqual(['cart.v3']);
  });

  test('a search with no match offers to clear it', async () => {
    await openList();
    await enterText(SEARCH_LABEL, 'zebra');

    await press('Clear search');

    expect(getListedKeys()).toHaveLength(3);
  });

  test.each([
    ['State', 'Rolling out, 1 flag', ['cart.v3']],
    ['Owner', 'No owner, 1 flag', ['auth.passkeys']],
    ['Tag', 'web, 2 flags', ['auth.passkeys', 'cart.v3']],
  ])('it filters by %s, with counts', async (facet, option, expectedKeys) => {
    await openList();
    await press('Filter');
    await press(facet, 'tab');

    await press(option, 'checkbox');
    await press(/^Show \d/);

    expect(getListedKeys()).toEqual(expectedKeys);
  });

  test('owners can be searched in the filter', async () => {
    await openList();
    await press('Filter');
    await press('Owner', 'tab');

    await enterText('Search owners', 'pay');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('a filter chip removes its filter', async () => {
    await renderApp({ flags: FLAGS });
    await press('Stale, 1 flag');

    await press('Remove filter Stale');

    expect(getListedKeys()).toHaveLength(3);
  });

  test('it sorts by the chosen order', async () => {
    await openList();
    await press('Sort by Score');

    await press(/^Key/, 'radio');

    expect(getListedKeys()).toEqual(['auth.passkeys', 'cart.v3', 'search.ranker']);
  });

  test('the accessible alternative to the swipe deletes after a confirmation', async () => {
    await openList();
    await runAndSettle(() =>
      fireEvent(getRow('cart.v3'), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );

    await press('Delete flag');

    expect(getListedKeys()).toEqual(['search.ranker', 'auth.passkeys']);
  });

  test('a removed flag offers no delete', async () => {
    await openList([createRemovedFlag('flag.a')]);

    expect(getRow('flag.a')).toHaveProp('accessibilityActions', []);
  });

  test('a long press starts a selection with that flag', async () => {
    await openList();

    await runAndSettle(() => fireEvent(getRow('cart.v3'), 'longPress'));

    expect(screen.getByRole('checkbox', { name: matchFlagRow('cart.v3') })).toBeChecked();
  });

  test('Back leaves selection mode before it leaves the list', async () => {
    await openList();
    await press('Select');

    await press('Back');

    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });

  test('the selection survives a search that hides it', async () => {
    await openList();
    await press('Select');
    await press(matchFlagRow('cart.v3'), 'checkbox');

    await enterText(SEARCH_LABEL, 'auth');
    await press(matchFlagRow('auth.passkeys'), 'checkbox');

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  test.each([
    [1, 'Select at least 2 flags to compare.'],
    [7, 'Compare takes at most 6 flags.'],
  ])('with %d selected, Compare is disabled and says why', async (flagCount, expectedReason) => {
    const flags = Array.from({ length: flagCount }, (_, index) => createFlag(`flag.${index}`));
    await openList(flags);
    await press('Select');

    for (const { key } of flags) await press(matchFlagRow(key), 'checkbox');

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});
