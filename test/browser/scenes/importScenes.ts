import type { Page } from '@playwright/test';

import { enterText, findControl, pickFile, press } from '../support/pageDriver';
import type { Scene } from './scene';

const MIXED_CSV = `Flag key,Owner,Rollout %,Created,Expires,Kill switch,Jira ticket
checkout.v2,,60%,,,,PAY-12
auth.device_trust,Identity,10%,2026-12-02,,,ID-7
NewNavBar,Web,0%,,,,WEB-31
feed.video_previews,Mobile,100%,9 Jun 2026,,,MOB-4
cdn.edge_cache,Platform,0%,2026-05-04,2026-03-01,,OPS-2
search.legacy_ranker,Discovery,,,2027-04-01,,SRCH-9
pricing.annual_discount,Growth,0%,,,,GRO-5
reports.old_charts,Data,100%,,2026-11-30,,DAT-1
payments.pause_refunds,Payments,0%,,,yes,PAY-40
email.send_time,Growth,0.3,,,,GRO-8
`;
const NO_KEY_CSV = 'Feature flags, January\n\nToggle,Owner,Created\nnav.tabs,Web,03/04/2026\n';
const LONGEST_CSV = `key,owner,description,created_at
${'checkout.payment_methods.'.repeat(3).slice(0, 64)},${'支払いチーム'.repeat(13)},,
${'Ключ с пробелами '.repeat(9)},,${'A long description. '.repeat(120)},46095
checkout.v2,,,,stray
`;
const LARGEST_CSV = ['key', ...Array.from({ length: 5000 }, (_, index) => `flag.n${index}`)].join(
  '\n',
);

async function openImport(page: Page) {
  await press(page, 'Import');
}

async function chooseFile(page: Page, content: string | Buffer, fileName = 'flags-january.csv') {
  await openImport(page);
  await pickFile(page, 'Choose CSV file', fileName, content);
  await findControl(page, 'Change file').waitFor();
}

async function importFile(page: Page, content: string) {
  await chooseFile(page, content);
  await press(page, 'Import valid rows');
}

async function chooseKeyColumn(page: Page) {
  await chooseFile(page, NO_KEY_CSV);
  await press(page, /^Toggle\./, 'radio');
  await press(page, 'Confirm header and key');
}

const SCENES: Scene[] = [
  { name: 'import-start', navigate: openImport },
  {
    name: 'import-recent',
    navigate: async (page) => {
      await importFile(page, MIXED_CSV);
      await press(page, 'Import more');
    },
  },
  {
    name: 'import-reading',
    navigate: async (page) => {
      await openImport(page);
      const chooser = page.waitForEvent('filechooser');
      await press(page, 'Choose CSV file');
      await chooser;
    },
  },
  { name: 'import-preview', navigate: (page) => chooseFile(page, MIXED_CSV) },
  {
    name: 'import-preview-longest',
    navigate: (page) => chooseFile(page, LONGEST_CSV, `${'feature_flag_inventory_'.repeat(4)}.csv`),
  },
  { name: 'import-preview-largest', navigate: (page) => chooseFile(page, LARGEST_CSV) },
  {
    name: 'import-preview-no-valid-rows',
    navigate: async (page) => {
      await chooseFile(page, 'key\nAPIServerIdentity\nCSIVolumeHealth');
      await press(page, 'New 0', 'tab');
    },
  },
  {
    name: 'import-note-dialog',
    navigate: async (page) => {
      await chooseFile(page, MIXED_CSV);
      await press(page, 'Add note');
      await enterText(page, 'Kill-switch note', 'Ask ops');
      await press(page, 'Use note');
    },
  },
  {
    name: 'import-preview-corrected',
    navigate: async (page) => {
      await chooseFile(page, MIXED_CSV);
      await press(page, 'Use lower case');
      await press(page, 'Add note');
      await enterText(page, 'Kill-switch note', 'On-call may switch this during an incident.');
      await press(page, 'Use note');
    },
  },
  { name: 'import-key-column', navigate: (page) => chooseFile(page, NO_KEY_CSV) },
  { name: 'import-date-order', navigate: chooseKeyColumn },
  {
    name: 'import-preview-answered',
    navigate: async (page) => {
      await chooseKeyColumn(page);
      await press(page, /^Day first/, 'radio');
      await press(page, 'Use this order');
    },
  },
  {
    name: 'import-refused',
    navigate: (page) => chooseFile(page, Buffer.from('\ufeffkey', 'utf16le')),
  },
  {
    name: 'import-refused-json',
    navigate: (page) => chooseFile(page, '{"schemaVersion":1}', 'packet.json'),
  },
  { name: 'import-writing', fault: 'write-hangs', navigate: (page) => importFile(page, MIXED_CSV) },
  {
    name: 'import-write-failed',
    fault: 'write-fails',
    navigate: async (page) => {
      await importFile(page, MIXED_CSV);
      await findControl(page, 'Retry').waitFor();
    },
  },
  {
    name: 'import-summary',
    navigate: async (page) => {
      await importFile(page, MIXED_CSV);
      await findControl(page, 'View flags').waitFor();
    },
  },
  {
    name: 'import-summary-clean',
    navigate: async (page) => {
      await importFile(page, 'key\ncheckout.v2\nnav.tabs');
      await findControl(page, 'View flags').waitFor();
    },
  },
];

export const IMPORT_SCENES: Scene[] = SCENES.map((scene) => ({ ...scene, dataset: 'sample' }));
