import type { LinkRelation } from '../domain/dependencyGraph';
import type { BranchTestStatus } from '../domain/records';

export const DEPENDENCY_FORM_TEXT = {
  title: 'Add link',
  save: 'Save link',
  relation: 'Kind of link',
  relationHints: {
    requires: 'This flag only works when the other is on.',
    requiredBy: 'The other flag only works when this one is on.',
    conflicts: 'The two must never be on together.',
  } satisfies Record<LinkRelation, string>,
  otherFlag: 'Other flag',
  chooseFlag: 'Choose a flag',
  note: 'Note (optional)',
} as const;

export const BRANCH_TEST_FORM_TEXT = {
  save: 'Save test',
  status: 'Status',
  statusHints: {
    none: 'Nothing covers this path.',
    planned: 'A test is agreed but not written.',
    passing: 'A test covers this path and passes.',
    failing: 'A test covers this path and fails.',
  } satisfies Record<BranchTestStatus, string>,
  note: 'Note (optional)',
  noteHint: 'Which test it is and what it covers.',
} as const;
