import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { ALL_SCENES } from '../scenes/allScenes';
import { test } from '../support/fixtures';
import { enlargeText } from '../support/largeText';
import { openPreview } from '../support/pageDriver';

const ANIMATION_TIMEOUT_MS = 350;

async function findSeriousViolations(page: Page) {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}

/** Lists text that passes the window's right edge and is not in a row that scrolls sideways. */
function findOverflowingText(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const overflowingText = Array.from(document.querySelectorAll('[dir]'))
      .filter(
        (element) =>
          element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element),
      )
      .map((element) => element.textContent);
    return document.documentElement.scrollWidth > innerWidth
      ? ['The page', ...overflowingText]
      : overflowingText;
  });
}

for (const scene of ALL_SCENES) {
  test(`${scene.name} passes the audit`, { tag: scene.fault ? '@fault' : [] }, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, scene);
    await scene.navigate?.(page);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await findSeriousViolations(page), `axe, ${colorScheme}`).toEqual([]);
    }
    expect.soft(await findOverflowingText(page), 'overflow at 320 pt').toEqual([]);
    await enlargeText(page);
    expect.soft(await findOverflowingText(page), 'overflow at 200% text').toEqual([]);
  });
}
