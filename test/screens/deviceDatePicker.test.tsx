import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from '../../src/platform/device/DeviceDatePicker';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createInMemoryRepository } from '../fakes/inMemoryRepository';
import { createRegister } from '../support/createTestContext';
import { press, renderPlatform, runAndSettle } from '../support/screenDriver';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

/** Opens the creation date's picker, and returns the options that the native picker was given. */
async function openNativePicker() {
  const { platform } = createFakePlatform(createInMemoryRepository(createRegister()));
  await renderPlatform({ ...platform, DatePicker: DeviceDatePicker });
  await press('Add flag');
  await press('Created, 10 Jan 2027');
  return jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall![0];
}

test('the picker opens at local noon, with no later day allowed', async () => {
  const localNoon = new Date(2027, 0, 10, 12);

  expect(await openNativePicker()).toMatchObject({ value: localNoon, maximumDate: localNoon });
});

test('a time just before midnight is read as its local day', async () => {
  const options = await openNativePicker();

  await runAndSettle(() => options.onValueChange({}, new Date(2026, 11, 31, 23, 59)));
  if (!isAndroid) await press('Done');

  expect(screen.getByRole('button', { name: 'Created, 31 Dec 2026' })).toBeOnTheScreen();
});

test('cancelling keeps the date', async () => {
  const options = await openNativePicker();

  await (isAndroid ? runAndSettle(options.onDismiss) : press('Cancel'));

  expect(screen.getByRole('button', { name: 'Created, 10 Jan 2027' })).toBeOnTheScreen();
});
