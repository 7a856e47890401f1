import { describeReadingNotes } from '../../../src/constants/importRowText';
import { getFileMessage, getPreview, getRows, matchError } from './previewDriver';

function createKeyFile(rowCount: number) {
  return ['key', ...Array.from({ length: rowCount }, (_, index) => `flag.${index}`)].join('\n');
}

describe('dialects', () => {
  test.each([
    ['commas', 'key,owner\nflag.a,Ana\nflag.b,Bo\n'],
    ['semicolons', 'key;owner\nflag.a;Ana\nflag.b;Bo'],
    ['tabs', 'key\towner\nflag.a\tAna\nflag.b\tBo'],
    ['CRLF', 'key,owner\r\nflag.a,Ana\r\nflag.b,Bo\r\n'],
    ['CR', 'key,owner\rflag.a,Ana\rflag.b,Bo'],
    ['mixed line endings', 'key,owner\r\nflag.a,Ana\rflag.b,Bo\n'],
    ['a sep= line', 'sep=;\nkey;owner\nflag.a;Ana\nflag.b;Bo'],
    ['a quoted sep= line', '"sep=|"\nkey|owner\nflag.a|Ana\nflag.b|Bo'],
    ['trailing separators and empty rows', 'key,owner,,\nflag.a,Ana,,,\nflag.b,Bo,\n,,,\n \n'],
    ['another column order', 'owner,key\nAna,flag.a\nBo,flag.b'],
    ['header synonyms', ' Flag Key ,OWNER NAME\nflag.a,Ana\nflag.b,Bo'],
    ['spaces around quoted cells', 'key, "owner"\n "flag.a" , "Ana" \nflag.b, "Bo" '],
    ['non-breaking spaces', 'Flag\u00a0key,owner\n\u00a0flag.a,Ana\u00a0\nflag.b,Bo'],
  ])('reads %s', (_name, text) => {
    expect(getRows(text)).toMatchObject([
      { rowNumber: 2, status: 'new', key: 'flag.a', ownerName: 'Ana' },
      { rowNumber: 3, status: 'new', key: 'flag.b', ownerName: 'Bo' },
    ]);
  });

  test('reads a one-column file', () => {
    expect(getRows('key\nflag.a')).toMatchObject([{ status: 'new', key: 'flag.a' }]);
  });

  test('does not take the tag separator for the delimiter', () => {
    expect(getRows('key,tags\nflag.a,a|b|c|d')).toMatchObject([{ tags: ['a', 'b', 'c', 'd'] }]);
  });

  test.each([
    ['"a, b; c"', 'a, b; c'],
    [' "a, b"', 'a, b'],
    ['"one\r\ntwo"', 'one\ntwo'],
    ['"say, ""hi"""', 'say, "hi"'],
    ['a 5" screen', 'a 5" screen'],
    ['the "new" one', 'the "new" one'],
  ])('reads the cell %j as %j', (cell, name) => {
    expect(getRows(`key,name,team\nflag.a,${cell},Web`)).toMatchObject([{ name, team: 'Web' }]);
  });
});

describe('header', () => {
  test.each([
    ['a title', 'Flags, January, all teams'],
    ['a title that is a valid key', 'inventory'],
    ['a label that is a heading', 'Owner:;Dana'],
    ['a legend', 'Key:;red means stale'],
  ])('skips %s above the header', (_name, titleRow) => {
    expect(getRows(`${titleRow}\n\nkey;owner\nflag.a;Ana`)).toMatchObject([
      { rowNumber: 4, key: 'flag.a', ownerName: 'Ana' },
    ]);
  });

  test('says that title rows were skipped', () => {
    expect(describeReadingNotes(getPreview('Flags\n\nkey\nflag.a'))).toBe(
      'The header is row 3. 1 row above it is skipped.',
    );
  });

  test('lists unknown columns and filled columns without a heading', () => {
    expect(describeReadingNotes(getPreview(',key,,Jira\n7,flag.a,,AB-1'))).toBe(
      'Ignored columns: column A and “Jira”.',
    );
  });

  test('a repeated header is an error, not a flag called key', () => {
    expect(getRows('key,name\nflag.a,A\nkey,name')[1]).toMatchObject(
      matchError('repeats the header'),
    );
  });

  test('without a key column, shows the row taken as the header', () => {
    expect(getFileMessage('Our flags\nToggle\nflag.a')).toContain(
      'no key column. Row 2 was taken as the header: “Toggle”',
    );
  });

  test('a file without a header is not imported', () => {
    expect(getFileMessage('flag.a,Ana\nflag.b,Bo')).toContain('header: “flag.a” and “Ana”');
  });

  test('the chosen key column loses its own meaning', () => {
    expect(getRows('owner,name\nAna,flag.a', { keyColumnIndex: 1 })).toMatchObject([
      { key: 'flag.a', name: '', ownerName: 'Ana' },
    ]);
  });
});

describe('rows', () => {
  test('row numbers count empty rows but not line breaks inside a cell', () => {
    expect(getRows('key,name\nflag.a,"one\ntwo"\n\nflag.b,B')).toMatchObject([
      { rowNumber: 2 },
      { rowNumber: 4 },
    ]);
  });

  test('a filled cell beyond the header is an error', () => {
    expect(getRows('key,name,,\nflag.a,Fast,cheap')).toMatchObject([
      matchError('“cheap” is in column C'),
    ]);
  });

  test('exactly 5,000 rows are accepted', () => {
    expect(getPreview(`${createKeyFile(5000)}\n\n\n`).rowCounts.new).toBe(5000);
  });
});

describe('refusals', () => {
  test.each([
    ['5,001 rows', createKeyFile(5001), 'has 5,001 rows and the limit is 5,000'],
    ['a duplicated column', 'key,Rollout %,owner,rollout\nflag.a', 'Columns B and D in row 1'],
    ['an unclosed quote', 'key,name\nflag.a,A\nflag.b,"B\nflag.c,C', 'row 3 starts with a quote'],
    [
      'a quote closed by a later cell',
      'key,name\nflag.a,"A\nflag.b,"B"',
      'row 2 starts with a quote',
    ],
    [
      'text after a closing quote',
      'key,name\nflag.a,"New" nav\nflag.b,B',
      'row 2 starts with a quote',
    ],
    ['UTF-16 without a byte-order mark', 'k\0e\0y\0', 'CSV UTF-8'],
    ['JSON', '{ "schemaVersion": 1 }', 'Restore from JSON packet'],
    ['an empty file', ',,\n \n', 'no header row'],
    ['a header alone', 'key,name\n', 'no rows below it'],
  ])('refuses %s', (_name, text, message) => {
    expect(getFileMessage(text)).toContain(message);
  });
});
