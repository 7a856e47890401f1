import type { Page } from '@playwright/test';

import { enterText, findControl, press, pressInOrder } from '../support/pageDriver';
import type { Scene } from './scene';

function createSettingsScene(name: string, navigate?: Scene['navigate']): Scene {
  return {
    name,
    dataset: 'sample',
    navigate: async (page) => {
      await press(page, 'Settings');
      await navigate?.(page);
    },
  };
}

function typePeriod(text: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await press(page, 'Change the default expiry period');
    await enterText(page, 'Days', text);
    await pressInOrder(page, ...buttonNames);
  };
}

function confirmDeletion(typedWord: string, expectedButtonName = 'Delete all') {
  return async (page: Page) => {
    await press(page, 'Delete all data');
    await enterText(page, 'Type DELETE to confirm', typedWord);
    await press(page, 'Delete all');
    await findControl(page, expectedButtonName).waitFor();
  };
}

function scrollToButton(name: string) {
  return (page: Page) => findControl(page, name).scrollIntoViewIfNeeded();
}

export const SETTINGS_SCENES: Scene[] = [
  createSettingsScene('settings-top'),
  createSettingsScene('settings-bottom', scrollToButton('Delete all data')),
  {
    ...createSettingsScene('settings-empty', scrollToButton('Export everything')),
    dataset: 'empty',
  },
  createSettingsScene('settings-expiry', typePeriod('30')),
  createSettingsScene('settings-expiry-invalid', typePeriod('4000', 'Save')),
  createSettingsScene('settings-expiry-discard', typePeriod('45', 'Cancel')),
  {
    ...createSettingsScene('settings-expiry-failed', typePeriod('45', 'Save')),
    fault: 'write-fails',
  },
  createSettingsScene('settings-reset', (page) => press(page, 'Reset to defaults')),
  createSettingsScene('settings-delete', (page) => press(page, 'Delete all data')),
  createSettingsScene('settings-delete-mismatch', confirmDeletion('yes')),
  { ...createSettingsScene('settings-deleting', confirmDeletion('DELETE')), fault: 'write-hangs' },
  {
    ...createSettingsScene('settings-delete-failed', confirmDeletion('DELETE', 'Retry')),
    fault: 'write-fails',
  },
  createSettingsScene('settings-deleted', confirmDeletion('DELETE', 'I understand')),
];
