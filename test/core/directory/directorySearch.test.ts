import { range } from 'es-toolkit';

import type { DirectorySearch } from '../../../src/core/directory/directorySearch';
import type { Mailbox } from '../../../src/core/mailbox/mailbox';
import { createFakes, type Fakes } from '../../support/testContext';
import { openMailbox } from '../../support/testMailbox';
import { flushPromises } from '../../support/waiting';

const SEARCH_ROUTE = 'GET /directory';
const COURT_NAMES = [
  'Amtsgericht Düsseldorf',
  'Amtsgericht Weiden',
  'Staatsgerichtshof Bremen',
];

let server: Fakes['server'];
let device: Fakes['device'];
let mailbox: Mailbox;
let search: DirectorySearch;

beforeEach(async () => {
  ({ server, device } = createFakes());
  COURT_NAMES.forEach((name, index) =>
    server.addMailbox({ safeId: `DE.Justiz.${index}`, name, kind: 'court' }),
  );
  mailbox = await openMailbox(device, server.lawyer);
  await mailbox.directory.refreshEntries();
  search = mailbox.directory.createSearch();
  search.start();
});

function getResultNames() {
  return search.getSnapshot().results.map(({ name }) => name);
}

function runSearch(text: string) {
  search.setQuery(text, undefined);
  return search.loadFirstPage();
}

function addLawyers(count: number) {
  for (const index of range(count)) {
    server.addMailbox({
      safeId: `DE.BRAK.${index}`,
      name: `Udo Zeller ${index}`,
      kind: 'lawyer',
    });
  }
}

describe('online', () => {
  test('one letter asks nothing', async () => {
    await runSearch('w');

    expect(server.getRequests(SEARCH_ROUTE)).toEqual([]);
  });

  test('saved entries show before the backend answers', () => {
    search.setQuery('Weid', undefined);

    expect(search.getSnapshot()).toMatchObject({
      status: 'loading',
      results: [{ name: 'Amtsgericht Weiden' }],
    });
  });

  test('rows of the backend are added below those that show', async () => {
    await runSearch('Weid');

    expect(getResultNames()).toEqual(['Amtsgericht Weiden', 'Jonas Weidner']);
  });

  test('a guess on the device does not precede a literal match of the backend', async () => {
    await runSearch('Weidn');

    expect(getResultNames()).toEqual(['Jonas Weidner']);
  });

  test('a court does not take the first row from the prosecutor that "StA" means', () => {
    search.setQuery('StA Bremen', undefined);

    expect(getResultNames()).toEqual([]);
  });

  test('a late reply does not replace a newer one', async () => {
    const releaseResponse = server.holdResponses(SEARCH_ROUTE, { times: 1 });
    const earlierSearch = runSearch('Berger');
    await flushPromises();
    await runSearch('Jonas');

    releaseResponse();
    await earlierSearch;

    expect(search.getSnapshot()).toMatchObject({
      status: 'loaded',
      results: [{ name: 'Jonas Weidner' }],
    });
  });

  test('pages load until one is not full', async () => {
    addLawyers(25);
    await runSearch('Zeller');

    await search.loadNextPage();

    expect(search.getSnapshot()).toMatchObject({
      hasNextPage: false,
      results: { length: 25 },
    });
  });

  test('a failed page is asked for again at the same offset', async () => {
    addLawyers(25);
    await runSearch('Zeller');
    server.failRequests(SEARCH_ROUTE, 'unavailable', { times: 1 });

    await search.loadNextPage();
    await search.loadNextPage();

    expect(
      server.getRequests(SEARCH_ROUTE).map(({ query }) => query.offset),
    ).toEqual(['0', '20', '20']);
  });

  test('a failure adds the guesses of the device', async () => {
    server.failRequests(SEARCH_ROUTE, 'unavailable');

    await runSearch('LG Kölln');

    expect(search.getSnapshot()).toMatchObject({
      status: 'failed',
      results: [{ name: 'Landgericht Köln', similar: true }],
    });
  });

  test('control characters and half an emoji are not sent', async () => {
    await runSearch('Jonas\u0000\ud83d');

    expect(getResultNames()).toEqual(['Jonas Weidner']);
  });
});

describe('offline', () => {
  beforeEach(() => device.network.setConnected(false));

  test('courts are found by their short form', async () => {
    await runSearch('koeln lg');

    expect(search.getSnapshot()).toMatchObject({
      status: 'offline',
      results: [{ name: 'Landgericht Köln' }],
    });
  });

  test('L5: "eric" finds the favourite Éric', async () => {
    const entry = {
      ...server.colleague.getDirectoryEntry(),
      name: 'Éric Lefèvre',
    };
    await mailbox.directory.setFavourite(entry, true);

    await runSearch('eric');

    expect(getResultNames()).toEqual(['Éric Lefèvre']);
  });

  test('a favourite court is listed once', async () => {
    await mailbox.directory.setFavourite(
      server.court.getDirectoryEntry(),
      true,
    );

    await runSearch('Köln');

    expect(getResultNames()).toEqual(['Landgericht Köln']);
  });

  test('a SAFE-ID is found in any letter case', async () => {
    await runSearch(server.court.safeId.toUpperCase());

    expect(getResultNames()).toEqual(['Landgericht Köln']);
  });

  test('two errors in a long word still find the court', async () => {
    await runSearch('AG Disseldurf');

    expect(search.getSnapshot().results).toMatchObject([
      { name: 'Amtsgericht Düsseldorf', similar: true },
    ]);
  });

  test('the kind filter applies', () => {
    search.setQuery('Köln', 'lawyer');

    expect(getResultNames()).toEqual([]);
  });

  test('the search is completed when the backend answers again', async () => {
    await runSearch('Jonas');

    device.network.setConnected(true);
    mailbox.start();
    await flushPromises();

    expect(search.getSnapshot()).toMatchObject({
      status: 'loaded',
      results: [{ name: 'Jonas Weidner' }],
    });
  });
});
