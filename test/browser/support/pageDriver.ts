/** Drives the exported preview as a user does: by role and accessible name. */
import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../../support/matchFlagRow';

/** The first launch generates and stores the dataset, which has up to 40,000 rows. */
const DATASET_TIMEOUT_MS = 60_000;

type Role = Parameters<Page['getByRole']>[0];

export interface PreviewOptions {
  /** A name from `withDataset`. Without one, the app opens as a fresh install. */
  dataset?: string;
  /** A name from `withFault`. */
  fault?: string;
}

/** Opens the app with the clock at noon on 10 January 2027. */
export async function openPreview(page: Page, { dataset, fault }: PreviewOptions = {}) {
  await page.clock.setSystemTime(`${REFERENCE_DATE}T12:00:00Z`);
  const parameters = new URLSearchParams(dataset ? { dataset } : {});
  if (dataset) {
    await page.goto(`/?${parameters}`);
    await findControl(page, 'Settings').waitFor({ timeout: DATASET_TIMEOUT_MS });
  }
  if (fault) parameters.set('fault', fault);
  if (fault || !dataset) await page.goto(`/?${parameters}`);
}

/** Finds a control in the open dialog, or else on the visible screen. */
export function findControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function press(page: Page, name: string | RegExp, role: Role = 'button') {
  await findControl(page, name, role).click();
}

export async function enterText(page: Page, label: string, text: string) {
  await findControl(page, label, 'textbox').fill(text);
}

/** Presses the button called `name` and answers the file chooser that it opens. */
export async function pickFile(
  page: Page,
  name: string,
  fileName: string,
  content: string | Buffer,
) {
  // A real file, because the page itself would have to decode a buffer.
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, content);
  const chooser = page.waitForEvent('filechooser');
  await press(page, name);
  await (await chooser).setFiles(filePath);
}

/** From the Dashboard, opens the detail of the flag with `key`. */
export async function openFlag(page: Page, key: string) {
  await press(page, 'Flags');
  await enterText(page, 'Search key, name or owner', key);
  await press(page, matchFlagRow(key));
}

export async function pressInOrder(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await press(page, name);
}

export async function swipeRowLeft(page: Page, key: string) {
  const box = (await findControl(page, matchFlagRow(key)).boundingBox())!;
  await page.mouse.move(box.x + box.width - 20, box.y + 40);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 160, box.y + 40, { steps: 8 });
  await page.mouse.up();
}
