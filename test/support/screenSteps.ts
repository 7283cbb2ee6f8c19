import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderUnlockedApp } from './renderApp';
import type { Fakes } from './testContext';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export async function pressButton(name: Name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

export async function pressOption(role: 'radio' | 'checkbox', name: Name) {
  await flushUpdates(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function enterText(label: string, text: string) {
  await flushUpdates(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function setConnected({ device }: Fakes, isConnected: boolean) {
  await flushUpdates(() => device.network.setConnected(isConnected));
}

export async function renderInbox(fakes: Fakes) {
  await renderUnlockedApp(fakes);
  await pressButton(/^Inbox/);
}

export async function renderMessage(fakes: Fakes, subject: RegExp) {
  await renderInbox(fakes);
  await pressButton(subject);
}
