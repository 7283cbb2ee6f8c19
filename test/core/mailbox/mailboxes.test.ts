import { listIndexedMessages } from '../../../src/core/sync/messageIndex';
import { switchAccount } from '../../../src/reducers/accounts';
import {
  loadMessageContent,
  refreshMailbox,
  rejectReceipt,
  selectMail,
  selectMessage,
  trashMessages,
} from '../../../src/reducers/mail';
import {
  attachPickedFiles,
  createDraft,
  selectDrafts,
} from '../../../src/reducers/outbox';
import { clearCache } from '../../../src/reducers/settings';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  createUnlockedStore,
  getAccountId,
  restartAndUnlock,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';
import { setConnected } from '../sync/syncFixture';

async function enrolBothMailboxes(fakes: Fakes) {
  const { lawyer, firm } = fakes.server;
  const store = await createUnlockedStore(fakes, [lawyer, firm]);
  return {
    store,
    lawyerId: getAccountId(store, lawyer),
    firmId: getAccountId(store, firm),
  };
}

test('L1: two mailboxes with the same message id each show their own', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({
    subject: 'Privat',
    body: 'A',
  });
  fakes.server.firm.addMessage({ id, subject: 'Kanzlei', body: 'B' });
  const { store, lawyerId, firmId } = await enrolBothMailboxes(fakes);
  const readMessage = async (accountId: string) => [
    selectMessage(store.getState(), accountId, id)?.subject,
    (await store.dispatch(loadMessageContent(accountId, id))).body,
  ];

  expect(await readMessage(lawyerId)).toEqual(['Privat', 'A']);
  expect(await readMessage(firmId)).toEqual(['Kanzlei', 'B']);
});

test('L2: a slow response lands in its own mailbox after a switch', async () => {
  const fakes = createFakes();
  const { store, lawyerId, firmId } = await enrolBothMailboxes(fakes);
  const { id } = fakes.server.lawyer.addMessage({});
  const releaseChanges = fakes.server.holdResponses('GET /changes', {
    times: 1,
  });
  void store.dispatch(refreshMailbox(lawyerId));
  await flushPromises();

  await store.dispatch(switchAccount(firmId));
  releaseChanges();
  await flushPromises();

  expect(selectMessage(store.getState(), lawyerId, id)?.id).toBe(id);
  expect(
    listIndexedMessages(selectMail(store.getState(), firmId).messages).length,
  ).toBe(0);
});

test('the queue of an inactive mailbox is replayed', async () => {
  const fakes = createFakes();
  const { firm } = fakes.server;
  const { id } = firm.addMessage({});
  const { store, firmId } = await enrolBothMailboxes(fakes);
  await setConnected(fakes, false);
  await store.dispatch(trashMessages(firmId, [id]));

  await restartAndUnlock(fakes.device);
  await setConnected(fakes, true);

  expect(firm.getMessage(id)?.folderId).toBe(firm.folderIds.trash);
});

describe('with cached mail, a draft and a pending answer', () => {
  const SECRET = 'Geheimsache';

  async function createOfflineWork() {
    const fakes = createFakes();
    const { lawyer } = fakes.server;
    const file = { fileName: `${SECRET}.pdf`, content: `%PDF-1.7 ${SECRET}` };
    lawyer.addFolder(SECRET);
    const { id } = lawyer.addMessage({
      subject: SECRET,
      senderName: SECRET,
      body: SECRET,
      ackState: 'pending',
      files: [file],
    });
    const { store, lawyerId } = await enrolBothMailboxes(fakes);
    await setConnected(fakes, false);
    await store.dispatch(rejectReceipt(lawyerId, id, SECRET));
    const draftId = store.dispatch(
      createDraft(lawyerId, { draft: { subject: SECRET } }),
    );
    fakes.device.pickers.queueSelection([file]);
    await store.dispatch(attachPickedFiles(lawyerId, draftId, 'files'));
    await flushPromises();
    return { device: fakes.device, store, lawyerId };
  }

  test('no subject, name or file content is readable on disk', async () => {
    const { device } = await createOfflineWork();
    const decodedRows = [...device.keyValueStore.rows.values()].map(row =>
      Buffer.from(row.replace(/^\d+:\d+:/, ''), 'base64').toString(),
    );

    expect(device.files.getContents().size).toBeGreaterThanOrEqual(2);
    expect(device.dumpStorage() + decodedRows.join()).not.toContain(SECRET);
  });

  test('O7: "Clear cache" keeps the draft, its file and the answer', async () => {
    const { device, store, lawyerId } = await createOfflineWork();

    await store.dispatch(clearCache());
    const state = (await restartAndUnlock(device)).getState();

    expect(
      listIndexedMessages(selectMail(state, lawyerId).messages).length,
    ).toBe(0);
    expect(selectMail(state, lawyerId).pendingActions).toMatchObject([
      { kind: 'ackReject' },
    ]);
    expect(selectDrafts(state, lawyerId)).toMatchObject([
      {
        draft: { subject: SECRET },
        attachments: [{ fileName: `${SECRET}.pdf` }],
      },
    ]);
  });
});
