import { REFERENCE_DATE } from '../../dev/sample-data/recordBuilders';
import { addDays } from '../../src/domain/calendarDate';
import type { BranchTest, Flag } from '../../src/domain/records';
import { scoreFlags } from '../../src/domain/scoredFlag';

/** The date `dayOffset` days from the tests' today, 10 January 2027. */
export function getRelativeDate(dayOffset: number) {
  return addDays(REFERENCE_DATE, dayOffset);
}

export function scoreFlag(flag: Flag, branchTests: BranchTest[] = []) {
  return scoreFlags([flag], branchTests, REFERENCE_DATE)[0]!;
}
