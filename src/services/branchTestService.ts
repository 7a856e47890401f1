import { validateFlagIsActive } from '../domain/lifecycle';
import type { BranchTest } from '../domain/records';
import { trimToNull, validateNote } from '../domain/text';
import { selectBranchTest } from '../store/registerSelectors';
import { assertValid, commitChange, getStoredFlag } from './commitChange';
import type { ServiceContext } from './serviceContext';

export type BranchTestInput = Omit<BranchTest, 'id' | 'updatedAt'>;

/** Creates or replaces the one test record that a flag has for `input.path`. */
export function saveBranchTest(context: ServiceContext, input: BranchTestInput): Promise<void> {
  return commitChange(context, (state, now) => {
    const { flagId, path, status } = input;
    const note = trimToNull(input.note);
    assertValid([
      ...validateFlagIsActive(getStoredFlag(state, flagId), 'flagId'),
      ...validateNote(note),
    ]);
    const storedTest = selectBranchTest(state, flagId, path);
    if (storedTest?.status === status && storedTest.note === note) return {};
    const id = storedTest?.id ?? context.platform.createId();
    return { branchTests: [{ id, flagId, path, status, note, updatedAt: now }] };
  });
}
