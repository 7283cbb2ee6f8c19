import type { DirectoryEntry } from '@siegelpost/contract';

import { HOUR_MS } from '../../../src/constants/time';
import type { Mailbox } from '../../../src/core/mailbox/mailbox';
import { StorageError } from '../../../src/device/errors';
import { createFakes, type Fakes } from '../../support/testContext';
import { openMailbox } from '../../support/testMailbox';
import { flushPromises } from '../../support/waiting';

const COURTS_ROUTE = 'GET /directory/courts';

let server: Fakes['server'];
let device: Fakes['device'];
let mailbox: Mailbox;

beforeEach(async () => {
  ({ server, device } = createFakes());
  mailbox = await openMailbox(device, server.lawyer);
});

function getNames(entries: readonly DirectoryEntry[]) {
  return entries.map(({ name }) => name);
}

async function restartApp() {
  device.restartApp();
  mailbox = await openMailbox(device, server.lawyer);
}

async function openDirectory() {
  await mailbox.directory.refreshEntries();
  return mailbox.directory.getSnapshot();
}

async function receiveMessageFrom(
  { safeId, name, kind }: DirectoryEntry,
  sentAt = '2026-03-01T08:00:00.000Z',
) {
  server.lawyer.addMessage({
    senderSafeId: safeId,
    senderName: name,
    senderKind: kind,
    sentAt,
  });
  mailbox.start();
  await mailbox.sync.refresh();
  await flushPromises();
}

function addColleagueToFavourites() {
  return mailbox.directory.setFavourite(
    server.colleague.getDirectoryEntry(),
    true,
  );
}

describe('courts', () => {
  test('a sync saves them for use offline', async () => {
    mailbox.start();
    await flushPromises();

    server.isOffline = true;
    await restartApp();

    expect(getNames((await openDirectory()).courts)).toEqual([
      'Landgericht Köln',
    ]);
  });

  test('the background refresh asks only once within an hour', async () => {
    await mailbox.directory.refreshCourts();
    await mailbox.directory.refreshCourts();

    expect(server.getRequests(COURTS_ROUTE)).toHaveLength(1);
  });

  test('the background refresh fetches changes after an hour', async () => {
    await mailbox.directory.refreshCourts();
    server.court.isClosed = true;
    await device.clock.advance(HOUR_MS);

    await mailbox.directory.refreshCourts();

    expect(mailbox.directory.getSnapshot().courts).toEqual([]);
  });

  test('a failed refresh is repeated at the next call', async () => {
    server.failRequests(COURTS_ROUTE, 'unavailable', { times: 1 });

    await mailbox.directory.refreshCourts();
    await mailbox.directory.refreshCourts();

    expect(mailbox.directory.getSnapshot().courts).toHaveLength(1);
  });

  test('the ETag survives a restart', async () => {
    await mailbox.directory.refreshCourts();
    await restartApp();

    await mailbox.directory.refreshCourts();

    expect(server.getRequests(COURTS_ROUTE)[1]?.headers).toHaveProperty(
      'if-none-match',
    );
  });

  test('opening the directory fetches a changed list at once', async () => {
    await mailbox.directory.refreshCourts();
    server.court.isClosed = true;

    expect((await openDirectory()).courts).toEqual([]);
  });

  test('a corrupt list is downloaded again', async () => {
    await mailbox.directory.refreshCourts();
    device.keyValueStore.rows.set(
      `mailbox/${mailbox.context.accountId}/directory/courts`,
      'corrupt',
    );
    await restartApp();

    expect(getNames((await openDirectory()).courts)).toEqual([
      'Landgericht Köln',
    ]);
  });

  test('saved ones show while the backend is slow', async () => {
    await mailbox.directory.refreshCourts();
    await restartApp();
    server.holdRequests(/directory/);

    void mailbox.directory.refreshCourts();
    void mailbox.directory.refreshEntries();
    await flushPromises();

    expect(mailbox.directory.getSnapshot()).toMatchObject({
      isLoaded: true,
      courts: [{ name: 'Landgericht Köln' }],
    });
  });
});

describe('favourites', () => {
  test('survive "Clear cache" and a restart', async () => {
    await addColleagueToFavourites();

    await mailbox.clearCache();
    await restartApp();

    expect(getNames(mailbox.directory.getSnapshot().favourites)).toEqual([
      'Jonas Weidner',
    ]);
  });

  test('are stored sealed', async () => {
    await addColleagueToFavourites();

    expect(device.dumpStorage()).not.toMatch(/Weidner|test-colleague/);
  });

  test('belong to one mailbox', async () => {
    await addColleagueToFavourites();

    const firmMailbox = await openMailbox(device, server.firm);

    expect(firmMailbox.directory.getSnapshot().favourites).toEqual([]);
  });

  test('two that are added at once are both kept, by name', async () => {
    await Promise.all([
      mailbox.directory.setFavourite(server.court.getDirectoryEntry(), true),
      addColleagueToFavourites(),
    ]);

    expect(getNames(mailbox.directory.getSnapshot().favourites)).toEqual([
      'Jonas Weidner',
      'Landgericht Köln',
    ]);
  });

  test('one that cannot be saved is refused', async () => {
    device.disk.isFull = true;

    await expect(addColleagueToFavourites()).rejects.toThrow(StorageError);
    expect(mailbox.directory.getSnapshot().favourites).toEqual([]);
  });

  test('one that is added during a check is not taken for closed', async () => {
    await mailbox.directory.setFavourite(
      server.court.getDirectoryEntry(),
      true,
    );
    const releaseResponses = server.holdResponses('GET /directory/entries');
    const opening = openDirectory();
    await flushPromises();

    await addColleagueToFavourites();
    releaseResponses();

    expect((await opening).favourites).toMatchObject([
      { reachable: true },
      { reachable: true },
    ]);
  });
});

describe('recent correspondents', () => {
  test('are listed once each, newest first, without the own mailbox', async () => {
    const senders = [
      server.colleague,
      server.court,
      server.colleague,
      server.lawyer,
    ];
    for (const [index, sender] of senders.entries()) {
      await receiveMessageFrom(
        sender.getDirectoryEntry(),
        `2026-03-0${index + 1}T08:00:00.000Z`,
      );
    }

    expect(getNames((await openDirectory()).recents)).toEqual([
      'Jonas Weidner',
      'Landgericht Köln',
    ]);
  });

  test('S9: a closed one stays listed by name as unreachable, offline too', async () => {
    await receiveMessageFrom(server.colleague.getDirectoryEntry());
    server.colleague.isClosed = true;
    await openDirectory();

    server.isOffline = true;
    await restartApp();

    expect((await openDirectory()).recents).toMatchObject([
      { name: 'Jonas Weidner', reachable: false },
    ]);
  });

  test('a failed check marks nobody as closed', async () => {
    await receiveMessageFrom(server.colleague.getDirectoryEntry());
    server.failRequests('GET /directory/entries', 'unavailable');

    expect((await openDirectory()).recents).toMatchObject([
      { reachable: true },
    ]);
  });
});
