import {
  createDecision,
  createDependency,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { saveBranchTest } from '../../../src/services/branchTestService';
import { recordDecision } from '../../../src/services/decisionService';
import { addDependency, removeDependency } from '../../../src/services/dependencyService';
import { deleteFlag, saveFlag } from '../../../src/services/flagService';
import { createTestContext } from '../../support/createTestContext';

const REMOVED_FLAG = createRemovedFlag('flag.removed');
const RECORDS = {
  flags: [REMOVED_FLAG, createFlag('flag.a'), createFlag('flag.b')],
  dependencies: [createDependency('flag.a', 'flag.removed')],
};

test.each([
  ['edit', (context) => saveFlag(context, { ...REMOVED_FLAG, name: 'Renamed' }, 'flag.removed')],
  [
    'test note',
    (context) =>
      saveBranchTest(context, {
        flagId: 'flag.removed',
        path: 'on',
        status: 'passing',
        note: null,
      }),
  ],
  ['link', (context) => addDependency(context, createDependency('flag.removed', 'flag.b'))],
  ['link removal', (context) => removeDependency(context, 'flag.removed', 'flag.a>flag.removed')],
  [
    'decision',
    (context) =>
      recordDecision(context, 'flag.removed', { ...REMOVED_FLAG, ...createDecision('1', null) }),
  ],
  ['delete', (context) => deleteFlag(context, 'flag.removed')],
])('a removed flag takes no %s', async (_name, write) => {
  const { context } = await createTestContext(RECORDS);

  await expect(write(context)).rejects.toMatchObject({ violation: { code: 'flag_removed' } });
});

test('an active flag can drop its link to a removed one', async () => {
  const { context, repository } = await createTestContext(RECORDS);

  await removeDependency(context, 'flag.a', 'flag.a>flag.removed');

  expect((await repository.readRegister()).dependencies).toEqual([]);
});
