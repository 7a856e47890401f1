import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { press, renderApp, renderPlatform } from '../support/screenDriver';

describe('first run', () => {
  test('acceptance 1: the notice leads to the empty Dashboard', async () => {
    await renderApp({ settings: DEFAULT_SETTINGS });
    expect(screen.getByText(/records intent only/)).toBeOnTheScreen();

    await press('I understand');

    expect(screen.getByRole('button', { name: 'Add flag' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import CSV' })).toBeOnTheScreen();
  });

  test.each([
    'Targeting',
    'Propagation',
    'Cache behaviour',
    'Dependencies',
    'Both code paths',
    'Metrics',
    'Authority',
    'Rollback',
  ])('the notice says to verify %s', async (check) => {
    await renderApp({ settings: DEFAULT_SETTINGS });

    expect(screen.getByText(check)).toBeOnTheScreen();
  });

  test('the notice is not shown again after a restart', async () => {
    const { platform } = await renderApp({ settings: DEFAULT_SETTINGS });
    await press('I understand');
    screen.unmount();

    await renderPlatform(platform);

    expect(screen.getByText('No flags yet')).toBeOnTheScreen();
  });
});
