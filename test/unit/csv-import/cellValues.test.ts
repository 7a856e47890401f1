import { getFileMessage, getRowWithCell, getRows, matchError } from './previewDriver';

describe('rollout', () => {
  test.each(['30', '30%', '30 %', '30\u00a0%', '30.0', '30,0', '30.00%', '３０％'])(
    'reads %j as 30',
    (text) => {
      expect(getRowWithCell('Rollout %', text)).toMatchObject({ rolloutPercent: 30 });
    },
  );

  test.each(['0.3', '30.5', '30,5', '101', '-5', '\u22125', '1,000', '3e1', 'half'])(
    'refuses %j',
    (text) => {
      expect(getRowWithCell('rollout', text)).toMatchObject(
        matchError(`“${text}” isn’t a whole number`),
      );
    },
  );

  test('1 among fractions is ambiguous', () => {
    expect(getRows('key,rollout\nflag.a,0.3\nflag.b,1')[1]).toMatchObject(matchError('1% or 100%'));
  });

  test('1 among percentages is 1%', () => {
    expect(getRows('key,rollout\nflag.a,0.3\nflag.b,1\nflag.c,50')[1]).toMatchObject({
      rolloutPercent: 1,
    });
  });
});

describe('choices', () => {
  test.each([
    ...['yes', 'YES', 'True', '1', '1.0'].map((text) => [text, true] as const),
    ...['no', 'No', 'FALSE', '0'].map((text) => [text, false] as const),
  ])('reads kill switch %j as %j', (text, isKillSwitch) => {
    const row = getRowWithCell('Kill switch?', text, { killSwitchNote: 'Use in an outage.' });
    expect(row).toMatchObject({ isKillSwitch });
  });

  test.each([
    ['current_value', 'ON', { currentValue: 'on' }],
    ['current_value', 'false', { currentValue: 'off' }],
    ['environment', 'Production', { environment: 'prod' }],
    ['env', 'DEV', { environment: 'dev' }],
    ['Permanent state', 'Keep off', { permanentState: 'keep_off' }],
    ['tags', 'web | Web|ios|', { tags: ['web', 'ios'] }],
    ['description', ' Text ', { description: 'Text' }],
    ['kill_switch_note', 'Text', { killSwitchNote: 'Text' }],
  ])('reads %s %j', (heading, text, fields) => {
    expect(getRowWithCell(heading, text)).toMatchObject(fields);
  });

  test.each([
    ['is_kill_switch', 'maybe'],
    ['is_kill_switch', '-1'],
    ['is_kill_switch', 'yes?'],
    ['current_value', '1%'],
    ['environment', 'qa'],
    ['permanent_state', 'keep'],
  ])('refuses %s %j', (heading, text) => {
    expect(getRowWithCell(heading, text)).toMatchObject(matchError(`“${text}” isn’t`));
  });
});

describe('dates', () => {
  test.each([
    '2026-03-14',
    '2026-3-14',
    '2026-03-14T23:30:00-08:00',
    '2026-03-14T00:10:00.000Z',
    '2026-03-14 09:00:00 UTC',
    '2026\u201303\u201314',
    '2026/03/14',
    '20260314',
    '14.03.2026',
    '14/3/2026',
    '14-03-2026',
    '3/14/26',
    '3/14/2026 9:05\u202fPM',
    '14 Mar 2026',
    '14-Mar-26',
    '14th March 2026',
    'Saturday, March 14, 2026',
  ])('reads %j as 14 March 2026', (text) => {
    expect(getRowWithCell('Created', text)).toMatchObject({ createdAt: '2026-03-14' });
  });

  test.each([
    ['2026-02-31', 'doesn’t exist'],
    ['31/02/2026', 'doesn’t exist'],
    ['31 Feb 2026', 'doesn’t exist'],
    ['2026-13-01', 'doesn’t exist'],
    ['46095', 'spreadsheet’s date number'],
    ['26-03-14', 'can’t be read as a date'],
    ['Mar-26', 'can’t be read as a date'],
    ['March 2026', 'can’t be read as a date'],
    ['14 Foo 2026', 'can’t be read as a date'],
    ['3/14/99', '14 Mar 2099 is in the future'],
  ])('refuses %j', (text, reason) => {
    expect(getRowWithCell('Created', text)).toMatchObject(matchError(reason));
  });

  test.each([
    ['25/12/2026', '2026-04-03'],
    ['12/25/2026', '2026-03-04'],
  ])('takes the order from %s in another row and column', (laterDate, createdAt) => {
    const [row] = getRows(`key,created,expires\nflag.a,3/4/2026,\nflag.b,,${laterDate}`);
    expect(row).toMatchObject({ createdAt });
  });

  test('asks when no date shows the order', () => {
    expect(getFileMessage('key,created\nflag.a,3/4/26')).toContain(
      '“3/4/26” in row 2 could be 3 Apr 2026 or 4 Mar 2026',
    );
  });

  test('asks when dates show both orders', () => {
    const text = 'key,created\nflag.a,14/3/26\nflag.b,3/14/26\nflag.c,3/4/26';
    expect(getFileMessage(text)).toContain('“3/4/26” in row 4');
  });

  test('does not ask when day and month are equal', () => {
    expect(getRowWithCell('created', '3/3/26')).toMatchObject({ createdAt: '2026-03-03' });
  });

  test('applies the chosen order', () => {
    expect(getRowWithCell('created', '3/4/26', { dateOrder: 'month-first' })).toMatchObject({
      createdAt: '2026-03-04',
    });
  });

  test('a date that contradicts the chosen order is an error', () => {
    expect(getRowWithCell('created', '3/14/26', { dateOrder: 'day-first' })).toMatchObject(
      matchError('order you chose'),
    );
  });
});

describe('keys', () => {
  test.each(['1.2E+06', '1.2E-05', '14-Mar', 'Mar-14', 'TRUE', '#NAME?'])(
    '%j stays an error in lower case, because a spreadsheet wrote it',
    (key) => {
      expect(getRows(`key\n${key}`, { usesLowerCaseKeys: true })).toMatchObject([
        matchError('a spreadsheet converted it'),
      ]);
    },
  );

  test.each([
    ['new nav', '“new nav” isn’t valid'],
    ['new\u2013nav', 'typographic dash'],
    ['new.nav\u200b', 'invisible character'],
    ['NewNav', '“NewNav” has capital letters'],
    ['', 'no key'],
  ])('refuses %j', (key, reason) => {
    expect(getRows(`key,owner\n${key},Web`)).toMatchObject([matchError(reason)]);
  });
});
