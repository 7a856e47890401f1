import { fireEvent, screen } from '@testing-library/react-native';

import { createDecision, createFlag } from '../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../support/matchFlagRow';
import { getRelativeDate } from '../support/scoreFlag';
import { enterText, openFlag, press, renderApp, runAndSettle } from '../support/screenDriver';

const EXPIRED_FLAG = createFlag('flag.a', {
  ownerName: 'Search',
  rolloutPercent: 50,
  createdAt: getRelativeDate(-365),
});

async function openDecisionForm(flag = EXPIRED_FLAG) {
  const app = await renderApp({ flags: [flag] });
  await openFlag('flag.a');
  await press('Add decision');
  await enterText('Rationale', 'Agreed today.');
  return app;
}

describe('decision form', () => {
  test('extending an expired flag drops its score by 20 on every screen', async () => {
    await openDecisionForm();
    expect(screen.getByLabelText('Score 80, Stale', { includeHiddenElements: true })).toBeTruthy();
    await press('+30 days');

    await press('Save decision');

    expect(screen.getByRole('img', { name: 'Score 60, Watch' })).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByRole('button', { name: matchFlagRow('flag.a') })).toHaveAccessibleName(
      /Score 60/,
    );
    await press('Back');
    expect(screen.getByRole('button', { name: matchFlagRow('flag.a') })).toHaveAccessibleName(
      /Score 60/,
    );
  });

  test('an extension that is not later is refused', async () => {
    await openDecisionForm();

    await press('Save decision');

    expect(
      screen.getByText('Pick a date after the current expiry, 10 Apr 2026.'),
    ).toBeOnTheScreen();
  });

  test('choosing the same type again keeps the picked date', async () => {
    await openDecisionForm();
    await press('+30 days');

    await press('Extend expiry', 'radio');

    expect(screen.getByRole('button', { name: 'New expiry, 9 Feb 2027' })).toBeOnTheScreen();
  });

  test('it says which state will result', async () => {
    await openDecisionForm();
    await press('Rollout change', 'radio');

    await enterText('Rollout %', '100');

    expect(screen.getByText('The flag moves to Fully on.')).toBeOnTheScreen();
  });

  test('keeping a flag proposes a review a year ahead', async () => {
    const { repository } = await openDecisionForm();
    await press('Keep permanent', 'radio');
    await press('Keep on', 'radio');

    await press('Save decision');

    expect((await repository.readRegister()).flags).toMatchObject([
      { permanentState: 'keep_on', expiresAt: '2028-01-10' },
    ]);
  });

  test('"Cleanup done" is not offered before Cleanup pending', async () => {
    await openDecisionForm();

    expect(screen.queryByRole('radio', { name: 'Cleanup done' })).toBeNull();
  });

  test('a second tap while the screen leaves saves nothing more', async () => {
    const { repository } = await openDecisionForm();
    await press('Other', 'radio');
    const saveButton = screen.getByRole('button', { name: 'Save decision' });

    await runAndSettle(() => fireEvent.press(saveButton));
    await runAndSettle(() => fireEvent.press(saveButton));

    expect((await repository.readRegister()).decisions).toHaveLength(1);
  });

  test('saving is confirmed', async () => {
    await openDecisionForm();
    await press('Other', 'radio');

    await press('Save decision');

    expect(screen.getByText('Decision saved')).toBeOnTheScreen();
  });

  test('the saved decision shows in the flag’s Log tab', async () => {
    await openDecisionForm();
    await press('Other', 'radio');
    await press('Save decision');

    await press('Log', 'tab');

    expect(screen.getByText('Agreed today.')).toBeOnTheScreen();
  });
});

describe('Decision log', () => {
  const records = {
    flags: [createFlag('flag.a'), createFlag('flag.b')],
    decisions: [
      createDecision('1', 'flag.a', {
        rationale: 'Reason A',
        decidedAt: '2026-12-18',
        type: 'extend_expiry',
        deciderRole: 'qa',
      }),
      createDecision('2', 'flag.b', { rationale: 'Reason B', decidedAt: '2027-01-05' }),
      createDecision('3', null, { rationale: 'Reason C', decidedAt: '2026-11-01' }),
    ],
  };

  async function openLog(logRecords = records) {
    await renderApp(logRecords);
    await press('Decisions');
  }

  function getRationales() {
    return screen.getAllByText(/^Reason/).map((text) => text.props.children);
  }

  test('with no data, it offers to add a flag', async () => {
    await openLog({ flags: [], decisions: [] });

    expect(screen.getByText('No decisions yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add flag' })).toBeOnTheScreen();
  });

  test('it lists decisions newest first', async () => {
    await openLog();

    expect(getRationales()).toEqual(['Reason B', 'Reason A', 'Reason C']);
  });

  test('an entry gives its type, role and date', async () => {
    await openLog();

    for (const text of ['Extend expiry', 'QA', 'December 2026', '18 Dec']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['flag.a', ['Reason A']],
    ['Deleted flags', ['Reason C']],
  ])('it filters by %s', async (option, expectedRationales) => {
    await openLog();
    await press('Filter by flag');

    await press(option);

    expect(getRationales()).toEqual(expectedRationales);
  });

  test('a decision can be added from it', async () => {
    await openLog();
    await press('Add decision');
    await press('flag.b');
    await enterText('Rationale', 'Reason D');

    await press('Save decision');

    expect(getRationales()[0]).toBe('Reason D');
  });
});
