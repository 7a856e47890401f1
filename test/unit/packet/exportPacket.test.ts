import { createDecision, createFlag } from '../../../dev/sample-data/recordBuilders';
import { exportPacket } from '../../../src/services/packet/exportPacket';
import { deleteAllData } from '../../../src/services/settingsService';
import { createTestContext } from '../../support/createTestContext';
import { JSON_REQUEST, PDF_REQUEST } from './packetBuilders';

const RECORDS = { flags: [createFlag('flag.a')] };

function createFlags(flagCount: number) {
  return Array.from({ length: flagCount }, (_, index) => createFlag(`f${index}`));
}

afterEach(() => jest.useRealTimers());

test.each([
  ['FlagDocket-all-flags-2027-01-10.json', JSON_REQUEST, 'application/json', 'public.json'],
  ['FlagDocket-all-flags-2027-01-10.pdf', PDF_REQUEST, 'application/pdf', 'com.adobe.pdf'],
])('%s is exported with its MIME type and UTI', async (title, request, mimeType, uti) => {
  const { context } = await createTestContext(RECORDS);

  expect(await exportPacket(context, request)).toEqual({
    status: 'written',
    file: { uri: `cache/exports/${title}`, title, mimeType, uti },
  });
});

test('an export clears older ones', async () => {
  const { context, device } = await createTestContext(RECORDS);
  await exportPacket(context, JSON_REQUEST);

  await exportPacket(context, PDF_REQUEST);

  expect([...device.cachedFiles.keys()]).toEqual([expect.stringMatching(/\.pdf$/)]);
});

test('a failure after printing leaves no file', async () => {
  const { context, device } = await createTestContext(RECORDS);
  context.platform.fileStorage.moveToExportFile = () => Promise.reject(new Error('disk is full'));

  await expect(exportPacket(context, PDF_REQUEST)).rejects.toThrow('disk is full');

  expect(device.cachedFiles.size).toBe(0);
});

describe('a printer that hangs', () => {
  async function createHangingContext() {
    const { context } = await createTestContext(RECORDS);
    const printToFile = jest.fn(() => new Promise<string>(() => undefined));
    context.platform.pdfPrinter = { printToFile };
    jest.useFakeTimers();
    return { context, printToFile };
  }

  test('times out', async () => {
    const { context } = await createHangingContext();
    const outcome = exportPacket(context, PDF_REQUEST).catch(String);

    await jest.advanceTimersByTimeAsync(31_000);

    expect(await outcome).toMatch('Printing exceeded');
  });

  test('is not given a second job meanwhile', async () => {
    const { context, printToFile } = await createHangingContext();
    void exportPacket(context, PDF_REQUEST);
    void exportPacket(context, PDF_REQUEST);

    await jest.advanceTimersByTimeAsync(1000);

    expect(printToFile).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [5000, 'written'],
  [5001, 'refused'],
])('a PDF of %d flags is %s', async (flagCount, status) => {
  const { context } = await createTestContext({ flags: createFlags(flagCount) });

  expect((await exportPacket(context, PDF_REQUEST)).status).toBe(status);
});

test('JSON over 64 MB in UTF-8 is refused, though it has fewer characters', async () => {
  const rationale = '検'.repeat(2000);
  const decisions = Array.from({ length: 11_200 }, (_, index) =>
    createDecision(`d${index}`, null, { rationale }),
  );
  const { context } = await createTestContext({ decisions });

  expect(await exportPacket(context, JSON_REQUEST)).toEqual({
    status: 'refused',
    message: expect.stringMatching(/only 64 MB can be restored\. Use a filter/),
  });
});

test('deleting all data during an export leaves no file', async () => {
  const { context, device } = await createTestContext(RECORDS);
  const { printToFile } = context.platform.pdfPrinter;
  let deletion;
  context.platform.pdfPrinter.printToFile = async (html) => {
    deletion = deleteAllData(context);
    await new Promise((resolve) => setTimeout(resolve, 10));
    return printToFile(html);
  };

  await exportPacket(context, PDF_REQUEST);
  await deletion;

  expect(device.cachedFiles.size).toBe(0);
});
