import type { Page } from '@playwright/test';

import { press } from '../support/pageDriver';

const IDLE_TIMEOUT_MS = 400;

/** Starts a timer at the next input event. It stops at the frame after `selector` is displayed. */
function startTimer(page: Page, selector: string, text?: string) {
  return page.evaluate(
    ([selector, text]) => {
      const isDisplayed = () =>
        Array.from(document.querySelectorAll(selector)).some(
          (element) => (!text || element.textContent.includes(text)) && element.checkVisibility(),
        );
      window['elapsedMs'] = new Promise((resolve, reject) => {
        setTimeout(
          () => reject(new Error(`${selector} ${text ?? ''} was not displayed within 15 s`)),
          15_000,
        );
        const listeners = new AbortController();
        function start(event: Event) {
          listeners.abort();
          const checkFrame = () => {
            if (isDisplayed()) setTimeout(() => resolve(performance.now() - event.timeStamp));
            else requestAnimationFrame(checkFrame);
          };
          requestAnimationFrame(checkFrame);
        }
        for (const type of ['mouseup', 'input'])
          addEventListener(type, start, { capture: true, signal: listeners.signal });
      });
    },
    [selector, text] as const,
  );
}

export function createRecorder(page: Page) {
  const samples = new Map<string, number[]>();
  const addSample = (name: string, milliseconds: number) =>
    samples.set(name, [...(samples.get(name) ?? []), milliseconds]);

  /** `outcome` is the start of a control's label, or `text:` and part of a text. */
  async function timeAction(name: string, outcome: string, act: () => Promise<unknown>) {
    await page.waitForTimeout(IDLE_TIMEOUT_MS);
    if (outcome.startsWith('text:')) await startTimer(page, '[dir]', outcome.slice('text:'.length));
    else await startTimer(page, `[aria-label^="${outcome}"]`);
    await act();
    addSample(name, await page.evaluate(() => window['elapsedMs']));
  }

  return {
    samples,
    addSample,
    timeAction,
    timePress: (
      name: string,
      outcome: string,
      ...control: [string | RegExp, Parameters<typeof press>[2]?]
    ) => timeAction(name, outcome, () => press(page, ...control)),
  };
}

export type Recorder = ReturnType<typeof createRecorder>;

/** Returns the longest time for which `act` kept the main thread from handling input. */
export async function measureLongestTask(page: Page, act: () => Promise<unknown>) {
  await page.evaluate(() => {
    window['taskDurations'] = [0];
    new PerformanceObserver((list) =>
      window['taskDurations'].push(...list.getEntries().map(({ duration }) => duration)),
    ).observe({ type: 'longtask' });
  });
  await act();
  return page.evaluate(() => Math.max(...window['taskDurations']));
}

export async function measureHeapMegabytes(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('HeapProfiler.collectGarbage');
  return Math.round((await session.send('Runtime.getHeapUsage')).usedSize / 1024 / 1024);
}
