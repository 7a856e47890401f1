import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { createLongestRecords } from '../../../dev/sample-data/createLongestRecords';
import { generateRecords } from '../../../dev/sample-data/generateRecords';
import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import type { RegisterRecords } from '../../../src/domain/records';
import { renderPacketHtml } from '../../../src/services/packet/pdf/renderPacketHtml';
import { ALL_FLAGS, ALL_OPTIONS, createState } from '../../unit/packet/packetBuilders';
import { test } from '../support/fixtures';
import {
  enterText,
  findControl,
  openPreview,
  pickFile,
  press,
  pressInOrder,
} from '../support/pageDriver';

/** The printable area on iOS, in CSS pixels. Android's is larger. */
const PRINTABLE_AREA = { width: 644, height: 952 };

/** From the Dashboard, exports the packet of all flags and returns to the Dashboard. */
async function downloadPacket(page: Page) {
  await pressInOrder(page, 'Packet', 'Continue to export');
  await press(page, /^JSON/, 'radio');
  const download = page.waitForEvent('download');
  await press(page, 'Export JSON');
  const text = await readFile(await (await download).path(), 'utf8');
  await press(page, 'Done');
  return text;
}

async function openPrintLayout(page: Page, records: RegisterRecords) {
  await page.setViewportSize(PRINTABLE_AREA);
  await page.emulateMedia({ media: 'print' });
  await page.setContent(renderPacketHtml(createState(records), ALL_FLAGS, ALL_OPTIONS));
}

test('a packet restores over another register and survives a restart', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  const text = await downloadPacket(page);
  await openPreview(page, { dataset: 'longest' });

  await pressInOrder(page, 'Import', 'Restore from JSON packet');
  await pickFile(page, 'Choose JSON file', 'packet.json', text);
  await press(page, 'Replace with this packet');
  await enterText(page, 'Type RESTORE to confirm', 'RESTORE');
  await press(page, 'Replace');
  await findControl(page, 'Open the Dashboard').waitFor();
  await page.reload();

  const expectedPacket = { ...JSON.parse(text), exportedAt: expect.any(String) };
  expect(JSON.parse(await downloadPacket(page))).toEqual(expectedPacket);
});

for (const [name, records] of [
  ['the longest text', createLongestRecords(REFERENCE_DATE)],
  ['416 flags', generateRecords(416, REFERENCE_DATE)],
] as const) {
  test(`with ${name}, the PDF's cover and summary each fit one page`, async ({ page }) => {
    await openPrintLayout(page, records);

    for (const selector of ['.cover', '.summary']) {
      const box = await page.locator(selector).boundingBox();
      expect(box?.height).toBeLessThanOrEqual(PRINTABLE_AREA.height);
    }
  });

  test(`with ${name}, nothing in the PDF overflows sideways`, async ({ page }) => {
    await openPrintLayout(page, records);

    const overflowCount = await page
      .locator('section, article, dd, td, .card')
      .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);

    expect(overflowCount).toBe(0);
  });
}
