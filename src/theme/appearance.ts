/** The icon and colour of each domain value. The icon carries the meaning without the colour. */
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { BranchTestStatus, DecisionType, Lifecycle } from '../domain/records';
import type { StaleBand } from '../domain/staleScore';
import type { PaletteColor, Tone } from './tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const LIFECYCLE_APPEARANCE: Record<Lifecycle, { icon: IconName; color: PaletteColor }> = {
  proposed: { icon: 'lightbulb-outline', color: 'textSecondary' },
  rolling_out: { icon: 'trending-up', color: 'primary' },
  fully_on: { icon: 'toggle-switch', color: 'fullyOn' },
  fully_off: { icon: 'toggle-switch-off-outline', color: 'fullyOff' },
  cleanup_pending: { icon: 'broom', color: 'cleanupPending' },
  removed: { icon: 'archive-check-outline', color: 'textSecondary' },
};

export const STALE_BAND_TONES: Record<StaleBand, Tone> = {
  low: 'success',
  watch: 'warning',
  stale: 'error',
};

export const DECISION_TYPE_ICONS: Record<DecisionType, IconName> = {
  rollout_change: 'trending-up',
  extend_expiry: 'calendar-arrow-right',
  keep_permanent: 'pin-outline',
  schedule_cleanup: 'broom',
  cleanup_done: 'check-decagram-outline',
  other: 'note-text-outline',
};

export const BRANCH_TEST_APPEARANCE: Record<BranchTestStatus, { icon: IconName; tone: Tone }> = {
  none: { icon: 'minus-circle-outline', tone: 'neutral' },
  planned: { icon: 'clock-outline', tone: 'warning' },
  passing: { icon: 'check-circle-outline', tone: 'success' },
  failing: { icon: 'close-circle-outline', tone: 'error' },
};
