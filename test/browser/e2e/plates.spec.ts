import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import plates from '../../../src/assets/plates/plates.json';
import { test } from '../support/fixtures';
import { enterText, findControl, openPreview, press } from '../support/pageDriver';

const DIAGRAM_PIXEL_WIDTH = 1074;

async function openLibrary(page: Page) {
  await openPreview(page, { dataset: 'empty' });
  await press(page, 'Plates');
}

function findPlateRow(page: Page, plateId: number) {
  return findControl(page, new RegExp(`^Plate ${plateId}\\. `));
}

function findDiagram(page: Page, plateId: number) {
  return findControl(page, plates[plateId - 1]!.altText, 'img');
}

async function expectLoadedImage(image: Locator, plateId: number) {
  await expect(image).toHaveAttribute('src', new RegExp(`plate-0*${plateId}\\.`));
  await expect(image).toHaveJSProperty('naturalWidth', DIAGRAM_PIXEL_WIDTH);
}

// The preview's server stands for the app bundle; `test` fails on a request to any other host.
test('acceptance 10: offline, "kill" finds plates with their images', async ({ page }) => {
  await openLibrary(page);

  await enterText(page, 'Search title, topic or text', 'kill');

  for (const plateId of [21, 26, 29, 22]) {
    await expectLoadedImage(findPlateRow(page, plateId).locator('img'), plateId);
  }
  await findPlateRow(page, 21).click();
  await expectLoadedImage(findDiagram(page, 21), 21);
});

test('every plate loads its own diagram', async ({ page }) => {
  await openLibrary(page);
  await findPlateRow(page, 1).click();

  for (const { id } of plates) {
    if (id > 1) await press(page, `Plate ${id}`);
    await expectLoadedImage(findDiagram(page, id), id);
  }
});

test('the next plate starts at the top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLibrary(page);
  await findPlateRow(page, 1).click();
  await page.getByText(plates[0]!.checks.at(-1)!, { exact: true }).scrollIntoViewIfNeeded();

  await press(page, 'Plate 2');

  await expect(findControl(page, plates[1]!.title, 'heading')).toBeInViewport();
});

test('launch loads no plate image', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openPreview(page, { dataset: 'empty' });

  expect(requestedUrls.filter((url) => url.includes('plate-'))).toEqual([]);
});
