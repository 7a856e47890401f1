/** Times the screens in the exported preview with 5,000 flags. It reports, and never fails on a time. */
import { chromium, test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { generateCsv } from '../../../dev/benchmarks/generateCsv';
import { getMedian } from '../../../dev/benchmarks/measurement';
import { generateRecords } from '../../../dev/sample-data/generateRecords';
import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import { createPacketJson } from '../../unit/packet/packetBuilders';
import { enterText, findControl, pickFile, press } from '../support/pageDriver';
import { createRecorder, measureHeapMegabytes, measureLongestTask } from './recorder';
import type { Recorder } from './recorder';

const ROUND_COUNT = 5;
const SEARCH_LABEL = 'Search key, name or owner';
const FLAG_ROW = /\. Score \d/;

async function timeLaunch(page: Page, { addSample }: Recorder) {
  await page.goto('/?dataset=standard', { waitUntil: 'commit' });
  const launchTime = await page.waitForFunction(
    () => document.querySelector('[aria-label^="Total, "]') && performance.now(),
  );
  addSample('Launch to the Dashboard', Number(await launchTime.jsonValue()));
}

async function timeFlagScreens(page: Page, { timeAction, timePress }: Recorder, round: number) {
  await timePress('Open the list', 'Sort by Score', 'Flags');
  await timeAction('Search keystroke', 'text: of ', () => enterText(page, SEARCH_LABEL, 'v'));
  await timePress('Open the filter', 'Proposed, ', 'Filter');
  await timePress('Filter by owner', 'Search owners', 'Owner', 'tab');
  await press(page, 'Cancel');
  await press(page, 'Sort by Score');
  await timePress('Change the sort order', 'Sort by Expiry', /^Expiry/, 'radio');
  await timeAction('Open a flag', 'Change state', () =>
    page.getByRole('button', { name: FLAG_ROW }).first().click(),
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
  await timePress('Open Change state', 'Save state', 'Change state');
  await press(page, /^Fully (on|off)\. Sets/, 'radio');
  await timePress('Save a state', 'Change state', 'Save state');
  await timePress('Tests tab', 'Update on path', 'Tests', 'tab');
  await press(page, 'Update on path');
  await enterText(page, 'Note (optional)', `Timed ${round}`);
  await timePress('Save a test', 'Change state', 'Save test');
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
  await press(page, 'Delete this flag');
  await timePress('Delete a flag', 'Sort by Expiry', 'Delete flag');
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
  await press(page, 'Packet');
  await timePress('Open Export', 'Export PDF', 'Continue to export');
  await press(page, /^JSON/, 'radio');
  await timePress('Export JSON, with progress', 'Share again', 'Export JSON');
}

async function timeImport(page: Page, { addSample, timeAction, timePress }: Recorder) {
  const { flags } = generateRecords(5000, REFERENCE_DATE, 77);
  const csvText = generateCsv(
    flags.map((flag) => ({ ...flag, killSwitchNote: 'A long note. '.repeat(67) })),
  );
  await press(page, 'Import');
  const longestTaskMs = await measureLongestTask(page, () =>
    timeAction('Preview a 5 MB CSV, with progress', 'Import valid rows', () =>
      pickFile(page, 'Choose CSV file', 'flags.csv', csvText),
    ),
  );
  addSample('Longest task of that preview', longestTaskMs);
  await timePress('Import it, with progress', 'View flags', 'Import valid rows');
}

async function timeRestore(page: Page, { timeAction, timePress }: Recorder) {
  const packetText = createPacketJson(generateRecords(5000, REFERENCE_DATE));
  await press(page, 'Import more');
  await press(page, 'Restore from JSON packet');
  await timeAction('Check a packet, with progress', 'Replace with this packet', () =>
    pickFile(page, 'Choose JSON file', 'packet.json', packetText),
  );
  await press(page, 'Replace with this packet');
  await enterText(page, 'Type RESTORE to confirm', 'RESTORE');
  await timePress('Restore it, with progress', 'Open the Dashboard', 'Replace');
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

  for (let round = 0; round < ROUND_COUNT; round += 1) {
    await timeLaunch(page, recorder);
    await timeFlagScreens(page, recorder, round);
    await timeOtherScreens(page, recorder);
  }
  const fullHeapMegabytes = await measureHeapMegabytes(page);
  await page.goto('/?dataset=empty');
  await findControl(page, 'Settings').waitFor();
  const emptyHeapMegabytes = await measureHeapMegabytes(page);
  await timeImport(page, recorder);
  await timeRestore(page, recorder);
  await context.close();

  console.table(
    Array.from(recorder.samples, ([action, samples]) => ({
      action,
      medianMs: Math.round(getMedian(samples)),
      slowestMs: Math.round(Math.max(...samples)),
    })),
  );
  console.log(
    `JavaScript heap: ${fullHeapMegabytes} MB after a round, ${emptyHeapMegabytes} MB with no flags`,
  );
});
