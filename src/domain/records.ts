import type { CalendarDate } from './calendarDate';

export const ENVIRONMENTS = ['dev', 'staging', 'prod'] as const;
export const CURRENT_VALUES = ['off', 'partial', 'on'] as const;
export const DECIDED_PERMANENT_STATES = ['keep_on', 'keep_off', 'remove_flag'] as const;
export const PERMANENT_STATES = ['undecided', ...DECIDED_PERMANENT_STATES] as const;
export const LIFECYCLE_STATES = [
  'proposed',
  'rolling_out',
  'fully_on',
  'fully_off',
  'cleanup_pending',
  'removed',
] as const;
export const DEPENDENCY_KINDS = ['requires', 'conflicts'] as const;
export const BRANCH_PATHS = ['on', 'off'] as const;
export const BRANCH_TEST_STATUSES = ['none', 'planned', 'passing', 'failing'] as const;
export const DECISION_TYPES = [
  'rollout_change',
  'extend_expiry',
  'keep_permanent',
  'schedule_cleanup',
  'cleanup_done',
  'other',
] as const;
export const DECIDER_ROLES = ['product', 'engineering', 'qa', 'operations', 'other'] as const;

export type Environment = (typeof ENVIRONMENTS)[number];
export type CurrentValue = (typeof CURRENT_VALUES)[number];
export type PermanentState = (typeof PERMANENT_STATES)[number];
export type Lifecycle = (typeof LIFECYCLE_STATES)[number];
export type DependencyKind = (typeof DEPENDENCY_KINDS)[number];
export type BranchPath = (typeof BRANCH_PATHS)[number];
export type BranchTestStatus = (typeof BRANCH_TEST_STATUSES)[number];
export type DecisionType = (typeof DECISION_TYPES)[number];
export type DeciderRole = (typeof DECIDER_ROLES)[number];

/** An instant in ISO 8601 form, as `Date.prototype.toISOString` returns it. */
export type Timestamp = string;

/** The fields of a flag that the user supplies. */
export interface FlagInput {
  key: string;
  name: string;
  description: string;
  ownerName: string;
  team: string | null;
  tags: string[];
  environment: Environment;
  rolloutPercent: number;
  currentValue: CurrentValue;
  permanentState: PermanentState;
  createdAt: CalendarDate;
  expiresAt: CalendarDate | null;
  isKillSwitch: boolean;
  killSwitchNote: string | null;
}

export interface Flag extends FlagInput {
  id: string;
  lifecycle: Lifecycle;
  cleanedUpAt: CalendarDate | null;
  updatedAt: Timestamp;
}

export interface Dependency {
  id: string;
  fromFlagId: string;
  toFlagId: string;
  kind: DependencyKind;
  note: string | null;
}

export interface BranchTest {
  id: string;
  flagId: string;
  path: BranchPath;
  status: BranchTestStatus;
  note: string | null;
  updatedAt: Timestamp;
}

export interface Decision {
  id: string;
  /** `null` once the flag has been deleted. */
  flagId: string | null;
  type: DecisionType;
  rationale: string;
  deciderRole: DeciderRole;
  decidedAt: CalendarDate;
}

export interface ImportJob {
  id: string;
  fileName: string;
  rowsTotal: number;
  rowsImported: number;
  rowsFailed: number;
  errors: { row: number; reason: string }[];
  createdAt: Timestamp;
}

export interface RegisterSettings {
  defaultExpiryDays: number;
  noticeAcknowledged: boolean;
}

/** The records that a JSON packet carries. Stored flags are in key order, the rest in entry order. */
export interface RegisterRecords {
  flags: Flag[];
  dependencies: Dependency[];
  branchTests: BranchTest[];
  decisions: Decision[];
}

/** Everything that the app stores. */
export interface Register extends RegisterRecords {
  importJobs: ImportJob[];
  settings: RegisterSettings;
}
