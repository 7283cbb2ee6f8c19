import type { AckState } from '@siegelpost/contract';

import type { FileFixture } from '../../fakes/fileFixture';
import { renderMessage } from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';

/** Starts the app and opens a message that has `files`, none of them cached. */
export async function openMessageWithFiles(
  files: FileFixture[],
  fakes = createFakes(),
  ackState: AckState = 'none',
): Promise<Fakes> {
  fakes.server.lawyer.addMessage({ subject: 'Zustellung', ackState, files });
  await renderMessage(fakes, /Zustellung/);
  return fakes;
}
