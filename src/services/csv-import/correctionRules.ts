import type { CalendarDate } from '../../domain/calendarDate';
import { createDefaultFlagInput, validateFlagFields } from '../../domain/flagRules';
import type { ValidationError } from '../../domain/validationError';
import type { ImportRow } from './importTypes';

export interface CorrectableRowCounts {
  capitalKeyCount: number;
  missingNoteCount: number;
}

/** Counts the errors that "Use lower case" and a shared kill-switch note would remove. */
export function countCorrectableRows(rows: ImportRow[]): CorrectableRowCounts {
  const violations = rows
    .flatMap((row) => (row.status === 'error' ? row.problems : []))
    .filter((problem) => problem.code === 'rule_violation');
  return {
    capitalKeyCount: violations.filter(({ violation }) => violation.code === 'key_has_capitals')
      .length,
    missingNoteCount: violations.filter(
      ({ violation, input }) =>
        violation.field === 'killSwitchNote' && input.killSwitchNote === null,
    ).length,
  };
}

/** Checks `note` as the editor would on a kill switch. `note` must be trimmed. */
export function validateSharedNote(note: string, today: CalendarDate): ValidationError[] {
  const input = { ...createDefaultFlagInput(today, 0), isKillSwitch: true, killSwitchNote: note };
  return validateFlagFields(input).filter(({ field }) => field === 'killSwitchNote');
}
