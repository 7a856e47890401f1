import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../../dev/sample-data/createSampleRecords';
import {
  REFERENCE_DATE,
  createFlag,
  createRemovedFlag,
} from '../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../support/matchFlagRow';
import { getRelativeDate } from '../support/scoreFlag';
import { press, renderApp } from '../support/screenDriver';

describe('Dashboard', () => {
  test.each([
    ['Stale', 7, 'Stale'],
    ['Expiring', 4, 'Expiring within 14 days'],
    ['Expired', 10, 'Expired'],
    ['Removed', 6, 'Removed'],
    ['Rollout 26–50%', 5, 'Rollout 26–50%'],
    ['90–179 days old', 9, '90–179 days old'],
  ])('"%s" opens a list of its %d flags, with a chip', async (tile, flagCount, chip) => {
    await renderApp(createSampleRecords(REFERENCE_DATE));

    await press(`${tile}, ${flagCount} flags`);

    expect(screen.getByText(`${flagCount} of 48 flags`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Remove filter ${chip}` })).toBeOnTheScreen();
  });

  test('the total opens every flag, whatever was filtered before', async () => {
    await renderApp({ flags: [createFlag('flag.a'), createRemovedFlag('flag.b')] });
    await press('Removed, 1 flag');
    await press('Back');

    await press('Total, 2 flags');

    expect(screen.getByText('2 flags')).toBeOnTheScreen();
  });

  test('a removed flag is in neither the most stale nor the expiring flags', async () => {
    await renderApp({
      flags: [
        createRemovedFlag('flag.a', { createdAt: '2025-01-01', expiresAt: getRelativeDate(3) }),
      ],
    });

    expect(screen.queryByText('flag.a')).toBeNull();
    expect(screen.getByRole('button', { name: 'Expiring, 0 flags' })).toBeOnTheScreen();
  });

  test('a stale flag is listed with the reasons that set it apart', async () => {
    await renderApp({ flags: [createFlag('flag.a', { createdAt: getRelativeDate(-100) })] });

    expect(screen.getByText('Expired 10 days ago · No owner')).toBeOnTheScreen();
  });

  test('the decision form for the stalest flag is two taps away', async () => {
    await renderApp(createSampleRecords(REFERENCE_DATE));

    await press(matchFlagRow('search.legacy_ranker'));
    await press('Add decision');

    expect(screen.getByRole('button', { name: 'Save decision' })).toBeOnTheScreen();
  });
});
