import { matchFlagRow } from '../../support/matchFlagRow';
import { enterText, findControl, press, pressInOrder, swipeRowLeft } from '../support/pageDriver';
import type { Scene } from './scene';

export const REGISTER_SCENES: Scene[] = [
  { name: 'notice', navigate: (page) => findControl(page, 'I understand').waitFor() },
  {
    name: 'startup-opening',
    fault: 'open-hangs',
    navigate: (page) => page.getByText('Opening your register').waitFor(),
  },
  {
    name: 'startup-failed',
    fault: 'open-fails',
    navigate: (page) => findControl(page, 'Try again').waitFor(),
  },
  {
    name: 'startup-newer',
    fault: 'newer-database',
    navigate: (page) => page.getByText('Update FlagDocket').waitFor(),
  },
  { name: 'dashboard-empty', dataset: 'empty' },
  { name: 'dashboard', dataset: 'sample' },
  { name: 'dashboard-longest', dataset: 'longest' },
  { name: 'list-empty', dataset: 'empty', navigate: (page) => press(page, 'Flags') },
  { name: 'list', dataset: 'sample', navigate: (page) => press(page, 'Flags') },
  { name: 'list-longest', dataset: 'longest', navigate: (page) => press(page, 'Flags') },
  { name: 'list-expired', dataset: 'sample', navigate: (page) => press(page, /^Expired, /) },
  {
    name: 'list-no-match',
    dataset: 'sample',
    navigate: async (page) => {
      await press(page, 'Search flags');
      await enterText(page, 'Search key, name or owner', 'zebra');
    },
  },
  {
    name: 'list-swiped',
    dataset: 'sample',
    navigate: async (page) => {
      await press(page, 'Flags');
      await swipeRowLeft(page, 'search.legacy_ranker');
    },
  },
  {
    name: 'list-selection',
    dataset: 'sample',
    navigate: async (page) => {
      await pressInOrder(page, 'Flags', 'Select');
      await press(page, matchFlagRow('search.legacy_ranker'), 'checkbox');
    },
  },
  {
    name: 'list-sort',
    dataset: 'sample',
    navigate: (page) => pressInOrder(page, 'Flags', 'Sort by Score'),
  },
  {
    name: 'list-filter-state',
    dataset: 'sample',
    navigate: (page) => pressInOrder(page, 'Flags', 'Filter'),
  },
  {
    name: 'list-filter-owner',
    dataset: 'sample',
    navigate: async (page) => {
      await pressInOrder(page, 'Flags', 'Filter');
      await press(page, 'Owner', 'tab');
      await press(page, /^No owner/, 'checkbox');
    },
  },
  { name: 'log-empty', dataset: 'empty', navigate: (page) => press(page, 'Decisions') },
  { name: 'log', dataset: 'sample', navigate: (page) => press(page, 'Decisions') },
  { name: 'log-longest', dataset: 'longest', navigate: (page) => press(page, 'Decisions') },
  {
    name: 'log-filter',
    dataset: 'sample',
    navigate: (page) => pressInOrder(page, 'Decisions', 'Filter by flag'),
  },
];
