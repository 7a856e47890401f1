import type { Page } from '@playwright/test';

import { enterText, findControl, press, pressInOrder } from '../support/pageDriver';
import type { Scene } from './scene';

const COMPARED_KEYS = [
  'billing.invoice_v1',
  'reports.csv_streaming',
  'payments.disable_3ds',
  'checkout.v2',
  'auth.passkeys',
];

async function pickFlags(page: Page, keys: string[]) {
  await pressInOrder(page, 'Compare', 'Choose flags');
  for (const key of keys) {
    await enterText(page, 'Search key, name or owner', key);
    await press(page, key, 'checkbox');
  }
  await enterText(page, 'Search key, name or owner', '');
}

async function compareFlags(page: Page, keys: string[]) {
  await pickFlags(page, keys);
  await press(page, 'Compare');
}

export const COMPARE_SCENES: Scene[] = [
  { name: 'compare-no-flags', dataset: 'empty', navigate: (page) => press(page, 'Compare') },
  {
    name: 'compare-only-flag',
    dataset: 'empty',
    navigate: async (page) => {
      await pressInOrder(page, 'Compare', 'Add flag');
      await enterText(page, 'Key', 'checkout.v2');
      await press(page, 'Save flag');
      await findControl(page, 'Edit flag').waitFor();
      await press(page, 'Back');
    },
  },
  { name: 'compare-no-selection', dataset: 'sample', navigate: (page) => press(page, 'Compare') },
  {
    name: 'compare-one-selected',
    dataset: 'sample',
    navigate: async (page) => {
      await compareFlags(page, ['checkout.v2', 'auth.passkeys']);
      await press(page, 'Drop auth.passkeys from the comparison');
    },
  },
  {
    name: 'compare-too-many',
    dataset: 'sample',
    navigate: async (page) => {
      await pressInOrder(page, 'Compare', 'Compare the most stale', 'Make a packet from these');
      await press(page, 'Choose flags');
      await enterText(page, 'Search key, name or owner', 'auth.passkeys');
      await press(page, 'auth.passkeys', 'checkbox');
      await pressInOrder(page, 'Done', 'Back');
    },
  },
  { name: 'compare-picker', dataset: 'sample', navigate: (page) => pickFlags(page, COMPARED_KEYS) },
  {
    name: 'compare-picker-too-many',
    dataset: 'sample',
    navigate: async (page) => {
      await pressInOrder(page, 'Compare', 'Compare the most stale', 'Add or drop flags');
      await enterText(page, 'Search key, name or owner', 'checkout');
      await press(page, 'checkout.v2', 'checkbox');
    },
  },
  {
    name: 'compare-table',
    dataset: 'sample',
    navigate: (page) => compareFlags(page, COMPARED_KEYS),
  },
  {
    name: 'compare-scrolled',
    dataset: 'sample',
    navigate: async (page) => {
      await compareFlags(page, COMPARED_KEYS);
      await press(page, 'Sort by Cleanup');
    },
  },
  {
    name: 'compare-longest',
    dataset: 'longest',
    navigate: (page) => pressInOrder(page, 'Compare', 'Compare the most stale', 'Sort by Rollout'),
  },
];
