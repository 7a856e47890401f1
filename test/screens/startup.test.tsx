import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { REFERENCE_DATE, createFlag } from '../../dev/sample-data/recordBuilders';
import { NewerSchemaVersionError } from '../../src/database/repository';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createInMemoryRepository } from '../fakes/inMemoryRepository';
import { createRegister } from '../support/createTestContext';
import { openFlag, press, renderApp, renderPlatform, runAndSettle } from '../support/screenDriver';

const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
const LAST_DAY_FLAG = createFlag('flag.a', { expiresAt: REFERENCE_DATE });

function createPlatform() {
  return createFakePlatform(createInMemoryRepository(createRegister({ flags: [LAST_DAY_FLAG] })));
}

async function returnToForeground() {
  const listeners = addAppStateListener.mock.calls.filter(([event]) => event === 'change');
  await runAndSettle(() => listeners.forEach(([, listener]) => listener('active')));
}

beforeEach(() => addAppStateListener.mockClear());

describe('opening the database', () => {
  test('a failure is explained, and trying again opens the data', async () => {
    const { platform } = createPlatform();
    jest.spyOn(platform, 'openRepository').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderPlatform(platform);
    expect(screen.getByText('Your register didn’t open')).toBeOnTheScreen();

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Total, 1 flag' })).toBeOnTheScreen();
  });

  test('a database from a newer version asks for an update', async () => {
    const { platform } = createPlatform();
    jest.spyOn(platform, 'openRepository').mockRejectedValueOnce(new NewerSchemaVersionError(2, 1));

    await renderPlatform(platform);

    expect(screen.getByText('Update FlagDocket')).toBeOnTheScreen();
  });
});

describe('today', () => {
  test('moves at midnight', async () => {
    const { platform, device } = createPlatform();
    device.now = new Date(2027, 0, 10, 23, 59, 59, 900);
    await renderPlatform(platform);

    device.now = new Date(2027, 0, 11);

    expect(await screen.findByRole('button', { name: 'Expired, 1 flag' })).toBeOnTheScreen();
  });

  test('moves when the app returns to the foreground', async () => {
    const { device } = await renderApp({ flags: [LAST_DAY_FLAG] });
    device.now = new Date(2027, 0, 12, 9);

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Expired, 1 flag' })).toBeOnTheScreen();
  });

  test('moving back before a flag’s creation leaves it aged 0 days', async () => {
    const { device } = await renderApp({ flags: [LAST_DAY_FLAG] });
    await openFlag('flag.a');
    device.now = new Date(2026, 11, 1, 9);

    await returnToForeground();

    expect(screen.getByText('0 days old')).toBeOnTheScreen();
  });
});

test('a screen that fails to render is explained, and trying again returns to the Dashboard', async () => {
  const { platform } = createPlatform();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await renderPlatform({
    ...platform,
    DatePicker: () => {
      throw new Error('Render failed');
    },
  });
  await press('Add flag');
  await press('Created, 10 Jan 2027');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByRole('button', { name: 'Total, 1 flag' })).toBeOnTheScreen();
  logError.mockRestore();
});
