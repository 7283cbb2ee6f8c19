import { noop } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { PlainCopies } from '../../../src/core/attachments/plainCopies';
import { createMessageFile } from '../../../src/models/attachments';
import { removeAccount } from '../../../src/reducers/accounts';
import { exportFiles, openPreview } from '../../../src/reducers/attachments';
import {
  discardIncomingFiles,
  selectIncomingFiles,
} from '../../../src/reducers/incomingFiles';
import { clearCache } from '../../../src/reducers/settings';
import type { AppStore } from '../../../src/reducers/store';
import { spendTimeInBackground } from '../../support/lockSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  createUnlockedStore,
  getAccountId,
  startStore,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';
import { createSignal } from './attachmentFixtures';

const JUDGMENT = { fileName: 'Urteil.pdf' };

let device: Fakes['device'];
let server: Fakes['server'];
let store: AppStore;

beforeEach(async () => {
  const fakes = createFakes();
  ({ device, server } = fakes);
  store = await createUnlockedStore(fakes, [server.lawyer, server.firm]);
});

function listPlainPaths() {
  const paths = [...device.files.getContents().keys()];
  return paths.filter(path => !path.startsWith('/persistent/'));
}

function listIncomingPaths() {
  return selectIncomingFiles(store.getState()).files.map(file => file.path);
}

function receiveFiles(mailbox = server.lawyer) {
  const { id, attachments } = mailbox.addMessage({ files: [JUDGMENT] });
  return attachments.map(attachment => createMessageFile(id, attachment));
}

/** Resolves with the path of the shared copy. */
async function shareFile(mailbox = server.lawyer) {
  await store.dispatch(
    exportFiles(
      getAccountId(store, mailbox),
      { target: 'share', sources: receiveFiles(mailbox) },
      { signal: createSignal(), onPrepared: noop },
    ),
  );
  return device.sharing.sharedFiles.at(-1)?.path;
}

async function returnToAppAfter(durationMs: number) {
  spendTimeInBackground(device, durationMs);
  await flushPromises();
}

describe('a shared copy', () => {
  test('stays for 59 minutes, across a lock, as the other app may read late', async () => {
    const path = await shareFile();

    await returnToAppAfter(59 * MINUTE_MS);

    expect(listPlainPaths()).toEqual([path]);
  });

  test.each([
    ['goes at the lock if its open share sheet covers the lock', true, 0],
    ['stays at the lock if its open share sheet is another app', false, 1],
  ])('%s', async (_name, dialogsCoverLock, expectedCopyCount) => {
    device.sharing.dialogsCoverLock = dialogsCoverLock;
    device.sharing.shareFiles = () => new Promise(noop);
    void shareFile();
    await flushPromises();

    await returnToAppAfter(6 * MINUTE_MS);

    expect(listPlainPaths()).toHaveLength(expectedCopyCount);
  });

  test.each([
    ['an hour', HOUR_MS],
    ['a day', DAY_MS],
  ])('F6: is gone on return to the app %s later', async (_, durationMs) => {
    await shareFile();

    await returnToAppAfter(durationMs);

    expect(listPlainPaths()).toEqual([]);
  });

  test('F6: is gone after the next start', async () => {
    await shareFile();

    await startStore(device);

    expect(listPlainPaths()).toEqual([]);
  });

  test('is not kept alive by a clock that was set back', async () => {
    await shareFile();
    device.clock.setWallTime(device.clock.getWallTime() - 2 * DAY_MS);

    await returnToAppAfter(HOUR_MS);

    expect(listPlainPaths()).toEqual([]);
  });

  test('is removed by "Clear cache"', async () => {
    await shareFile();

    await store.dispatch(clearCache());

    expect(listPlainPaths()).toEqual([]);
  });

  test('is removed with its mailbox, and no other with it', async () => {
    const keptPath = await shareFile(server.lawyer);
    await shareFile(server.firm);

    await store.dispatch(removeAccount(getAccountId(store, server.firm)));

    expect(listPlainPaths()).toEqual([keptPath]);
  });
});

test('the copy of a preview is removed when the app locks', async () => {
  const accountId = getAccountId(store, server.lawyer);
  for (const file of receiveFiles()) {
    await store.dispatch(openPreview(accountId, file, createSignal()));
  }
  expect(listPlainPaths()).toHaveLength(1);

  await returnToAppAfter(6 * MINUTE_MS);

  expect(listPlainPaths()).toEqual([]);
});

describe('a copy that a picker or the system left', () => {
  test('F6: is gone after the next start', async () => {
    device.files.addSystemCopy(JUDGMENT);

    await startStore(device);

    expect(listPlainPaths()).toEqual([]);
  });

  test('F6: is gone on return to the app a day later', async () => {
    device.files.addSystemCopy(JUDGMENT);
    await returnToAppAfter(0);

    await returnToAppAfter(DAY_MS);

    expect(listPlainPaths()).toEqual([]);
  });

  test('is removed by "Clear cache"', async () => {
    device.files.addSystemCopy(JUDGMENT);

    await store.dispatch(clearCache());

    expect(listPlainPaths()).toEqual([]);
  });

  test('survives the return to the app on which it is about to be reported', async () => {
    const { path } = device.files.addSystemCopy(JUDGMENT);

    await returnToAppAfter(DAY_MS);

    expect(listPlainPaths()).toEqual([path]);
  });
});

describe('a picked file', () => {
  test('survives a sweep while the picker is still open', async () => {
    const plainCopies = new PlainCopies(device.services);
    device.pickers.queueSelection(new Promise(noop));
    void plainCopies.pickFiles();
    const { path } = device.files.addSystemCopy(JUDGMENT);

    await plainCopies.sweepAtStart();

    expect(listPlainPaths()).toEqual([path]);
  });

  test('survives every sweep until it is released', async () => {
    const plainCopies = new PlainCopies(device.services);
    device.pickers.queueSelection([JUDGMENT]);
    const { files } = await plainCopies.pickFiles();

    await plainCopies.sweepAtStart();
    await plainCopies.removeAll();
    expect(listPlainPaths()).toHaveLength(1);

    await plainCopies.releaseFiles(files);
    expect(listPlainPaths()).toEqual([]);
  });
});

describe('a file from another app', () => {
  test('that launches the app survives the sweep, unlike an older copy', async () => {
    device.killApp();
    device.files.addSystemCopy({ fileName: 'Alt.pdf' });
    device.shareTarget.receiveFiles([JUDGMENT]);

    store = await startStore(device);

    expect(selectIncomingFiles(store.getState()).files).toMatchObject([
      JUDGMENT,
    ]);
    expect(listPlainPaths()).toEqual(listIncomingPaths());
  });

  test('waits together with those that arrived before it', async () => {
    device.shareTarget.receiveFiles([{ fileName: 'A.pdf', content: 'abc' }]);
    device.shareTarget.receiveFiles([{ fileName: 'B.pdf' }], ['C.pdf']);
    await flushPromises();

    expect(selectIncomingFiles(store.getState())).toMatchObject({
      files: [{ fileName: 'A.pdf', sizeBytes: 3 }, { fileName: 'B.pdf' }],
      failedFileNames: ['C.pdf'],
    });
  });

  test('is deleted when the user discards it', async () => {
    device.shareTarget.receiveFiles([JUDGMENT]);
    await flushPromises();

    await store.dispatch(discardIncomingFiles());

    expect(listIncomingPaths()).toEqual([]);
    expect(listPlainPaths()).toEqual([]);
  });
});
