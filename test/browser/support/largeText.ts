import type { Page } from '@playwright/test';

/**
 * Imitates the phone's 200% text size, which a browser lacks: doubles each text's size, up to the
 * `maxFontSizeMultiplier` of the React element that rendered it.
 */
export async function enlargeText(page: Page) {
  await page.evaluate(() => {
    const scaledSizes = Array.from(
      document.querySelectorAll<HTMLElement>('[dir], input, textarea'),
      (element) => {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
        let fiber = element[fiberKey];
        while (fiber?.memoizedProps && !('maxFontSizeMultiplier' in fiber.memoizedProps)) {
          fiber = typeof fiber.return?.type === 'string' ? null : fiber.return;
        }
        const scale = fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1;
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontSize: parseFloat(fontSize) * scale,
          lineHeight: parseFloat(lineHeight) * scale,
        };
      },
    );
    for (const { element, fontSize, lineHeight } of scaledSizes) {
      element.style.fontSize = `${fontSize}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight}px`;
    }
  });
}
