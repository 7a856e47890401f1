import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { generateCsv } from '../../../dev/benchmarks/generateCsv';
import { generateRecords } from '../../../dev/sample-data/generateRecords';
import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import { test } from '../support/fixtures';
import { findControl, openPreview, pickFile, press } from '../support/pageDriver';

/** Drops the next COMMIT on its way to SQLite's worker, and sets `window.hasDroppedCommit`. */
function dropNextCommit(page: Page) {
  return page.evaluate(() => {
    const postMessage = Reflect.get(Worker.prototype, 'postMessage');
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === 'COMMIT') window['hasDroppedCommit'] = true;
      else Reflect.apply(postMessage, this, [message]);
    };
  });
}

test('closing the app in the middle of an import leaves none of its rows', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await press(page, 'Import');
  await pickFile(
    page,
    'Choose CSV file',
    'flags.csv',
    generateCsv(generateRecords(5000, REFERENCE_DATE).flags),
  );
  await dropNextCommit(page);
  await press(page, 'Import valid rows');
  await page.waitForFunction(() => window['hasDroppedCommit']);

  await page.reload();

  await expect(findControl(page, 'Total, 48 flags')).toBeVisible();
});
