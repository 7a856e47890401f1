import { screen, waitFor } from '@testing-library/react-native';

import { createFlag } from '../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../support/matchFlagRow';
import { enterText, press, renderApp } from '../support/screenDriver';

const MIXED_CSV = 'key,owner\nflag.a,Search\nflag.b,Growth\nnot a key,Web';

async function openImport() {
  const app = await renderApp({ flags: [createFlag('flag.a', { ownerName: 'Web' })] });
  await press('Import');
  return app;
}

async function waitForReading() {
  await waitFor(() => expect(screen.queryByText('Reading your file…')).toBeNull());
}

async function openFile(content: string | Uint8Array) {
  const app = await openImport();
  app.device.nextPickedFile = { name: 'flags.csv', content };
  await press('Choose CSV file');
  await waitForReading();
  return app;
}

async function importValidRows(repository) {
  await press('Import valid rows');
  await screen.findByRole('button', { name: 'View flags' });
  return (await repository.readRegister()).flags;
}

describe('Import preview', () => {
  test('acceptance 8: previews update, new and error, then reports 2 imported and 1 failed', async () => {
    const { repository } = await openFile(MIXED_CSV);
    const statuses = screen.getAllByText(/^(Update|New|Error)$/).map(({ props }) => props.children);
    expect(statuses).toEqual(['Update', 'New', 'Error']);

    await importValidRows(repository);

    expect(screen.getByText('2 imported, 1 failed')).toBeOnTheScreen();
  });

  test('an update shows old → new and says that blanks erase nothing', async () => {
    await openFile(MIXED_CSV);

    expect(screen.getByText('Owner Web → Search')).toBeOnTheScreen();
    expect(screen.getByText(/Blank cells never erase/)).toBeOnTheScreen();
  });

  test('a filter shows only its rows', async () => {
    await openFile(MIXED_CSV);
    await press('Error 1', 'tab');

    expect(screen.getByText('not a key')).toBeOnTheScreen();
    expect(screen.queryByText('flag.b')).toBeNull();
  });

  test('a long file mounts only some rows', async () => {
    await openFile(
      ['key', ...Array.from({ length: 5000 }, (_, index) => `row.${index}`)].join('\n'),
    );

    expect(screen.getAllByText(/^row\./).length).toBeLessThan(60);
  });

  test('a file with no valid row cannot be imported', async () => {
    await openFile('key\n!');

    expect(screen.getByRole('button', { name: 'Import valid rows' })).toBeDisabled();
  });

  test('another encoding is refused with advice', async () => {
    await openFile(Buffer.from('\ufeffkey', 'utf16le'));

    expect(screen.getByText(/Save As, then CSV UTF-8/)).toBeOnTheScreen();
  });

  test('cancelling the picker keeps the preview', async () => {
    const { device } = await openFile(MIXED_CSV);
    device.nextPickedFile = null;
    await press('Change file');
    await waitForReading();

    expect(screen.getByText('flag.b')).toBeOnTheScreen();
  });

  test('leaving the screen discards the file', async () => {
    await openFile(MIXED_CSV);
    await press('Back');
    await press('Import');

    expect(screen.getByRole('button', { name: 'Choose CSV file' })).toBeOnTheScreen();
  });
});

describe('Import corrections', () => {
  test('"Use lower case" imports keys with capitals', async () => {
    const { repository } = await openFile('key\nNewNav');
    await press('Use lower case');

    expect((await importValidRows(repository))[1]).toMatchObject({ key: 'newnav', name: 'NewNav' });
  });

  test('lower case can be undone', async () => {
    await openFile('key\nNewNav');
    await press('Use lower case');
    await press('Undo lower case');

    expect(screen.getByRole('tab', { name: 'Error 1' })).toBeOnTheScreen();
  });

  test('a correction does not carry over to the next file', async () => {
    await openFile('key\nNewNav');
    await press('Use lower case');
    await press('Change file');
    await waitForReading();

    expect(screen.getByRole('tab', { name: 'Error 1' })).toBeOnTheScreen();
  });

  test('the user chooses the key column, then the date order', async () => {
    const { repository } = await openFile('Created,Toggle\n3/4/26,flag.b');
    await press('Toggle. Column B, such as flag.b', 'radio');
    await press('Confirm header and key');
    await press('Day first. 3/4/26 is 3 Apr 2026', 'radio');
    await press('Use this order');

    expect((await importValidRows(repository))[1]).toMatchObject({
      key: 'flag.b',
      createdAt: '2026-04-03',
    });
  });

  test('a typed note is stored on kill switches without one', async () => {
    const { repository } = await openFile('key,is_kill_switch\nflag.b,yes');
    await press('Add note');
    await enterText('Kill-switch note', ' Use in an outage. ');
    await press('Use note');

    expect((await importValidRows(repository))[1].killSwitchNote).toBe('Use in an outage.');
  });

  test('a typed note is not dropped without a question', async () => {
    await openFile('key,is_kill_switch\nflag.b,yes');
    await press('Add note');
    await enterText('Kill-switch note', 'Use in an outage.');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a note that is too short is refused', async () => {
    await openFile('key,is_kill_switch\nflag.b,yes');
    await press('Add note');
    await enterText('Kill-switch note', 'Short');
    await press('Use note');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least 10 characters/);
  });
});

describe('Import result', () => {
  test('Retry after a failed write imports the rows as they are shown by then', async () => {
    const { repository } = await openFile('key\nflag.b\nNewNav');
    repository.failNextWrite();
    await press('Import valid rows');
    await screen.findByText('Couldn’t import. Nothing was changed.');

    await press('Use lower case');
    await press('Retry');

    expect(await screen.findByText('2 imported, 0 failed')).toBeOnTheScreen();
  });

  test('the summary gives the reason for each failed row', async () => {
    const { repository } = await openFile(MIXED_CSV);
    await importValidRows(repository);

    expect(screen.getByText(/Key “not a key” isn’t valid/)).toBeOnTheScreen();
  });

  test('"View flags" opens the list, and Back from it reaches the Dashboard', async () => {
    const { repository } = await openFile(MIXED_CSV);
    await importValidRows(repository);
    await press('View flags');
    expect(screen.getByRole('button', { name: matchFlagRow('flag.b') })).toBeOnTheScreen();

    await press('Back');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('the start state lists the import with its counts', async () => {
    const { repository } = await openFile(MIXED_CSV);
    await importValidRows(repository);
    await press('Import more');

    for (const text of ['flags.csv', '2 imported', '1 failed']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

test('the start state shares a template', async () => {
  const { device } = await openImport();
  await press('Share template');

  expect(device.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});
