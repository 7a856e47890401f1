import type { Page } from '@playwright/test';

import { enterText, press } from '../support/pageDriver';
import type { Scene } from './scene';

function createLibraryScene(name: string, searchText: string, navigate?: Scene['navigate']): Scene {
  return {
    name,
    dataset: 'empty',
    navigate: async (page) => {
      await press(page, 'Plates');
      await enterText(page, 'Search title, topic or text', searchText);
      await navigate?.(page);
    },
  };
}

function openPlate(plateId: number) {
  return (page: Page) => press(page, new RegExp(`^Plate ${plateId}\\. `));
}

export const PLATE_SCENES: Scene[] = [
  createLibraryScene('plate-library', ''),
  createLibraryScene('plate-library-topic', '', (page) => press(page, /^Propagation/, 'radio')),
  createLibraryScene('plate-library-search', 'cache'),
  createLibraryScene('plate-library-no-match', 'zebra'),
  createLibraryScene('plate-library-other-topics', '', async (page) => {
    await press(page, /^Rollout/, 'radio');
    await enterText(page, 'Search title, topic or text', 'kill switch');
  }),
  createLibraryScene('plate-first', '', openPlate(1)),
  createLibraryScene('plate-middle', 'kill', openPlate(23)),
  createLibraryScene('plate-last', 'packet', openPlate(110)),
];
