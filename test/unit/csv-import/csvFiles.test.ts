import { describeRefusal } from '../../../src/constants/importMessages';
import { pickCsvFile, shareCsvTemplate } from '../../../src/services/csv-import/csvFiles';
import { MAX_IMPORT_BYTE_COUNT } from '../../../src/services/csv-import/importTypes';
import { createTestContext } from '../../support/createTestContext';
import { getPreview } from './previewDriver';

async function pickContent(content: string | Uint8Array) {
  const { context, device } = await createTestContext();
  device.nextPickedFile = { name: 'flags.csv', content };
  return (await pickCsvFile(context.platform.filePicker))!.content;
}

async function pickRefusalMessage(bytes: Uint8Array) {
  const content = await pickContent(bytes);
  return content.status === 'refused' ? describeRefusal(content) : null;
}

describe('pickCsvFile', () => {
  test('drops a byte-order mark', async () => {
    expect(await pickContent('\ufeffsep=;\nkey\nflag.a')).toMatchObject({
      header: { rowNumber: 1, cells: ['key'] },
    });
  });

  test.each([
    ['UTF-16', Buffer.from('\ufeffkey\nflag.a', 'utf16le')],
    ['Windows-1252', Buffer.from('key,owner\nflag.a,Équipe', 'latin1')],
    ['a workbook', Buffer.from('504b030414000600080000002100c8a3', 'hex')],
  ])('refuses %s', async (_name, bytes) => {
    expect(await pickRefusalMessage(bytes)).toMatch(/workbook.*CSV UTF-8/);
  });

  test('reads a file of exactly 5 MB', async () => {
    const content = await pickContent('key,notes\nflag.a,'.padEnd(MAX_IMPORT_BYTE_COUNT, 'x'));
    expect(content.status).toBe('parsed');
  });

  test('refuses a larger file with its size and the limit', async () => {
    expect(await pickRefusalMessage(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1))).toContain(
      'is 5.1 MB and the limit is 5 MB',
    );
  });
});

test('the shared template imports with no error and no ignored column', async () => {
  const { context, device } = await createTestContext();
  await shareCsvTemplate(context.platform);

  const template = device.cachedFiles.get(device.sharedFiles[0]!.uri) as string;

  expect(getPreview(template)).toMatchObject({
    rowCounts: { new: 1, error: 0 },
    ignoredColumnIndexes: [],
  });
});
