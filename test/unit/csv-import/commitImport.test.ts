import { createFlag } from '../../../dev/sample-data/recordBuilders';
import { commitImport } from '../../../src/services/csv-import/commitImport';
import { saveFlag } from '../../../src/services/flagService';
import { createTestContext } from '../../support/createTestContext';
import { getPreview } from './previewDriver';

describe('commitImport', () => {
  test('stores valid rows with their derived state', async () => {
    const { context, repository } = await createTestContext();
    await commitImport(context, 'a.csv', getPreview('key,rollout\nflag.a,30\nflag.b,100\n!,0'));

    expect((await repository.readRegister()).flags).toMatchObject([
      { key: 'flag.a', lifecycle: 'rolling_out' },
      { key: 'flag.b', lifecycle: 'fully_on' },
    ]);
  });

  test('stores an ImportJob with each failed row', async () => {
    const { context, repository } = await createTestContext();
    await commitImport(context, 'a.csv', getPreview('key,owner\nflag.a,\n,Web'));

    expect((await repository.readRegister()).importJobs).toMatchObject([
      {
        fileName: 'a.csv',
        rowsTotal: 2,
        rowsImported: 1,
        rowsFailed: 1,
        errors: [{ row: 3, reason: 'This row has no key.' }],
      },
    ]);
  });

  test('importing the same file again writes no flag', async () => {
    const { context, repository, device } = await createTestContext();
    const preview = getPreview('key,tags,expires\nFlag.A,a|A| b,2026-12-01\nflag.b,,', {
      usesLowerCaseKeys: true,
    });
    await commitImport(context, 'a.csv', preview);
    device.now = new Date('2027-02-01T12:00:00Z');
    const writeChange = jest.spyOn(repository, 'writeChange');

    const summary = await commitImport(context, 'a.csv', preview);

    expect(writeChange.mock.calls).toMatchObject([[{ flags: [] }]]);
    expect(summary).toMatchObject({ newCount: 0, updatedCount: 2, unchangedCount: 2 });
  });

  test('a flag saved after the preview is updated, not duplicated', async () => {
    const { context, repository } = await createTestContext();
    const preview = getPreview('key,owner\nflag.a,Web');
    const id = await saveFlag(context, createFlag('flag.a', { name: 'Saved meanwhile' }));

    await commitImport(context, 'a.csv', preview);

    expect((await repository.readRegister()).flags).toMatchObject([
      { id, name: 'Saved meanwhile', ownerName: 'Web' },
    ]);
  });

  test('a failed write imports nothing', async () => {
    const { context, repository } = await createTestContext();
    repository.failNextWrite();

    await expect(commitImport(context, 'a.csv', getPreview('key\nflag.a'))).rejects.toThrow();

    expect(context.stores.register.getState()).toMatchObject({ flags: [], importJobs: [] });
  });
});
