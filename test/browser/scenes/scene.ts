import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../support/pageDriver';

/** One state of one screen. Every scene is photographed and audited. */
export interface Scene extends PreviewOptions {
  name: string;
  /** Goes from the app's first screen to the state. */
  navigate?: (page: Page) => Promise<unknown>;
}
