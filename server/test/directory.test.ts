import type { DirectoryEntry } from '@siegelpost/contract';
import { range } from 'es-toolkit';

import type { TestMailbox } from '../../dev/client/testMailbox';
import { generateCourts } from '../../dev/directory/generateCourts';
import { revokeCertificate } from '../src/certificates/certificates';
import { closeMailbox } from '../src/mailboxes/closeMailbox';
import {
  importMailboxes,
  type MailboxRecord,
} from '../src/mailboxes/importMailboxes';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const EMPLOYEE_COUNT = 250;

const backend = setUpTestBackend();
let mailbox: TestMailbox;

function createLawyer(
  id: string,
  name: string,
  fields: Partial<MailboxRecord> = {},
): MailboxRecord {
  return { safeId: `DE.BRAK.${id}`, name, kind: 'lawyer', ...fields };
}

function requestSearch(q: string, parameters: Record<string, string> = {}) {
  return mailbox.request(
    'GET',
    `/directory?${new URLSearchParams({ q, ...parameters }).toString()}`,
  );
}

async function searchEntries(q: string, parameters?: Record<string, string>) {
  return (await requestSearch(q, parameters)).body as DirectoryEntry[];
}

async function searchNames(q: string, parameters?: Record<string, string>) {
  return (await searchEntries(q, parameters)).map(({ name }) => name);
}

function requestCourts(etag: string = '') {
  return mailbox.request('GET', '/directory/courts', {
    headers: { 'if-none-match': etag },
  });
}

async function getCourtsEtag() {
  return String((await requestCourts()).headers.etag);
}

beforeAll(async () => {
  // The employees come first, and are more than one query's candidates.
  await importMailboxes(backend.context, [
    ...range(EMPLOYEE_COUNT).map(index =>
      createLawyer(`employee-${index}`, `Udo Zeller ${index}`, {
        firm: 'Falkenberg AG',
        city: 'Köln',
      }),
    ),
    ...generateCourts(),
    createLawyer('falkenberg', 'Dr. Eva Falkenberg', {
      city: 'Köln',
      postcode: '50999',
    }),
    createLawyer('lefevre', 'Éric Lefèvre', { city: 'Frankfurt am Main' }),
    createLawyer('meier', 'Nora Meier', { city: 'Ulm' }),
    createLawyer('mayr', 'Nora Mayr', { city: 'Ulm' }),
    createLawyer('hagen', 'Nina Hagen', { city: 'Bonn' }),
    createLawyer('notary', 'Ute Siegel', { city: 'Köln', kind: 'notary' }),
  ]);
  mailbox = await backend.createMailbox();
});

describe('search', () => {
  test('L5: "eric" finds Éric', async () => {
    expect(await searchEntries('eric')).toMatchObject([
      { name: 'Éric Lefèvre', similar: false },
    ]);
  });

  test.each([
    ['lg muenchen 2', 'Landgericht München II'],
    ['OLG Ffm', 'Oberlandesgericht Frankfurt am Main'],
    ['KG', 'Kammergericht'],
    ['Herr RA Lefevre, Frankfurt a. M.', 'Éric Lefèvre'],
    ['5099 falk', 'Dr. Eva Falkenberg'],
    [' de.brak.LEFEVRE ', 'Éric Lefèvre'],
  ])('%j puts %s first', async (q, name) => {
    expect((await searchEntries(q))[0]).toMatchObject({ name, similar: false });
  });

  test.each([
    ['Falkenberg', 'Dr. Eva Falkenberg'],
    ['falk köln', 'Dr. Eva Falkenberg'],
    ['AG Köln', 'Amtsgericht Köln'],
    ['Notar Köln', 'Ute Siegel'],
  ])('%j puts %s above hundreds of weaker matches', async (q, name) => {
    expect((await searchNames(q))[0]).toBe(name);
  });

  test.each([
    ['a typo', 'Eva Falkenbreg', 'Dr. Eva Falkenberg'],
    ['a typo in an unfinished word', 'Eva Flake', 'Dr. Eva Falkenberg'],
    ['a typo beside an unfinished word', 'Erci Lefe', 'Éric Lefèvre'],
    [
      'a typo in each word',
      'Verwaltungsgerciht Kölln',
      'Verwaltungsgericht Köln',
    ],
    ['the wrong city', 'Eva Falkenberg Bad Homburg', 'Dr. Eva Falkenberg'],
    ['the wrong postcode', 'Eva Falkenberg 12345', 'Dr. Eva Falkenberg'],
    [
      'the wrong city after a surname that is a city',
      'Nina Hagen Ulm',
      'Nina Hagen',
    ],
  ])('%s still finds the entry, as similar', async (_error, q, name) => {
    expect((await searchEntries(q))[0]).toMatchObject({ name, similar: true });
  });

  test('a name that sounds alike follows the exact one', async () => {
    expect(await searchEntries('Meier Ulm')).toMatchObject([
      { name: 'Nora Meier', similar: false },
      { name: 'Nora Mayr', similar: true },
    ]);
  });

  test('kind restricts the results', async () => {
    expect(await searchNames('Köln', { kind: 'notary' })).toEqual([
      'Ute Siegel',
    ]);
  });

  test('the pages hold every match exactly once', async () => {
    const pages = await Promise.all(
      range(0, EMPLOYEE_COUNT + 40, 20).map(offset =>
        searchNames('Falkenberg', { offset: String(offset) }),
      ),
    );

    expect(pages.flat()).toHaveLength(EMPLOYEE_COUNT + 1);
    expect(new Set(pages.flat()).size).toBe(EMPLOYEE_COUNT + 1);
  });

  test.each([
    '"Lefevre"',
    "lefevre'",
    'lefevre%',
    'lefevre:* & !(',
    'lefevre\\',
    'eric\u0000\u001blefevre',
  ])('the punctuation in %j has no meaning', async q => {
    expect(await searchNames(q)).toEqual(['Éric Lefèvre']);
  });

  test.each(['', 'e', '%%', '__', ':*', '#court', "' or 1=1 --"])(
    '%j finds nothing',
    async q => {
      expect(await searchEntries(q)).toEqual([]);
    },
  );

  test('a query of 201 characters is refused', async () => {
    expectError(await requestSearch('a'.repeat(201)), 'invalid_value', {
      field: 'q',
    });
  });
});

