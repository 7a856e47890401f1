/** Drives the whole app as a user does: by role and accessible name. */
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { App } from '../../src/App';
import type { Register } from '../../src/domain/records';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createInMemoryRepository } from '../fakes/inMemoryRepository';
import { createRegister } from './createTestContext';
import { matchFlagRow } from './matchFlagRow';

type AccessibleName = string | RegExp;

/** Runs `interact`, then lets the promises and zero-delay timers that it started settle. */
export async function runAndSettle(interact: () => void = () => undefined) {
  await act(async () => {
    interact();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

export async function renderPlatform(platform: PlatformAdapters) {
  render(<App platform={platform} />);
  await runAndSettle();
}

/** Opens the app on 10 January 2027, on the Dashboard unless `records` sets other settings. */
export async function renderApp(records: Partial<Register> = {}) {
  const repository = createInMemoryRepository(createRegister(records));
  const { platform, device } = createFakePlatform(repository);
  await renderPlatform(platform);
  return { repository, platform, device };
}

/** An open dialog covers the screen, so only its controls can be reached. */
function getReachableElements() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  return dialog ? within(dialog) : screen;
}

export async function press(name: AccessibleName, role = 'button') {
  const element = await waitFor(() => getReachableElements().getByRole(role, { name }));
  await runAndSettle(() => fireEvent.press(element));
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

export async function toggleSwitch(label: string, value: boolean) {
  await runAndSettle(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export async function pickDate(fieldLabel: string, date: string) {
  await press(new RegExp(`^${fieldLabel}, `));
  await enterText('Date picker', date);
}

/** From the Dashboard, opens the detail of the flag with `key`. */
export async function openFlag(key: string) {
  await press('Flags');
  await press(matchFlagRow(key));
}
