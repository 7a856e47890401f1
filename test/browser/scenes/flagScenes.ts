import type { Page } from '@playwright/test';

import { enterText, findControl, openFlag, press, pressInOrder } from '../support/pageDriver';
import type { Scene } from './scene';

/** A scene on the detail of the sample flag with `key`, after `navigate`. */
function createFlagScene(name: string, key: string, navigate?: Scene['navigate']): Scene {
  return {
    name,
    dataset: 'sample',
    navigate: async (page) => {
      await openFlag(page, key);
      await navigate?.(page);
    },
  };
}

function createLongestScene(tab: string): Scene {
  return {
    name: `detail-${tab.toLowerCase()}-longest`,
    dataset: 'longest',
    navigate: async (page) => {
      await press(page, /_00\. /);
      await press(page, tab, 'tab');
    },
  };
}

function chooseAfter(buttonName: string, optionName: string | RegExp) {
  return async (page: Page) => {
    await press(page, buttonName);
    await press(page, optionName, 'radio');
  };
}

function pressOnTab(tab: string, ...names: string[]) {
  return async (page: Page) => {
    await press(page, tab, 'tab');
    await pressInOrder(page, ...names);
  };
}

async function typeNewFlag(page: Page, key: string) {
  await press(page, 'Add flag');
  await enterText(page, 'Key', key);
}

export const FLAG_SCENES: Scene[] = [
  { name: 'editor-new', dataset: 'sample', navigate: (page) => press(page, 'Add flag') },
  {
    name: 'editor-errors',
    dataset: 'sample',
    navigate: async (page) => {
      await typeNewFlag(page, 'NewCheckout');
      await press(page, 'On', 'radio');
      await enterText(page, 'Rollout %', '50');
      await press(page, 'Kill switch', 'switch');
      await press(page, 'Save flag');
    },
  },
  {
    name: 'editor-save-failed',
    dataset: 'sample',
    fault: 'write-fails',
    navigate: async (page) => {
      await typeNewFlag(page, 'checkout.v3');
      await press(page, 'Save flag');
      await findControl(page, 'Retry').waitFor();
    },
  },
  {
    name: 'editor-discard',
    dataset: 'sample',
    navigate: async (page) => {
      await typeNewFlag(page, 'checkout.v3');
      await press(page, 'Back');
    },
  },
  {
    name: 'editor-longest',
    dataset: 'longest',
    navigate: (page) => pressInOrder(page, /_00\. /, 'Edit flag'),
  },
  createFlagScene('editor-kill-switch', 'cdn.failover', (page) => press(page, 'Edit flag')),
  createFlagScene('detail-overview', 'search.legacy_ranker'),
  createFlagScene('detail-kill-switch', 'cdn.failover'),
  createFlagScene('detail-removed', 'nav.compact_header'),
  createFlagScene('detail-dependencies', 'checkout.v2', pressOnTab('Dependencies')),
  createFlagScene('detail-dependencies-empty', 'images.avif', pressOnTab('Dependencies')),
  createFlagScene(
    'detail-remove-link',
    'checkout.v2',
    pressOnTab('Dependencies', 'Remove link to cart.api_v3'),
  ),
  createFlagScene('detail-tests', 'checkout.v2', pressOnTab('Tests')),
  createFlagScene('detail-tests-empty', 'images.avif', pressOnTab('Tests')),
  createFlagScene('detail-log', 'checkout.v2', pressOnTab('Log')),
  createFlagScene('detail-log-empty', 'images.avif', pressOnTab('Log')),
  createFlagScene('detail-delete', 'auth.session_rotation', (page) =>
    press(page, 'Delete this flag'),
  ),
  ...['Overview', 'Dependencies', 'Tests', 'Log'].map(createLongestScene),
  createFlagScene(
    'link-picker',
    'cart.api_v3',
    pressOnTab('Dependencies', 'Add link', 'Other flag, Choose a flag'),
  ),
  createFlagScene('link-cycle', 'cart.api_v3', async (page) => {
    await pressOnTab('Dependencies', 'Add link', 'Other flag, Choose a flag')(page);
    await enterText(page, 'Search key, name or owner', 'wallets');
    await press(page, 'checkout.wallets');
  }),
  createFlagScene('test-form', 'checkout.v2', pressOnTab('Tests', 'Update off path')),
  createFlagScene('state-list', 'checkout.v2', (page) => press(page, 'Change state')),
  createFlagScene(
    'state-rolling-out',
    'checkout.wallets',
    chooseAfter('Change state', /^Rolling out/),
  ),
  createFlagScene(
    'state-removal',
    'reports.csv_streaming',
    chooseAfter('Change state', /^Removed/),
  ),
  createFlagScene('state-restore', 'nav.compact_header', (page) => press(page, 'Restore flag')),
  createFlagScene('decision-rollout', 'checkout.v2', (page) => press(page, 'Add decision')),
  createFlagScene('decision-expiry', 'admin.bulk_edit', (page) =>
    pressInOrder(page, 'Add decision', '+30 days'),
  ),
  createFlagScene('decision-errors', 'search.legacy_ranker', (page) =>
    pressInOrder(page, 'Add decision', 'Save decision'),
  ),
  createFlagScene('decision-keep', 'cdn.failover', (page) => press(page, 'Add decision')),
  createFlagScene('decision-cleanup', 'cdn.failover', chooseAfter('Add decision', 'Cleanup done')),
];
