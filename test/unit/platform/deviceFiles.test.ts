import { getDocumentAsync } from 'expo-document-picker';

import { deviceFilePicker } from '../../../src/platform/device/deviceFilePicker';
import { deviceFileStorage } from '../../../src/platform/device/deviceFileStorage';

const mockDisk = { files: new Map<string, string>(), freeLength: Infinity };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    listUris() {
      return [...mockDisk.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return mockDisk.files.get(this.uri)?.length;
    }
    create() {}
    delete() {
      this.listUris().forEach((uri) => mockDisk.files.delete(uri));
    }
    write(text: string) {
      mockDisk.files.set(this.uri, text.slice(0, mockDisk.freeLength));
      if (text.length > mockDisk.freeLength) throw new Error('No space left on device');
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => {
  mockDisk.files.clear();
  mockDisk.freeLength = Infinity;
});

test('an export is written under the cache', async () => {
  const uri = await deviceFileStorage.writeExportFile('packet.json', '{}');

  expect([...mockDisk.files]).toEqual([[uri, '{}']]);
  expect(uri).toBe('cache/exports/packet.json');
});

test('a write that runs out of space leaves no partial file', async () => {
  mockDisk.freeLength = 1;

  await expect(deviceFileStorage.writeExportFile('packet.json', '{}')).rejects.toThrow('No space');

  expect(mockDisk.files.size).toBe(0);
});

test('clearing removes exported, picked and printed files only', () => {
  for (const directory of ['exports', 'DocumentPicker', 'Print', 'fonts']) {
    mockDisk.files.set(`cache/${directory}/file`, '');
  }

  deviceFileStorage.clearCachedFiles();

  expect([...mockDisk.files.keys()]).toEqual(['cache/fonts/file']);
});

test('a cancelled pick gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile()).toBeNull();
});

test('a picked file has its real size when the picker reports none', async () => {
  const asset = { uri: 'cache/DocumentPicker/1.csv', name: 'flags.csv', lastModified: 0 };
  mockDisk.files.set(asset.uri, 'key\nab');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceFilePicker.pickFile()).toMatchObject({ name: 'flags.csv', byteCount: 6 });
});
