import type { ScoredFlag } from '../domain/scoredFlag';
import { formatCalendarDate, formatTimestampDate } from '../utils/format';
import { describeOwner } from './flagDescriptions';
import { FLAG_FIELD_LABELS } from './flagEditorText';
import { CURRENT_VALUE_LABELS, ENVIRONMENT_LABELS, PERMANENT_STATE_LABELS } from './labels';

const NOT_SET = 'Not set';

interface FlagFieldText {
  label: string;
  value: string;
  isOverdue?: boolean;
}

/** A flag's short fields, as Flag detail and the PDF show them. */
export function listFlagFields({ flag, isExpired }: ScoredFlag): FlagFieldText[] {
  return [
    {
      label: FLAG_FIELD_LABELS.currentValue,
      value: `${CURRENT_VALUE_LABELS[flag.currentValue]} · ${flag.rolloutPercent}%`,
    },
    { label: FLAG_FIELD_LABELS.permanentState, value: PERMANENT_STATE_LABELS[flag.permanentState] },
    { label: FLAG_FIELD_LABELS.ownerName, value: describeOwner(flag) },
    { label: FLAG_FIELD_LABELS.team, value: flag.team ?? NOT_SET },
    { label: FLAG_FIELD_LABELS.createdAt, value: formatCalendarDate(flag.createdAt) },
    {
      label: isExpired ? 'Expired' : FLAG_FIELD_LABELS.expiresAt,
      value: flag.expiresAt ? formatCalendarDate(flag.expiresAt) : NOT_SET,
      isOverdue: isExpired,
    },
    { label: FLAG_FIELD_LABELS.environment, value: ENVIRONMENT_LABELS[flag.environment] },
    { label: 'Last changed', value: formatTimestampDate(flag.updatedAt) },
  ];
}
