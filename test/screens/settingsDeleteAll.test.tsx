import { screen } from '@testing-library/react-native';

import {
  createBranchTest,
  createDecision,
  createDependency,
  createFlag,
} from '../../dev/sample-data/recordBuilders';
import { EMPTY_REGISTER } from '../../src/domain/registerChange';
import { enterText, press, renderApp } from '../support/screenDriver';

const RECORDS = {
  flags: [createFlag('flag.a'), createFlag('flag.b')],
  dependencies: [createDependency('flag.a', 'flag.b')],
  branchTests: [createBranchTest('flag.a', 'on')],
  decisions: [createDecision('decision', 'flag.a')],
};

async function openConfirmation(typedWord = 'DELETE') {
  const app = await renderApp(RECORDS);
  app.device.cachedFiles.set('cache/exports/packet.json', '{}');
  await press('Settings');
  await press('Delete all data');
  await enterText('Type DELETE to confirm', typedWord);
  return app;
}

function failNextCacheClearing(platform) {
  jest.spyOn(platform.fileStorage, 'clearCachedFiles').mockImplementationOnce(() => {
    throw new Error('EACCES');
  });
}

describe('Delete all data', () => {
  test('counts the records to be deleted', async () => {
    await openConfirmation();

    expect(screen.getByText(/^This deletes/)).toHaveTextContent(
      'This deletes 2 flags, 1 link, 1 test note and 1 decision.',
    );
  });

  test('offers the full export first', async () => {
    const { device } = await openConfirmation();

    await press('Export everything first');

    expect(device.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
  });

  test('another word deletes nothing', async () => {
    const { repository } = await openConfirmation('yes');

    await press('Delete all');

    expect(screen.getByText('Type DELETE to go ahead.')).toBeOnTheScreen();
    expect(await repository.readRegister()).toMatchObject(RECORDS);
  });

  test('clears the register and the cached files', async () => {
    const { repository, device } = await openConfirmation();

    await press('Delete all');

    expect(await repository.readRegister()).toEqual(EMPTY_REGISTER);
    expect(device.cachedFiles.size).toBe(0);
  });

  test('returns to the notice, and from there to the empty Dashboard', async () => {
    await openConfirmation();
    await press('Delete all');

    await press('I understand');

    expect(screen.getByText('No flags yet')).toBeOnTheScreen();
  });

  test('a failure deletes neither records nor cached files', async () => {
    const { repository, device } = await openConfirmation();
    repository.failNextWrite();

    await press('Delete all');

    expect(screen.getByText('Couldn’t delete your data. Nothing was deleted.')).toBeOnTheScreen();
    expect(await repository.readRegister()).toMatchObject(RECORDS);
    expect(device.cachedFiles.size).toBe(1);
  });

  test('a failure can be retried', async () => {
    const { repository } = await openConfirmation();
    repository.failNextWrite();
    await press('Delete all');

    await press('Retry');

    expect(await repository.readRegister()).toEqual(EMPTY_REGISTER);
  });

  test('says so when the register is gone but cached files remain', async () => {
    const { platform } = await openConfirmation();
    failNextCacheClearing(platform);

    await press('Delete all');

    expect(screen.getByText(/^Your register was deleted, but copies/)).toBeOnTheScreen();
  });

  test('retrying for the cached files clears them and keeps records added since', async () => {
    const { platform, repository, device } = await openConfirmation();
    failNextCacheClearing(platform);
    await press('Delete all');
    await press('I understand');
    await press('Add flag');
    await enterText('Key', 'flag.c');
    await press('Save flag');

    await press('Retry');

    expect(device.cachedFiles.size).toBe(0);
    expect((await repository.readRegister()).flags).toHaveLength(1);
  });
});
