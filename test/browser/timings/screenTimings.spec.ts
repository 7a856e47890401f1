/** Times the screens in the exported preview with 5,000 flags. It reports, and never fails on a time. */
import { chromium, test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { generateCsv } from '../../../dev/benchmarks/generateCsv';
import { getMedian } from '../../../dev/benchmarks/measurement';
import { generateRecords } from '../../../dev/sample-data/generateRecords';
import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import { enterText, findControl, pickFile, press } from '../support/pageDriver';

const ROUND_COUNT = 5;
const IDLE_TIMEOUT_MS = 400;
const SEARCH_LABEL = 'Search key, name or owner';
const FLAG_ROW = /\. Score \d/;

/** Starts a timer at the next input event. It stops at the frame after `selector` is displayed. */
function startTimer(page: Page, selector: string, text?: string) {
  return page.evaluate(
    ([selector, text]) => {
      const isDisplayed = () =>
        Array.from(document.querySelectorAll(selector)).some(
          (element) => (!text || element.textContent.includes(text)) && element.checkVisibility(),
        );
      window['elapsedMs'] = new Promise((resolve) => {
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

function createRecorder(page: Page) {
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

type Recorder = ReturnType<typeof createRecorder>;

async function timeLaunch(page: Page, { addSample }: Recorder) {
  await page.goto('/?dataset=standard', { waitUntil: 'commit' });
  const launchTime = await page.waitForFunction(
    () => document.querySelector('[aria-label^="Total, "]') && performance.now(),
  );
  addSample('Launch to the Dashboard', Number(await launchTime.jsonValue()));
}

async function timeFlagScreens(page: Page, { timeAction, timePress }: Recorder, round: number) {
  await timePress('Open the list', 'Sort by Score', 'Flags');
  await timeAction('Search keystroke', 'text: of 5,000 flags', () =>
    enterText(page, SEARCH_LABEL, 'v'),
  );
  await timePress('Open the filter', 'Proposed, ', 'Filter');
  await timePress('Filter by owner', 'Search owners', 'Owner', 'tab');
  await press(page, 'Cancel');
  await press(page, 'Sort by Score');
  await timePress('Change the sort order', 'Sort by Expiry', /^Expiry/, 'radio');
  await timeAction('Open a flag', 'Change state', () =>
    page.getByRole('button', { name: FLAG_ROW }).nth(round).click(),
  );
  await timePress('Open the editor', 'Save flag', 'Edit flag');
  await timeAction('Editor keystroke', 'Save flag', () =>
    enterText(page, 'Name', `Renamed ${round}`),
  );
  await timePress('Save a flag', 'Change state', 'Save flag');
  await timePress('Open the decision form', 'Save decision', 'Add decision');
  await press(page, 'Other', 'radio');
  await enterText(page, 'Rationale', 'Timed.');
  await timePress('Save a decision', 'Change state', 'Save decision');
  await timePress('Dependencies tab', 'Diagram of links', 'Dependencies', 'tab');
  await press(page, 'Add link');
  await timePress('Open the flag picker', SEARCH_LABEL, 'Other flag, Choose a flag');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^admin\./ })
    .nth(round)
    .click();
  await press(page, 'Conflicts with', 'radio');
  await timePress('Save a link', 'Diagram of links', 'Save link');
  await press(page, 'Back');
}

async function timeOtherScreens(page: Page, { timePress }: Recorder) {
  await timePress('Start selecting', 'Done', 'Select');
  for (const index of [0, 1, 2])
    await page.getByRole('checkbox', { name: FLAG_ROW }).nth(index).click();
  await timePress('Open Compare', 'Make a packet from these', 'Compare');
  for (const label of ['Back', 'Done']) await press(page, label);
  await timePress('Back to the Dashboard', 'Total, ', 'Back');
  for (const [entry, title] of [
    ['Decisions', 'Decision log'],
    ['Packet', 'Include the log'],
    ['Plates', 'Percentage buckets'],
    ['Settings', 'Reset to defaults'],
  ] as const) {
    await timePress(`Open ${entry}`, `text:${title}`, entry);
    await press(page, 'Back');
  }
}

async function timeImport(page: Page, { timeAction, timePress }: Recorder) {
  const csvText = generateCsv(generateRecords(5000, REFERENCE_DATE, 77).flags);
  await page.goto('/?dataset=empty');
  await press(page, 'Import');
  await timeAction('Preview 5,000 rows, with progress', 'Import valid rows', () =>
    pickFile(page, 'Choose CSV file', 'flags.csv', csvText),
  );
  await timePress('Import 5,000 rows, with progress', 'View flags', 'Import valid rows');
}

test('screen timings', async ({ baseURL, viewport, launchOptions }, testInfo) => {
  test.setTimeout(600_000);
  // The default context is incognito, where the database is not a file and no code is cached.
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...launchOptions,
    baseURL,
    viewport,
  });
  const page = await context.newPage();
  const recorder = createRecorder(page);
  await page.goto('/?dataset=standard');
  await findControl(page, 'Settings').waitFor();

  const session = await context.newCDPSession(page);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    await timeLaunch(page, recorder);
    await timeFlagScreens(page, recorder, round);
    await timeOtherScreens(page, recorder);
  }
  await session.send('HeapProfiler.collectGarbage');
  const { usedSize } = await session.send('Runtime.getHeapUsage');
  await timeImport(page, recorder);
  await context.close();

  console.table(
    Array.from(recorder.samples, ([action, samples]) => ({
      action,
      medianMs: Math.round(getMedian(samples)),
      slowestMs: Math.round(Math.max(...samples)),
    })),
  );
  console.log(`JavaScript heap after a round: ${Math.round(usedSize / 1024 / 1024)} MB`);
});
