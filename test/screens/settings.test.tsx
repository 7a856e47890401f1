import { screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import { createDecision, createFlag } from '../../dev/sample-data/recordBuilders';
import { NOTICE_CHECK_LABELS, NOTICE_TEXT } from '../../src/constants/noticeText';
import { getRelativeDate } from '../support/scoreFlag';
import { enterText, press, renderApp } from '../support/screenDriver';

async function openSettings(records = {}) {
  const app = await renderApp(records);
  await press('Settings');
  return app;
}

async function typePeriod(text: string, records = {}) {
  const app = await openSettings(records);
  await press('Change the default expiry period');
  await enterText('Days', text);
  return app;
}

async function readPeriod(repository) {
  return (await repository.readRegister()).settings.defaultExpiryDays;
}

describe('Settings', () => {
  test('shows the six weights', async () => {
    await openSettings();

    expect(screen.getAllByLabelText(/ points$/).map(({ props }) => props['aria-label'])).toEqual([
      'Age, rising over 365 days: up to +40 points',
      'Past its expiry date: +20 points',
      'Rollout at 0% or 100%: +15 points',
      'Permanent state undecided: +10 points',
      'Fewer than 2 paths passing: +10 points',
      'No owner: +5 points',
    ]);
  });

  test('shows the three bands', async () => {
    await openSettings();

    for (const label of ['Low: 0–39', 'Watch: 40–69', 'Stale: 70–100']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows the limitation notice in full', async () => {
    await openSettings();

    for (const text of [NOTICE_TEXT.limitation, ...Object.values(NOTICE_CHECK_LABELS)]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the version', async () => {
    await openSettings();

    expect(screen.getByText(`FlagDocket ${appConfig.expo.version}`)).toBeOnTheScreen();
  });
});

describe('default expiry period', () => {
  test('a saved period is shown', async () => {
    await typePeriod('3650');

    await press('Save');

    expect(screen.getByText('3,650 days')).toBeOnTheScreen();
  });

  test('a preset fills the field', async () => {
    await typePeriod('');

    await press('180 days');

    expect(screen.getByLabelText('Days')).toHaveDisplayValue('180');
  });

  test.each(['', '0', '3651', '1.5', '-3', 'ten'])('"%s" is refused', async (text) => {
    const { repository } = await typePeriod(text);

    await press('Save');

    expect(screen.getByText('Enter a whole number from 1 to 3,650.')).toBeOnTheScreen();
    expect(await readPeriod(repository)).toBe(90);
  });

  test('applies to a flag added afterwards, and not to a stored one', async () => {
    const { repository } = await typePeriod('30', { flags: [createFlag('flag.a')] });
    await press('Save');
    await press('Back');

    await press('Add flag');
    await enterText('Key', 'flag.b');
    await press('Save flag');

    const { flags } = await repository.readRegister();
    expect(flags.map(({ expiresAt }) => expiresAt)).toEqual([
      getRelativeDate(90),
      getRelativeDate(30),
    ]);
  });

  test('applies to an imported flag', async () => {
    const { repository, device } = await typePeriod('30');
    await press('Save');
    await press('Back');
    device.nextPickedFile = { name: 'flags.csv', content: 'key\nflag.a' };

    await press('Import CSV');
    await press('Choose CSV file');
    await press(/^Import .*row/);

    expect((await repository.readRegister()).flags).toMatchObject([
      { expiresAt: getRelativeDate(30) },
    ]);
  });

  test('a failed save can be retried', async () => {
    const { repository } = await typePeriod('45');
    repository.failNextWrite();
    await press('Save');

    await press('Retry');

    expect(await readPeriod(repository)).toBe(45);
  });

  test('cancelling asks first, and can keep the typed period', async () => {
    await typePeriod('45');
    await press('Cancel');

    await press('Keep editing');

    expect(screen.getByLabelText('Days')).toHaveDisplayValue('45');
  });

  test('discarding keeps the stored period', async () => {
    await typePeriod('45');
    await press('Cancel');

    await press('Discard');

    expect(screen.queryByLabelText('Days')).not.toBeOnTheScreen();
    expect(screen.getByText('90 days')).toBeOnTheScreen();
  });

  test('cancelling an unchanged period asks nothing', async () => {
    await typePeriod('90');

    await press('Cancel');

    expect(screen.queryByRole('button', { name: /^(Discard|Save)$/ })).not.toBeOnTheScreen();
  });

  test('"Reset to defaults" restores 90 days and says so', async () => {
    const settings = { defaultExpiryDays: 30, noticeAcknowledged: true };
    const { repository } = await openSettings({ settings });

    await press('Reset to defaults');

    expect(await readPeriod(repository)).toBe(90);
    expect(screen.getByText('Restored the 90-day expiry period')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('the export holds all flags and the log, whatever the list shows', async () => {
    const { device } = await renderApp({
      flags: [createFlag('flag.a'), createFlag('flag.b')],
      decisions: [createDecision('first', 'flag.a'), createDecision('second', null)],
    });
    await press('Flags');
    await enterText('Search key, name or owner', 'flag.a');
    await press('Back');
    await press('Settings');

    await press('Export everything');

    const packet = JSON.parse(String(device.cachedFiles.get(device.sharedFiles[0]!.uri)));
    expect(packet.flags).toHaveLength(2);
    expect(packet.decisions).toHaveLength(2);
  });

  test('an empty register has nothing to export', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: 'Export everything' })).toBeDisabled();
  });

  test('leads to restore', async () => {
    await openSettings();

    await press('Restore from JSON');

    expect(screen.getByRole('heading', { name: 'Restore' })).toBeOnTheScreen();
  });
});
