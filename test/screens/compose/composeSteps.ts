import { screen, within } from '@testing-library/react-native';

import type { Draft } from '../../../src/models/outbox';
import { createDraft, saveDraft } from '../../../src/reducers/outbox';
import type { FileFixture } from '../../fakes/fileFixture';
import { enterPin, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';
import type { Fakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  getAccountId,
} from '../../support/testStore';

/** Enrols the lawyer and stores a draft to the court, with the subject Berufung. */
export async function storeDraft(fakes: Fakes, draft: Partial<Draft> = {}) {
  const store = await createUnlockedStore(fakes);
  const accountId = getAccountId(store, fakes.server.lawyer);
  const recipients = [fakes.server.court.getRecipient()];
  const draftId = store.dispatch(
    createDraft(accountId, {
      draft: { recipients, subject: 'Berufung', ...draft },
    }),
  );
  await store.dispatch(saveDraft(accountId, draftId));
  return { accountId, draftId };
}

export async function renderFolderList({ device }: Fakes) {
  await renderApp(device);
  await enterPin(APP_PIN);
}

export async function renderDraft(fakes: Fakes, draft?: Partial<Draft>) {
  await storeDraft(fakes, draft);
  await renderFolderList(fakes);
  await pressButton(/^Drafts/);
  await pressButton(/^Draft, /);
}

export async function addFiles({ device }: Fakes, files: FileFixture[]) {
  device.pickers.queueSelection(files);
  await pressButton('Add files');
}

export async function sendMessage() {
  await pressButton('Send');
  await pressButton('Send now');
}

export function getSheet(title: string) {
  return within(screen.getByLabelText(title));
}
