import { createFlag, createRemovedFlag } from '../../../dev/sample-data/recordBuilders';
import { describeImportRow } from '../../../src/constants/importRowText';
import { countCorrectableRows } from '../../../src/services/csv-import/correctionRules';
import { getPreview, getRowWithCell, getRows, matchError } from './previewDriver';

const STORED_FLAG = createFlag('flag.a', {
  name: 'Stored name',
  ownerName: 'Web',
  tags: ['web'],
  rolloutPercent: 30,
  createdAt: '2026-06-01',
});
const WITH_STORED_FLAG = { flags: [STORED_FLAG] };

describe('new rows', () => {
  test('a key alone takes the defaults', () => {
    expect(getRows('key\nflag.a')).toMatchObject([
      { environment: 'prod', rolloutPercent: 0, createdAt: '2027-01-10', expiresAt: '2027-04-10' },
    ]);
  });

  test('the default expiry follows the creation date', () => {
    expect(getRowWithCell('created', '2026-01-01')).toMatchObject({ expiresAt: '2026-04-01' });
  });

  test.each([
    ['2026-11-30', 'created 30 Nov 2026, its expiry date'],
    ['2027-02-01', 'created today'],
  ])('with only the expiry %s, the row says "%s"', (expiresAt, text) => {
    expect(describeImportRow(getPreview(`key,expires\nflag.a,${expiresAt}`).rows[0]!)).toContain(
      text,
    );
  });

  test.each([
    ['rollout', '100', { currentValue: 'on' }],
    ['rollout', '5', { currentValue: 'partial' }],
    ['current_value', 'on', { rolloutPercent: 100 }],
    ['current_value', 'partial', matchError('needs a rollout')],
  ])('derives the rest from %s %j', (heading, text, expected) => {
    expect(getRowWithCell(heading, text)).toMatchObject(expected);
  });

  test('a rollout that contradicts the current value is an error', () => {
    expect(getRows('key,rollout,value\nflag.a,50,on')).toMatchObject([
      matchError('must be at 100%. This row has 50%.'),
    ]);
  });

  test('a row reports each unreadable cell and its key', () => {
    expect(getRows('key,rollout,env\nNewNav,x,y')[0]!.reason).toMatch(/“x”.*“y”.*“NewNav”/);
  });

  test('a repeated key names its first row', () => {
    expect(getRows('key\nflag.a\nflag.b\nflag.a')[2]).toMatchObject(matchError('already in row 2'));
  });
});

describe('updates', () => {
  test('blank cells keep the stored values', () => {
    expect(
      getRows('key,name,tags,expires,owner\nflag.a,, | ,,Search', WITH_STORED_FLAG),
    ).toMatchObject([
      { name: 'Stored name', tags: ['web'], expiresAt: '2026-08-30', ownerName: 'Search' },
    ]);
  });

  test('shows each change as old → new', () => {
    const { rows } = getPreview(
      'key,name,owner,rollout\nflag.a,Stored name,Search,60',
      WITH_STORED_FLAG,
    );
    expect(describeImportRow(rows[0]!)).toBe('Owner Web → Search\nRollout 30% → 60%');
  });

  test('partial alone keeps a stored partial rollout', () => {
    expect(getRowWithCell('value', 'partial', WITH_STORED_FLAG)).toMatchObject({
      rolloutPercent: 30,
    });
  });

  test('rules are checked on the merged flag', () => {
    expect(getRowWithCell('expires', '2026-05-01', WITH_STORED_FLAG)).toMatchObject(
      matchError('before its creation date, 1 Jun 2026'),
    );
  });

  test('a removed flag must be restored first', () => {
    expect(getRows('key\nflag.a', { flags: [createRemovedFlag('flag.a')] })).toMatchObject([
      matchError('Restore it first'),
    ]);
  });
});

describe('lower-case keys', () => {
  test('the original spelling becomes the name only where there is none', () => {
    const text = 'key,name\nNewNav,\nOldNav,Old\nFlag.A,\nflag.b,';
    const rows = getRows(text, { ...WITH_STORED_FLAG, usesLowerCaseKeys: true });
    expect(rows.map(({ key, name }) => [key, name])).toEqual([
      ['newnav', 'NewNav'],
      ['oldnav', 'Old'],
      ['flag.a', 'Stored name'],
      ['flag.b', ''],
    ]);
  });

  test('keys that differ only in case become repeats', () => {
    expect(getRows('key\nNewNav\nnewNav', { usesLowerCaseKeys: true })[1]).toMatchObject(
      matchError('already in row 2'),
    );
  });
});

describe('shared kill-switch note', () => {
  const text = 'key,kill switch,kill switch note\nflag.a,yes,\nflag.b,yes,Short\nflag.c,no,';

  test('is offered only for kill switches with no note', () => {
    expect(countCorrectableRows(getPreview(text).rows).missingNoteCount).toBe(1);
  });

  test('goes only to kill switches with no note', () => {
    expect(getRows(text, { killSwitchNote: 'Use in an outage.' })).toMatchObject([
      { killSwitchNote: 'Use in an outage.' },
      matchError('“Short”'),
      { killSwitchNote: null },
    ]);
  });
});
