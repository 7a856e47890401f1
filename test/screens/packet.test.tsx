import { screen } from '@testing-library/react-native';

import { createDecision, createDependency, createFlag } from '../../dev/sample-data/recordBuilders';
import { matchFlagRow } from '../support/matchFlagRow';
import { enterText, press, renderApp, toggleSwitch } from '../support/screenDriver';

const RECORDS = {
  flags: [createFlag('flag.a', { rolloutPercent: 30 }), createFlag('flag.b'), createFlag('flag.c')],
  dependencies: [createDependency('flag.a', 'flag.b')],
  decisions: [createDecision('first', 'flag.a'), createDecision('second', null)],
};

async function openPacket(scopeLabel = 'All flags') {
  await renderApp(RECORDS);
  await press('Packet');
  await press(scopeLabel, 'radio');
}

async function pickFlag(key: string) {
  await press('Choose flags');
  await press(key, 'checkbox');
}

function getListedKeys() {
  return screen.queryAllByText(/^flag\.\w$/).map(({ props }) => props.children);
}

test('an empty register offers to add a flag', async () => {
  await renderApp();

  await press('Packet');

  expect(screen.getByRole('button', { name: 'Add flag' })).toBeOnTheScreen();
});

test('all flags includes the decisions of deleted flags', async () => {
  await openPacket();

  expect(screen.getByText('3 flags · 2 decisions')).toBeOnTheScreen();
});

test.each(['Include the log', 'Include the notice'])('%s can be turned off', async (label) => {
  await openPacket();

  await toggleSwitch(label, false);

  expect(screen.getByText('Left out')).toBeOnTheScreen();
});

test('the search of the Flag list arrives as the scope', async () => {
  await renderApp(RECORDS);
  await press('Flags');
  await enterText('Search key, name or owner', 'flag.b');

  await press('Make a packet of these flags');

  expect(screen.getByText('Filtered by Search: “flag.b”')).toBeOnTheScreen();
});

test('the selection of the Flag list arrives as the scope', async () => {
  await renderApp(RECORDS);
  await press('Flags');
  await press('Select');
  await press(matchFlagRow('flag.c'), 'checkbox');

  await press('Packet');

  expect(getListedKeys()).toEqual(['flag.c']);
});

test('the filter can be edited', async () => {
  await openPacket('Filter');

  await press('Edit filter');
  await press(/^Proposed/, 'checkbox');
  await press('Show 2 flags');

  expect(getListedKeys()).toEqual(['flag.b', 'flag.c']);
});

test('the preview counts the links that JSON leaves out', async () => {
  await openPacket('Selection');

  await pickFlag('flag.a');
  await press('Done');

  expect(screen.getByText(/^1 link leads to a flag outside this packet/)).toBeOnTheScreen();
});

test('cancelling the flag picker keeps the earlier selection', async () => {
  await openPacket('Selection');
  await pickFlag('flag.a');
  await press('Done');

  await pickFlag('flag.b');
  await press('Cancel');

  expect(getListedKeys()).toEqual(['flag.a']);
});

test('a filter with no match explains itself and cannot continue', async () => {
  await openPacket('Filter');

  await enterText('Search key, name or owner', 'zebra');

  expect(screen.getByText(/^No flag matches this filter/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue to export' })).toBeDisabled();
});

test('an empty selection explains itself and cannot continue', async () => {
  await openPacket('Selection');

  expect(screen.getByText(/^No flag is selected/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue to export' })).toBeDisabled();
});
