import { describeReadingNotes } from '../../../src/constants/importRowText';
import { getFileMessage, getPreview, getResult, getRows, matchError } from './previewDriver';

function createKeyFile(rowCount: number) {
  return ['key', ...Array.from({ length: rowCount }, (_, index) => `flag.${index}`)].join('\n');
}

describe('dialects', () => {
  test.each([
    ['commas', 'key,owner\nflag.a,Web\nflag.b,Ops\n'],
    ['semicolons', 'key;owner\nflag.a;Web\nflag.b;Ops'],
    ['tabs', 'key\towner\nflag.a\tWeb\nflag.b\tOps'],
    ['CRLF', 'key,owner\r\nflag.a,Web\r\nflag.b,Ops\r\n'],
    ['CR', 'key,owner\rflag.a,Web\rflag.b,Ops'],
    ['mixed line endings', 'key,owner\r\nflag.a,Web\rflag.b,Ops\n'],
    ['a sep= line', 'sep=;\nkey;owner\nflag.a;Web\nflag.b;Ops'],
    ['a quoted sep= line', '"sep=|"\nkey|owner\nflag.a|Web\nflag.b|Ops'],
    ['trailing separators and empty rows', 'key,owner,,\nflag.a,Web,,,\nflag.b,Ops,\n,,,\n \n'],
    ['another column order', 'owner,key\nWeb,flag.a\nOps,flag.b'],
    ['header synonyms', ' Flag Key ,OWNER NAME\nflag.a,Web\nflag.b,Ops'],
    ['spaces around quoted cells', 'key, "owner"\n "flag.a" , "Web" \nflag.b, "Ops" '],
    ['non-breaking spaces', 'Flag\u00a0key,owner\n\u00a0flag.a,Web\u00a0\nflag.b,Ops'],
  ])('reads %s', (_name, text) => {
    expect(getRows(text)).toMatchObject([
      { rowNumber: 2, status: 'new', key: 'flag.a', ownerName: 'Web' },
      { rowNumber: 3, status: 'new', key: 'flag.b', ownerName: 'Ops' },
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
    expect(getRows(`${titleRow}\n\nkey;owner\nflag.a;Web`)).toMatchObject([
      { rowNumber: 4, key: 'flag.a', ownerName: 'Web' },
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
    expect(getFileMessage('flag.a,Web\nflag.b,Ops')).toContain('header: “flag.a” and “Web”');
  });

  test('the chosen key column loses its own meaning', () => {
    expect(getRows('owner,name\nWeb,flag.a', { keyColumnIndex: 1 })).toMatchObject([
      { key: 'flag.a', name: '', ownerName: 'Web' },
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

test('a data row with words that are also headings does not replace a header without a key', () => {
  const text = 'Toggle name,Who,Type\nnew_nav,web,release\nold_nav,web,feature';

  expect(getResult(text)).toMatchObject({ status: 'needs_key_column', header: { rowNumber: 1 } });
});

test('a data row with several such words does not replace a header with a key', () => {
  expect(getRows('key,notes,kind,group\nflag.a,owner,feature,team')).toMatchObject([
    { key: 'flag.a' },
  ]);
});

test('a date that may be year first is explained in the preview', () => {
  expect(describeReadingNotes(getPreview('key,created\nflag.a,26/03/14'))).toBe(
    'The last number of a date is read as its year: 26/03/14 is 26 Mar 2014.',
  );
});
