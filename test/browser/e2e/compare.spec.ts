import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { findControl, openPreview, pressInOrder } from '../support/pageDriver';

test('keys stay visible while the columns scroll', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await pressInOrder(page, 'Compare', 'Compare the most stale');
  const key = findControl(page, 'Open search.legacy_ranker');
  const lastHeading = page.getByText('Cleanup', { exact: true });
  await expect(lastHeading).not.toBeInViewport();

  await key.hover();
  await page.mouse.wheel(600, 0);

  await expect(lastHeading).toBeInViewport();
  await expect(key).toBeInViewport({ ratio: 1 });
});
