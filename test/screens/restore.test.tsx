import { screen } from '@testing-library/react-native';

import { createDecision, createFlag } from '../../dev/sample-data/recordBuilders';
import type { RegisterRecords } from '../../src/domain/records';
import { enterText, press, renderApp } from '../support/screenDriver';
import { createPacketJson } from '../unit/packet/packetBuilders';

const PACKET_RECORDS = {
  flags: [createFlag('flag.a'), createFlag('flag.b')],
  decisions: [createDecision('first', 'flag.a')],
};
const PACKET_JSON = createPacketJson(PACKET_RECORDS);
const STORED_RECORDS = {
  flags: [createFlag('flag.a'), createFlag('flag.stored')],
  decisions: ['first', 'second', 'third'].map((id) => createDecision(id, 'flag.a')),
};

/** With `content` set to `null`, the user cancels the file picker. */
async function pickPacket(records: Partial<RegisterRecords>, content: string | null = PACKET_JSON) {
  const app = await renderApp(records);
  app.device.nextPickedFile = content === null ? null : { name: 'packet.json', content };
  await press('Import');
  await press('Restore from JSON packet');
  await press('Choose JSON file');
  return app;
}

async function confirmReplacement(word: string) {
  await press('Replace with this packet');
  await enterText('Type RESTORE to confirm', word);
  await press('Replace');
}

test('cancelling the picker returns to the start', async () => {
  await pickPacket({}, null);

  expect(screen.getByRole('button', { name: 'Choose JSON file' })).toBeOnTheScreen();
});

test('a refused file shows the cause and offers no restore', async () => {
  await pickPacket(STORED_RECORDS, PACKET_JSON.slice(0, 100));

  expect(screen.getByText(/^The file is cut short/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replace with this packet' })).toBeNull();
});

test('an empty register is restored without a confirmation', async () => {
  await pickPacket({});

  await press('Restore packet');
  await press('Open the Dashboard');

  expect(screen.getByRole('button', { name: 'Total, 2 flags' })).toBeOnTheScreen();
});

test('a failed restore shows a toast whose Retry restores', async () => {
  const { repository } = await pickPacket({});
  repository.failNextWrite();
  await press('Restore packet');
  expect(screen.getByText(/^Couldn’t restore the packet/)).toBeOnTheScreen();

  await press('Retry');

  expect(screen.getByText('Your register now holds 2 flags and 1 decision.')).toBeOnTheScreen();
});

describe('a register that holds data', () => {
  test('counts the flags and decisions that the packet lacks', async () => {
    await pickPacket(STORED_RECORDS);

    expect(screen.getByText(/^You will lose 1 flag and 2 decisions that/)).toBeOnTheScreen();
  });

  test('includes one with only the decisions of deleted flags', async () => {
    await pickPacket({ decisions: [createDecision('orphan', null)] });

    expect(screen.getByRole('button', { name: 'Replace with this packet' })).toBeOnTheScreen();
  });

  test('can be exported in full first', async () => {
    const { device } = await pickPacket(STORED_RECORDS);
    await press('Replace with this packet');

    await press('Export everything first');

    const text = device.cachedFiles.get(device.sharedFiles[0]!.uri) as string;
    expect(JSON.parse(text)).toMatchObject(STORED_RECORDS);
  });

  test('is kept if the typed word is wrong', async () => {
    const { repository } = await pickPacket(STORED_RECORDS);

    await confirmReplacement('yes');

    expect(screen.getByText('Type RESTORE to go ahead.')).toBeOnTheScreen();
    expect(await repository.readRegister()).toMatchObject(STORED_RECORDS);
  });

  test('is replaced once the word is typed, in any case', async () => {
    const { repository } = await pickPacket(STORED_RECORDS);

    await confirmReplacement('restore ');

    expect(await repository.readRegister()).toMatchObject(PACKET_RECORDS);
  });
});
