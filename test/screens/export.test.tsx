import { screen } from '@testing-library/react-native';

import { createDecision, createFlag } from '../../dev/sample-data/recordBuilders';
import type { RegisterRecords } from '../../src/domain/records';
import { press, renderApp, runAndSettle, toggleSwitch } from '../support/screenDriver';

const RECORDS = {
  flags: [createFlag('flag.a'), createFlag('flag.b'), createFlag('flag.c')],
  decisions: [createDecision('first', 'flag.a'), createDecision('second', 'flag.b')],
};

async function openExport(records: Partial<RegisterRecords> = RECORDS) {
  const app = await renderApp(records);
  await press('Packet');
  await press('Continue to export');
  return app;
}

async function exportJson() {
  await press(/^JSON/, 'radio');
  await press('Export JSON');
}

/** Starts a PDF export, and returns the function that lets the printer finish. */
async function startSlowExport() {
  const { platform, device } = await openExport();
  let finishPrinting = (_uri: string) => {};
  platform.pdfPrinter.printToFile = () => new Promise((resolve) => (finishPrinting = resolve));
  await press('Export PDF');
  return { device, finishPrinting: () => runAndSettle(() => finishPrinting('cache/print/a.pdf')) };
}

test('acceptance 9: the shared JSON file has version 1, 3 flags and 2 decisions', async () => {
  const { device } = await openExport();

  await exportJson();

  const packet = JSON.parse(device.cachedFiles.get(device.sharedFiles[0]!.uri) as string);
  expect(packet.schemaVersion).toBe(1);
  expect(packet.flags).toHaveLength(3);
  expect(packet.decisions).toHaveLength(2);
});

test('the PDF follows the options of the Packet screen', async () => {
  const { device } = await renderApp(RECORDS);
  await press('Packet');
  await toggleSwitch('Include the log', false);
  await press('Continue to export');

  await press('Export PDF');

  const html = device.cachedFiles.get(device.sharedFiles[0]!.uri);
  expect(html).toContain('records intent only');
  expect(html).not.toContain('Decision log');
});

test('JSON without the log is not called a backup', async () => {
  await renderApp(RECORDS);
  await press('Packet');
  await toggleSwitch('Include the log', false);
  await press('Continue to export');

  await press(/^JSON/, 'radio');

  expect(screen.getByText(/^This is not a complete backup/)).toBeOnTheScreen();
});

test('the file can be shared again', async () => {
  const { device } = await openExport();
  await press('Export PDF');

  await press('Share again');

  expect(device.sharedFiles).toEqual([device.sharedFiles[0], device.sharedFiles[0]]);
});

test('an export in progress says so and blocks another', async () => {
  const { finishPrinting } = await startSlowExport();

  expect(screen.getByText('Writing 3 flags. Keep the app open.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  await finishPrinting();
});

test('the share sheet stays closed if the user has left the screen', async () => {
  const { device, finishPrinting } = await startSlowExport();
  await press('Back');

  await finishPrinting();

  expect(device.sharedFiles).toEqual([]);
});

test('a failed write shows a toast whose Retry exports', async () => {
  const { platform, device } = await openExport();
  jest.spyOn(platform.fileStorage, 'writeExportFile').mockRejectedValueOnce(new Error('I/O error'));
  await exportJson();
  expect(screen.getByText('Couldn’t export the packet.')).toBeOnTheScreen();

  await press('Retry');

  expect(device.sharedFiles).toHaveLength(1);
});

test('a share sheet that fails to open can be retried', async () => {
  const { platform, device } = await openExport();
  jest.spyOn(platform.shareSheet, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
  await exportJson();
  expect(screen.getByText('Couldn’t open the share sheet.')).toBeOnTheScreen();

  await press('Retry');

  expect(device.sharedFiles).toHaveLength(1);
});

test('over 5,000 flags, PDF is unavailable and the screen says what to do', async () => {
  await openExport({ flags: Array.from({ length: 5001 }, (_, index) => createFlag(`f${index}`)) });

  expect(screen.getByRole('radio', { name: /^PDF/ })).toBeDisabled();
  expect(
    screen.getByText(/this packet has 5,001\. Use a filter, or export JSON/),
  ).toBeOnTheScreen();
});

test('JSON over 64 MB leads back to the scope', async () => {
  const rationale = '検'.repeat(2000);
  const decisions = Array.from({ length: 11_200 }, (_, index) =>
    createDecision(`d${index}`, 'flag.a', { rationale }),
  );
  await openExport({ ...RECORDS, decisions });
  await exportJson();
  expect(screen.getByText(/Use a filter to export fewer flags/)).toBeOnTheScreen();

  await press('Change the scope');

  expect(screen.getByRole('radio', { name: 'Filter' })).toBeOnTheScreen();
});
