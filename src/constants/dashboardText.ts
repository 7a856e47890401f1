import { EXPIRY_WARNING_DAYS } from '../domain/scoredFlag';
import { formatCount } from '../utils/format';

export const DASHBOARD_TEXT = {
  search: 'Search flags',
  settings: 'Settings',
  total: 'Total',
  stale: 'Stale',
  expiring: 'Expiring',
  expired: 'Expired',
  hub: {
    FlagList: 'Flags',
    DecisionLog: 'Decisions',
    Compare: 'Compare',
    Import: 'Import',
    Packet: 'Packet',
    PlateLibrary: 'Plates',
  },
  lifecycleTitle: 'Lifecycle',
  mostStaleTitle: 'Most stale',
  noActiveFlags: 'Every flag has been removed.',
  expiringTitle: `Expiring within ${EXPIRY_WARNING_DAYS} days`,
  noExpiringFlags: `No flag expires in the next ${EXPIRY_WARNING_DAYS} days.`,
  rolloutTitle: 'Rollout',
  ageTitle: 'Age in days',
  seeAll: 'See all',
  formatSeeAll: (title: string): string => `See all: ${title}`,
  formatActiveCount: (flagCount: number): string => formatCount(flagCount, 'active flag'),
  formatTile: (label: string, flagCount: number): string =>
    `${label}, ${formatCount(flagCount, 'flag')}`,
} as const;
