import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { matchFlagRow } from '../../support/matchFlagRow';
import { test } from '../support/fixtures';
import {
  enterText,
  findControl,
  openFlag,
  openPreview,
  pickFile,
  press,
  pressInOrder,
  swipeRowLeft,
} from '../support/pageDriver';

const INVENTORY = readFileSync(path.join(__dirname, '../../fixtures/inventory.csv'));

async function changeState(page: Page, state: RegExp, fillForm?: () => Promise<void>) {
  await press(page, 'Change state');
  await press(page, state, 'radio');
  await fillForm?.();
  await press(page, 'Save state');
}

function getListRows(page: Page) {
  return page.getByRole('button', { name: /\. Score \d/ });
}

test('an imported flag goes from rollout to removal, and all of it survives a restart', async ({
  page,
}) => {
  await openPreview(page);
  await pressInOrder(page, 'I understand', 'Import CSV');
  await pickFile(page, 'Choose CSV file', 'inventory.csv', INVENTORY);
  await pressInOrder(
    page,
    'Import valid rows',
    'View flags',
    matchFlagRow('editor.inline_comments'),
  );

  await changeState(page, /^Rolling out/, () => press(page, '25%'));
  await press(page, 'Dependencies', 'tab');
  await pressInOrder(
    page,
    'Add link',
    'Other flag, Choose a flag',
    'editor.autosave_v2',
    'Save link',
  );
  await press(page, 'Tests', 'tab');
  for (const branchPath of ['on', 'off']) {
    await press(page, `Update ${branchPath} path`);
    await press(page, /^Passing/, 'radio');
    await press(page, 'Save test');
  }
  await pressInOrder(page, 'Add decision', '100%');
  await enterText(page, 'Rationale', 'No regressions at 25%.');
  await press(page, 'Save decision');
  await changeState(page, /^Cleanup pending/, () => press(page, 'Keep on', 'radio'));
  await changeState(page, /^Removed/, () => enterText(page, 'Rationale', 'Off path deleted.'));
  await expect(findControl(page, 'Restore flag')).toBeVisible();

  await page.reload();

  await expect(findControl(page, 'Total, 4 flags')).toBeVisible();
  await openFlag(page, 'editor.inline_comments');
  await expect(findControl(page, 'State: Removed', 'img')).toBeVisible();
  await press(page, 'Dependencies', 'tab');
  await expect(findControl(page, 'Open editor.autosave_v2')).toBeVisible();
  await press(page, 'Tests', 'tab');
  await expect(page.getByText('Passing', { exact: true })).toHaveCount(2);
  await press(page, 'Log', 'tab');
  await expect(page.getByText(/^(Off path deleted|No regressions at 25%)\.$/)).toHaveCount(2);
});

test('a swipe deletes a flag after a confirmation', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await press(page, 'Flags');

  await swipeRowLeft(page, 'search.legacy_ranker');
  await pressInOrder(page, 'Delete', 'Delete flag');

  await expect(page.getByText('47 flags', { exact: true })).toBeVisible();
});

test('saving scrolls the first error into view', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await press(page, 'Add flag');
  await press(page, 'Kill switch', 'switch');
  const keyField = findControl(page, 'Key', 'textbox');
  await expect(keyField).not.toBeInViewport();

  await press(page, 'Save flag');

  await expect(keyField).toBeInViewport();
});

test('the list mounts under 60 rows of 5,000 while it scrolls', async ({ page }) => {
  await openPreview(page, { dataset: 'standard' });
  await press(page, 'Flags');
  const rowCounts: number[] = [];

  await getListRows(page).first().hover();
  for (let step = 0; step < 15; step += 1) {
    await page.mouse.wheel(0, 900);
    await page.waitForTimeout(100);
    rowCounts.push(await getListRows(page).count());
  }

  expect(Math.max(...rowCounts)).toBeGreaterThan(8);
  expect(Math.max(...rowCounts)).toBeLessThan(60);
});

test('the list keeps its scroll position through a visit to a flag', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await press(page, 'Flags');
  const row = findControl(page, matchFlagRow('cdn.failover'));
  await row.click();

  await press(page, 'Back');

  await expect(row).toBeInViewport();
});

test('Escape, like Android’s back button, closes a dialog and stays on the screen', async ({
  page,
}) => {
  await openPreview(page, { dataset: 'sample' });
  await pressInOrder(page, 'Flags', 'Filter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findControl(page, 'Select')).toBeVisible();
});
