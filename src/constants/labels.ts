import type { CleanupState } from '../domain/cleanupState';
import type { LinkRelation } from '../domain/dependencyGraph';
import type { AgeBucket, FlagSegment, RolloutBucket } from '../domain/flagSegments';
import type {
  BranchPath,
  BranchTestStatus,
  CurrentValue,
  DeciderRole,
  DecisionType,
  Environment,
  Lifecycle,
  PermanentState,
} from '../domain/records';
import { EXPIRY_WARNING_DAYS } from '../domain/scoredFlag';
import type { StaleBand } from '../domain/staleScore';

export const LIFECYCLE_LABELS: Record<Lifecycle, string> = {
  proposed: 'Proposed',
  rolling_out: 'Rolling out',
  fully_on: 'Fully on',
  fully_off: 'Fully off',
  cleanup_pending: 'Cleanup pending',
  removed: 'Removed',
};

export const ENVIRONMENT_LABELS: Record<Environment, string> = {
  dev: 'Development',
  staging: 'Staging',
  prod: 'Production',
};

export const CURRENT_VALUE_LABELS: Record<CurrentValue, string> = {
  off: 'Off',
  partial: 'Partial',
  on: 'On',
};

export const PERMANENT_STATE_LABELS: Record<PermanentState, string> = {
  undecided: 'Undecided',
  keep_on: 'Keep on',
  keep_off: 'Keep off',
  remove_flag: 'Remove flag',
};

export const BRANCH_PATH_LABELS: Record<BranchPath, string> = { on: 'On path', off: 'Off path' };

export const BRANCH_TEST_STATUS_LABELS: Record<BranchTestStatus, string> = {
  none: 'No test',
  planned: 'Planned',
  passing: 'Passing',
  failing: 'Failing',
};

export const DECISION_TYPE_LABELS: Record<DecisionType, string> = {
  rollout_change: 'Rollout change',
  extend_expiry: 'Extend expiry',
  keep_permanent: 'Keep permanent',
  schedule_cleanup: 'Schedule cleanup',
  cleanup_done: 'Cleanup done',
  other: 'Other',
};

export const DECIDER_ROLE_LABELS: Record<DeciderRole, string> = {
  product: 'Product',
  engineering: 'Engineering',
  qa: 'QA',
  operations: 'Operations',
  other: 'Other role',
};

export const LINK_RELATION_LABELS: Record<LinkRelation, string> = {
  requires: 'Requires',
  requiredBy: 'Required by',
  conflicts: 'Conflicts with',
};

export const STALE_BAND_LABELS: Record<StaleBand, string> = {
  low: 'Low',
  watch: 'Watch',
  stale: 'Stale',
};

export const CLEANUP_STATE_LABELS: Record<CleanupState, string> = {
  undecided: 'Undecided',
  planned: 'Planned',
  pending: 'Pending',
  kept: 'Kept',
  done: 'Done',
};

export const BUCKET_AXIS_LABELS: Record<RolloutBucket | AgeBucket, string> = {
  rollout_0: '0%',
  rollout_1_25: '1–25',
  rollout_26_50: '26–50',
  rollout_51_99: '51–99',
  rollout_100: '100%',
  age_0_29: '<30',
  age_30_89: '30–89',
  age_90_179: '90–179',
  age_180_plus: '≥180',
};

export const SEGMENT_LABELS: Record<FlagSegment, string> = {
  active: 'Not removed',
  stale: 'Stale',
  expired: 'Expired',
  expiring: `Expiring within ${EXPIRY_WARNING_DAYS} days`,
  rollout_0: 'Rollout 0%',
  rollout_1_25: 'Rollout 1–25%',
  rollout_26_50: 'Rollout 26–50%',
  rollout_51_99: 'Rollout 51–99%',
  rollout_100: 'Rollout 100%',
  age_0_29: 'Under 30 days old',
  age_30_89: '30–89 days old',
  age_90_179: '90–179 days old',
  age_180_plus: '180 days or older',
};
