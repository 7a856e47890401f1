import { fireEvent, screen } from '@testing-library/react-native';

import { createFlag } from '../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../support/matchFlagRow';
import {
  enterText,
  openFlag,
  pickDate,
  press,
  renderApp,
  runAndSettle,
  toggleSwitch,
} from '../support/screenDriver';

async function openNewFlagEditor(records = {}) {
  const app = await renderApp(records);
  await press('Add flag');
  await enterText('Key', 'checkout.v2');
  return app;
}

async function readFlags(repository) {
  return (await repository.readRegister()).flags;
}

describe('Flag editor', () => {
  test('acceptance 2: a flag at 30% is listed as rolling out, aged 0 days', async () => {
    await openNewFlagEditor();
    await press('Partial', 'radio');
    await enterText('Rollout %', '30');
    await press('Save flag');

    await press('Back');
    await press('Flags');

    const row = screen.getByRole('button', { name: matchFlagRow('checkout.v2') });
    expect(row).toHaveAccessibleName(/Rolling out, 30%\. 0 days old/);
  });

  test('saving leads to Flag detail', async () => {
    await openNewFlagEditor();

    await press('Save flag');

    expect(screen.getByRole('heading', { name: 'checkout.v2' })).toBeOnTheScreen();
  });

  test('acceptance 3: on at 50% is blocked with an error on the rollout field', async () => {
    const { repository } = await openNewFlagEditor();
    await press('On', 'radio');
    await enterText('Rollout %', '50');

    await press('Save flag');

    expect(screen.getByLabelText('Rollout %')).toHaveProp(
      'accessibilityHint',
      'A flag that is on must be at 100%.',
    );
    expect(await readFlags(repository)).toEqual([]);
  });

  test.each([
    ['Set to 100', { rolloutPercent: 100, currentValue: 'on' }],
    ['Make it Partial', { rolloutPercent: 50, currentValue: 'partial' }],
  ])('the rollout error offers "%s"', async (correction, expectedFields) => {
    const { repository } = await openNewFlagEditor();
    await press('On', 'radio');
    await enterText('Rollout %', '50');
    await press('Save flag');

    await press(correction);
    await press('Save flag');

    expect(await readFlags(repository)).toMatchObject([expectedFields]);
  });

  test('acceptance 6: a kill switch with no note is blocked', async () => {
    const { repository } = await openNewFlagEditor();
    await toggleSwitch('Kill switch', true);

    await press('Save flag');

    expect(
      screen.getByText('A kill switch needs a note of at least 10 characters.'),
    ).toBeOnTheScreen();
    expect(await readFlags(repository)).toEqual([]);
  });

  test('a duplicate key is named', async () => {
    await openNewFlagEditor({ flags: [createFlag('checkout.v2')] });

    await press('Save flag');

    expect(screen.getByText('A flag with the key checkout.v2 already exists.')).toBeOnTheScreen();
  });

  test('an error is cleared as soon as the field is corrected', async () => {
    await openNewFlagEditor();
    await enterText('Key', 'Checkout');
    await press('Save flag');

    await press('Use lower case');

    expect(screen.queryByText('Keys can’t contain capital letters.')).toBeNull();
  });

  test('the expiry follows the creation date', async () => {
    await openNewFlagEditor();

    await pickDate('Created', '2026-12-01');

    expect(screen.getByRole('button', { name: 'Expires, 1 Mar 2027' })).toBeOnTheScreen();
  });

  test('a picked expiry no longer follows the creation date', async () => {
    await openNewFlagEditor();
    await pickDate('Expires', '2027-06-30');

    await pickDate('Created', '2026-12-01');

    expect(screen.getByRole('button', { name: 'Expires, 30 Jun 2027' })).toBeOnTheScreen();
  });

  test('the expiry can be cleared', async () => {
    const { repository } = await openNewFlagEditor();

    await press('No expiry');
    await press('Save flag');

    expect(await readFlags(repository)).toMatchObject([{ expiresAt: null }]);
  });

  test('tags that are typed but not yet added are saved', async () => {
    const { repository } = await openNewFlagEditor();
    await enterText('Tags', 'web, Beta, WEB');

    await press('Save flag');

    expect(await readFlags(repository)).toMatchObject([{ tags: ['web', 'Beta'] }]);
  });

  test('owners and tags in use are offered as chips', async () => {
    const { repository } = await openNewFlagEditor({
      flags: [createFlag('cart.v3', { ownerName: 'Payments', tags: ['web'] })],
    });

    await press('Use owner Payments');
    await press('Add tag web');
    await press('Save flag');

    expect((await readFlags(repository))[1]).toMatchObject({
      ownerName: 'Payments',
      tags: ['web'],
    });
  });

  test('an edit shows on Flag detail', async () => {
    await renderApp({ flags: [createFlag('cart.v3')] });
    await openFlag('cart.v3');
    await press('Edit flag');
    await enterText('Name', 'Third cart API');

    await press('Save flag');

    expect(screen.getByText('Third cart API')).toBeOnTheScreen();
  });

  test('a double tap saves once', async () => {
    const { repository } = await openNewFlagEditor();
    const writeChange = jest.spyOn(repository, 'writeChange');
    const saveButton = screen.getByRole('button', { name: 'Save flag' });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(writeChange).toHaveBeenCalledTimes(1);
  });

  test('a failed save keeps what was typed', async () => {
    const { repository } = await openNewFlagEditor();
    repository.failNextWrite();

    await press('Save flag');

    expect(screen.getByText('Couldn’t save. Nothing was changed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Key')).toHaveDisplayValue('checkout.v2');
  });

  test('Retry saves the form as it is now', async () => {
    const { repository } = await openNewFlagEditor();
    repository.failNextWrite();
    await press('Save flag');
    await enterText('Name', 'Typed after the failure');

    await press('Retry');

    expect(await readFlags(repository)).toMatchObject([{ name: 'Typed after the failure' }]);
  });

  test('a full disk is named as the cause', async () => {
    const { repository } = await openNewFlagEditor();
    repository.failNextWrite(new Error('database or disk is full'));

    await press('Save flag');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  test('"Keep editing" stays on a changed form', async () => {
    await openNewFlagEditor();
    await press('Back');

    await press('Keep editing');

    expect(screen.getByLabelText('Key')).toHaveDisplayValue('checkout.v2');
  });

  test('"Discard" leaves a changed form', async () => {
    await openNewFlagEditor();
    await press('Back');

    await press('Discard');

    expect(screen.getByText('No flags yet')).toBeOnTheScreen();
  });

  test('a Retry from under a plate saves, and the editor leaves once it is uncovered', async () => {
    const { repository } = await openNewFlagEditor();
    await toggleSwitch('Kill switch', true);
    await enterText('Kill-switch note', 'Use when the provider is down.');
    repository.failNextWrite();
    await press('Save flag');
    await press('What a kill-switch note needs');

    await press('Retry');
    await press('Back');

    expect(screen.getByRole('heading', { name: 'checkout.v2' })).toBeOnTheScreen();
  });
});
