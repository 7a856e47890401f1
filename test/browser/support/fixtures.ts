import { test as baseTest, expect } from '@playwright/test';

/** react-native-web logs this once for Paper's label animation, which is native on a phone. */
const PREVIEW_ONLY_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Playwright's `test`, which also fails on a console error or warning or a request to another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest, testInfo) => {
    const problems: string[] = [];
    const expectsLoggedErrors = testInfo.tags.includes('@fault');
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      const isProblem =
        message.type() === 'warning' || (message.type() === 'error' && !expectsLoggedErrors);
      if (isProblem && !message.text().startsWith(PREVIEW_ONLY_WARNING)) {
        problems.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
