import type { AckState } from '@siegelpost/contract';
import { fireEvent, screen } from '@testing-library/react-native';

import type { FileFixture } from '../../fakes/fileFixture';
import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import { createFakes, type Fakes } from '../../support/testContext';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

/** Starts the app and opens a message that has `files`, none of them cached. */
export async function openMessageWithFiles(
  files: FileFixture[],
  fakes = createFakes(),
  ackState: AckState = 'none',
): Promise<Fakes> {
  fakes.server.lawyer.addMessage({ subject: 'Zustellung', ackState, files });
  await renderUnlockedApp(fakes);
  await pressButton(/^Inbox/);
  await pressButton(/Zustellung/);
  return fakes;
}
