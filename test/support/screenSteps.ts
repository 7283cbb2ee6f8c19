import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}
