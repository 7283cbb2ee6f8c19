import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { FakeDevice } from '../fakes/device/fakeDevice';
import type { FakeMailbox } from '../fakes/server/fakeMailbox';
import type { Fakes } from './testContext';
import { APP_PIN, createUnlockedStore } from './testStore';
import { flushPromises } from './waiting';

/** Runs `action`, and renders all that follows from it without a timer. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
}

/** A cold start with whatever the device's storage holds. */
export async function renderApp(device: FakeDevice): Promise<void> {
  render(<App services={device.restartApp()} />);
  await flushUpdates();
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    fireEvent.press(await screen.findByRole('button', { name: digit }));
  }
  await flushUpdates();
}

/** Enrols `mailboxes`, then starts the app and unlocks it. */
export async function renderUnlockedApp(
  fakes: Fakes,
  mailboxes?: FakeMailbox[],
): Promise<void> {
  await createUnlockedStore(fakes, mailboxes);
  await renderApp(fakes.device);
  await enterPin(APP_PIN);
}
