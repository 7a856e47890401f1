import { addOneYear } from '../../domain/calendarDate';
import type { CalendarDate } from '../../domain/calendarDate';
import type { DecisionInput } from '../../domain/decisionRules';
import type { RecommendedAction } from '../../domain/recommendedAction';
import type { DecisionType, Flag } from '../../domain/records';
import {
  selectLastDeciderRole,
  selectRecommendedAction,
  selectScoredFlag,
} from '../../store/registerSelectors';
import type { RegisterState } from '../../store/registerStore';
import { parseWholeNumber } from '../../utils/wholeNumber';

export interface DecisionFormValues extends Omit<DecisionInput, 'rolloutPercent'> {
  rolloutPercent: string;
}

/** The form opens on the decision that the flag's next step calls for. */
const DECISION_TYPE_BY_ACTION: Partial<Record<RecommendedAction, DecisionType>> = {
  review_permanent_flag: 'keep_permanent',
  finish_cleanup: 'cleanup_done',
  decide_permanent_state: 'schedule_cleanup',
  resolve_expiry: 'extend_expiry',
};

export function getProposedExpiry(
  flag: Flag,
  type: DecisionType,
  today: CalendarDate,
): CalendarDate | null {
  return type === 'keep_permanent' ? addOneYear(today) : flag.expiresAt;
}

export function createDecisionFormValues(state: RegisterState, flag: Flag): DecisionFormValues {
  const scoredFlag = selectScoredFlag(state, flag.id);
  const action = scoredFlag ? selectRecommendedAction(state, scoredFlag) : 'none';
  const type = DECISION_TYPE_BY_ACTION[action] ?? 'rollout_change';
  return {
    type,
    rationale: '',
    deciderRole: selectLastDeciderRole(state),
    decidedAt: state.today,
    rolloutPercent: String(flag.rolloutPercent),
    permanentState: flag.permanentState,
    expiresAt: getProposedExpiry(flag, type, state.today),
  };
}

export function toDecisionInput(values: DecisionFormValues): DecisionInput {
  return { ...values, rolloutPercent: parseWholeNumber(values.rolloutPercent) };
}
