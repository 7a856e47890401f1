import type { CalendarDate } from './calendarDate';
import type { CurrentValue, DependencyKind } from './records';

type RuleViolation =
  | { code: 'too_long'; maxLength: number; length: number }
  | { code: 'key_required' | 'key_has_capitals' | 'key_malformed' }
  | { code: 'key_duplicate'; key: string }
  | { code: 'too_many_tags'; maxCount: number }
  | { code: 'rollout_out_of_range' | 'rollout_not_partial' }
  | { code: 'rollout_mismatch'; currentValue: CurrentValue }
  | { code: 'date_required' | 'date_in_future' | 'date_in_past' }
  | { code: 'date_before_creation'; date: CalendarDate; createdAt: CalendarDate }
  | { code: 'expiry_not_later'; expiresAt: CalendarDate }
  | { code: 'kill_switch_note_too_short'; minLength: number }
  | { code: 'flag_not_found' | 'flag_required' }
  | { code: 'flag_removed'; key: string }
  | { code: 'rationale_required' | 'cleanup_decision_required' | 'cleanup_not_pending' }
  | { code: 'permanent_state_undecided' | 'permanent_state_not_kept' }
  | { code: 'cannot_return_to_proposed' | 'rollout_not_started' | 'rollout_not_finished' }
  | { code: 'state_unchanged' }
  | { code: 'self_dependency' }
  | { code: 'dependency_duplicate' | 'dependency_contradiction'; existingKind: DependencyKind }
  | { code: 'dependency_cycle'; cycleKeys: string[] }
  | { code: 'expiry_period_out_of_range'; minDays: number; maxDays: number };

/** A failed rule. `field` names the input that the user has to change. */
export type ValidationError = RuleViolation & { field: string };
