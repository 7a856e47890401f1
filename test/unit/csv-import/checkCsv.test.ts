import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'check-csv-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInputFile(fileName: string, text: string) {
  const filePath = path.join(inputDirectory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

function runCheckCsv(...args: string[]) {
  const nodeArgs = ['--import', 'tsx', 'dev/scripts/checkCsv.ts', ...args];
  return spawnSync(process.execPath, nodeArgs, { encoding: 'utf8' });
}

describe('check:csv', () => {
  test('applies every option', () => {
    const { stdout } = runCheckCsv(
      writeInputFile('new.csv', 'Toggle,Created,Kill switch\nFlag.A,1/10/26,yes\n!,,'),
      ...['--today', '2027-01-10', '--lowercase-keys', '--key-column', 'toggle'],
      ...['--existing-csv', writeInputFile('stored.csv', 'key,owner\nflag.a,Web')],
      ...['--date-order', 'month-first', '--kill-switch-note', 'Use in an outage.'],
    );

    expect(JSON.parse(stdout).rows).toMatchObject([
      {
        rowNumber: 2,
        status: 'update',
        flag: { ownerName: 'Web', createdAt: '2026-01-10', killSwitchNote: 'Use in an outage.' },
        staleScore: 75,
      },
      { rowNumber: 3, status: 'error', reason: expect.stringContaining('“!”') },
    ]);
  });

  test('prints a question on standard error and exits 1', () => {
    expect(runCheckCsv(writeInputFile('no-key.csv', 'Toggle\nflag.a'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('no key column'),
    });
  });
});
