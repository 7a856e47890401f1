import path from 'node:path';

import { test } from '@playwright/test';

import { ALL_SCENES } from '../scenes/allScenes';
import { enlargeText } from '../support/largeText';
import { openPreview } from '../support/pageDriver';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const ANIMATION_TIMEOUT_MS = 350;

const VARIANTS = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light' },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: 'small', width: 320, height: 568, colorScheme: 'light' },
  { name: 'tablet', width: 820, height: 1180, colorScheme: 'dark' },
  { name: 'tall', width: 390, height: 1700, colorScheme: 'light' },
  // Last, because enlarging cannot be undone.
  { name: 'large-text', width: 390, height: 1200, colorScheme: 'light' },
] as const;

for (const scene of ALL_SCENES) {
  test(scene.name, async ({ page }) => {
    await openPreview(page, scene);
    await scene.navigate?.(page);
    for (const { name, width, height, colorScheme } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      if (name === 'large-text') await enlargeText(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${scene.name}.png`) });
    }
  });
}
