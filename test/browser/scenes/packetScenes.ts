import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { generateRecords } from '../../../dev/sample-data/generateRecords';
import { REFERENCE_DATE } from '../../../dev/sample-data/recordBuilders';
import { enterText, findControl, pickFile, press, pressInOrder } from '../support/pageDriver';
import type { Scene } from './scene';

const PACKET_JSON = readFileSync(path.join(__dirname, '../../fixtures/packet-v1.json'), 'utf8');

async function openScope(page: Page, scopeLabel: string) {
  await press(page, 'Packet');
  await press(page, scopeLabel, 'radio');
}

async function selectFlags(page: Page) {
  await openScope(page, 'Selection');
  await press(page, 'Choose flags');
  await press(page, 'admin.bulk_edit', 'checkbox');
  await enterText(page, 'Search key, name or owner', 'checkout');
  await press(page, 'checkout.v2', 'checkbox');
}

async function exportJson(page: Page) {
  await pressInOrder(page, 'Packet', 'Continue to export');
  await press(page, /^JSON/, 'radio');
  await press(page, 'Export JSON');
}

async function pickPacket(page: Page, content = PACKET_JSON) {
  await pressInOrder(page, 'Import', 'Restore from JSON packet');
  await pickFile(page, 'Choose JSON file', 'FlagDocket-all-flags-2027-01-10.json', content);
  await findControl(page, /^(Change file|Choose another file)$/).waitFor();
}

async function confirmReplacement(page: Page, word: string) {
  await pickPacket(page);
  await press(page, 'Replace with this packet');
  await enterText(page, 'Type RESTORE to confirm', word);
  await press(page, 'Replace');
}

export const PACKET_SCENES: Scene[] = [
  { name: 'packet-empty', dataset: 'empty', navigate: (page) => press(page, 'Packet') },
  { name: 'packet-all', dataset: 'sample', navigate: (page) => press(page, 'Packet') },
  {
    name: 'packet-filter',
    dataset: 'sample',
    navigate: async (page) => {
      await pressInOrder(page, /^Expired, /, 'Make a packet of these flags');
      await findControl(page, 'Include the notice', 'switch').uncheck();
    },
  },
  {
    name: 'packet-longest',
    dataset: 'longest',
    navigate: async (page) => {
      await openScope(page, 'Filter');
      await press(page, 'Edit filter');
      await press(page, 'Owner', 'tab');
      await press(page, /^Rollback notes/, 'checkbox');
      await press(page, /^Show /);
    },
  },
  {
    name: 'packet-no-match',
    dataset: 'sample',
    navigate: async (page) => {
      await openScope(page, 'Filter');
      await enterText(page, 'Search key, name or owner', 'zebra');
    },
  },
  {
    name: 'packet-no-selection',
    dataset: 'sample',
    navigate: (page) => openScope(page, 'Selection'),
  },
  { name: 'packet-picker', dataset: 'sample', navigate: selectFlags },
  {
    name: 'packet-selection',
    dataset: 'sample',
    navigate: async (page) => {
      await selectFlags(page);
      await press(page, 'Done');
    },
  },
  {
    name: 'export-pdf',
    dataset: 'sample',
    navigate: (page) => pressInOrder(page, 'Packet', 'Continue to export'),
  },
  { name: 'export-progress', dataset: 'sample', fault: 'write-hangs', navigate: exportJson },
  {
    name: 'export-failed',
    dataset: 'sample',
    fault: 'write-fails',
    navigate: async (page) => {
      await exportJson(page);
      await findControl(page, 'Retry').waitFor();
    },
  },
  {
    name: 'export-ready',
    dataset: 'sample',
    navigate: async (page) => {
      await exportJson(page);
      await findControl(page, 'Share again').waitFor();
    },
  },
  {
    name: 'export-too-many-flags',
    dataset: 'empty',
    navigate: async (page) => {
      const packet = { ...JSON.parse(PACKET_JSON), ...generateRecords(5001, REFERENCE_DATE) };
      await pickPacket(page, JSON.stringify(packet));
      await pressInOrder(page, 'Restore packet', 'Open the Dashboard');
      await pressInOrder(page, 'Packet', 'Continue to export');
    },
  },
  {
    name: 'restore-start',
    dataset: 'empty',
    navigate: (page) => pressInOrder(page, 'Import', 'Restore from JSON packet'),
  },
  {
    name: 'restore-checking',
    dataset: 'empty',
    navigate: async (page) => {
      // With a listener, the file chooser stays open instead of being cancelled.
      page.on('filechooser', () => undefined);
      await pressInOrder(page, 'Import', 'Restore from JSON packet', 'Choose JSON file');
    },
  },
  {
    name: 'restore-refused',
    dataset: 'sample',
    navigate: (page) => pickPacket(page, PACKET_JSON.slice(0, 900)),
  },
  { name: 'restore-review', dataset: 'empty', navigate: (page) => pickPacket(page) },
  { name: 'restore-replacement', dataset: 'sample', navigate: (page) => pickPacket(page) },
  {
    name: 'restore-confirmation',
    dataset: 'sample',
    navigate: (page) => confirmReplacement(page, 'rest'),
  },
  {
    name: 'restore-failed',
    dataset: 'sample',
    fault: 'write-fails',
    navigate: async (page) => {
      await confirmReplacement(page, 'RESTORE');
      await findControl(page, 'Retry').waitFor();
    },
  },
  {
    name: 'restore-done',
    dataset: 'sample',
    navigate: async (page) => {
      await confirmReplacement(page, 'RESTORE');
      await findControl(page, 'Open the Dashboard').waitFor();
    },
  },
];