describe('index maintenance', () => {
  test('a renamed mailbox is found only under its new name', async () => {
    await importMailboxes(backend.context, [
      createLawyer('renamed', 'Ida Quandt'),
    ]);

    await importMailboxes(backend.context, [
      createLawyer('renamed', 'Ida Ypsilanti'),
    ]);

    expect([
      await searchNames('Quandt'),
      await searchNames('Ypsilanti'),
    ]).toEqual([[], ['Ida Ypsilanti']]);
  });

  test('a search during an import sees none of its rows', async () => {
    const records = range(5_001).map(index =>
      createLawyer(`bulk-${index}`, 'Tom Wunderlich'),
    );
    let names: Promise<string[]> | undefined;
    // The import's last step, ANALYZE, waits for this lock.
    const lockHolder = await backend.context.pool.connect();
    await lockHolder.query(
      'begin; lock mailboxes in share update exclusive mode',
    );

    await importMailboxes(backend.context, records, () => {
      names ??= searchNames('Wunderlich').finally(() =>
        lockHolder.release(true),
      );
    });

    expect(await names).toEqual([]);
  });

  test('a closed mailbox is found neither by name nor by SAFE-ID', async () => {
    const { safeId } = await backend.createMailbox({ name: 'Otto Ruhestand' });

    await closeMailbox(backend.context, safeId);

    expect([await searchNames('Ruhestand'), await searchNames(safeId)]).toEqual(
      [[], []],
    );
  });

  test('only a mailbox with a valid certificate is reachable', async () => {
    expect([
      ...(await searchEntries(mailbox.safeId)),
      ...(await searchEntries('Lefevre')),
    ]).toMatchObject([{ reachable: true }, { reachable: false }]);
  });
});

describe('courts', () => {
  test('the list holds every court and nothing else', async () => {
    const expectedCourts = generateCourts().filter(
      ({ kind }) => kind === 'court',
    );

    expect((await requestCourts()).body).toMatchObject(expectedCourts);
  });

  test('the current ETag gives 304', async () => {
    expect((await requestCourts(await getCourtsEtag())).status).toBe(304);
  });

  test('a court that loses its certificate changes the ETag', async () => {
    const court = await backend.createMailbox({
      name: 'Amtsgericht Probe',
      kind: 'court',
    });
    const etag = await getCourtsEtag();

    await revokeCertificate(backend.context, court.credentials.fingerprint);

    expect((await requestCourts(etag)).status).toBe(200);
  });
});

describe('lookup by SAFE-ID', () => {
  test('S9: closed and unknown mailboxes are left out', async () => {
    const closed = await backend.createMailbox();
    await closeMailbox(backend.context, closed.safeId);

    const { body } = await mailbox.request(
      'GET',
      `/directory/entries?safeIds=${closed.safeId},de.brak.mayr,DE.unknown`,
    );

    expect(body).toMatchObject([{ safeId: 'DE.BRAK.mayr' }]);
  });

  test('41 SAFE-IDs are refused', async () => {
    const response = await mailbox.request(
      'GET',
      `/directory/entries?safeIds=${range(41).join()}`,
    );

    expectError(response, 'invalid_value', { field: 'safeIds' });
  });
});
