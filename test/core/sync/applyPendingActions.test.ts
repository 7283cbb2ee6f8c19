import { range } from 'es-toolkit';
import fc from 'fast-check';

import {
  applyPendingActions,
  type MailView,
} from '../../../src/core/sync/applyPendingActions';
import type { ActionIntent } from '../../../src/models/pendingAction';
import { createFakes } from '../../support/testContext';
import { getMail, startMailbox, TODAY } from './syncFixture';

async function loadStoredMail() {
  const fakes = createFakes();
  const ids = range(4).map(
    index =>
      fakes.server.lawyer.addMessage({ read: index < 2, ackState: 'pending' })
        .id,
  );
  const { folders, messages } = getMail(await startMailbox(fakes));
  return { ids, folders, messages };
}

function listIntents(messageId: string, folderIds: string[]): ActionIntent[] {
  return [
    { kind: 'trash', messageId, payload: {} },
    { kind: 'markRead', messageId, payload: { read: true } },
    { kind: 'markRead', messageId, payload: { read: false } },
    { kind: 'ackConfirm', messageId, payload: { receivedOn: TODAY } },
    ...folderIds.map((folderId): ActionIntent => ({
      kind: 'move',
      messageId,
      payload: { folderId },
    })),
  ];
}

function getShownState({ folders, messages }: MailView) {
  return {
    folders,
    rows: folders.map(({ id }) => messages.byFolderId.get(id) ?? []),
    openReceipts: messages.openReceipts,
  };
}

test('the previous view never affects the result', async () => {
  const { ids, messages, ...stored } = await loadStoredMail();
  // Counts that are too low make the lower bound of zero take effect.
  const folders = stored.folders.map(folder => ({ ...folder, unreadCount: 0 }));
  const folderIds = folders.map(({ id }) => id);
  const intents = ids.flatMap(id => listIntents(id, folderIds));
  const queueEdit = fc.record({
    start: fc.nat(8),
    deleteCount: fc.nat(2),
    added: fc.shuffledSubarray(intents, { maxLength: 3 }),
  });

  fc.assert(
    fc.property(fc.array(queueEdit, { minLength: 10 }), edits => {
      let view = applyPendingActions({ folders, messages, actions: [] });
      for (const { start, deleteCount, added } of edits) {
        const actions = [...view.source.actions];
        actions.splice(start, deleteCount, ...added);
        const source = { folders, messages, actions };

        view = applyPendingActions(source, view);

        expect(getShownState(view)).toEqual(
          getShownState(applyPendingActions(source)),
        );
      }
    }),
  );
});

test('discarding an action leaves the rows of the others as they are', async () => {
  const { ids, ...stored } = await loadStoredMail();
  const actions = ids.map((messageId): ActionIntent => ({
    kind: 'trash',
    messageId,
    payload: {},
  }));
  const view = applyPendingActions({ ...stored, actions });

  const nextView = applyPendingActions(
    { ...stored, actions: actions.filter(action => action !== actions[1]) },
    view,
  );

  expect(
    ids.filter(
      id => nextView.messages.byId.get(id) !== view.messages.byId.get(id),
    ),
  ).toEqual([ids[1]]);
});
