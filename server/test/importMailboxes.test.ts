import { randomUUID } from 'node:crypto';

import { runInTransaction } from '../src/context';
import { closeMailbox } from '../src/mailboxes/closeMailbox';
import { findMailbox, hasSafeId } from '../src/mailboxes/findMailbox';
import {
  importMailboxes,
  type MailboxRecord,
} from '../src/mailboxes/importMailboxes';
import { setUpTestBackend } from './support/setUpTestBackend';
import { waitUntil } from './support/waitUntil';

const backend = setUpTestBackend();

function createRecord(fields: Partial<MailboxRecord> = {}): MailboxRecord {
  return {
    safeId: `DE.${randomUUID()}`,
    name: 'Anna Weiß',
    kind: 'lawyer',
    ...fields,
  };
}

function importRecords(...records: MailboxRecord[]) {
  return importMailboxes(backend.context, records);
}

test('created, updated and unchanged mailboxes are counted', async () => {
  const [renamed, unchanged] = [createRecord(), createRecord()];
  await importRecords(renamed, unchanged);

  const result = await importRecords(
    { ...renamed, name: 'Anna Roth' },
    unchanged,
    createRecord(),
  );

  expect(result).toEqual({
    createdCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
  });
});

test('null clears a field, and an absent field keeps its value', async () => {
  const record = createRecord();
  await importRecords({ ...record, firm: 'Weiß & Roth', city: 'Bonn' });

  await importRecords({ ...record, firm: null });

  expect(await findMailbox(backend.context, record.safeId)).toMatchObject({
    firm: null,
    city: 'Bonn',
  });
});

test('a SAFE-ID in another letter case updates the same mailbox', async () => {
  await importRecords(createRecord({ safeId: 'DE.Case' }));

  await importRecords(createRecord({ safeId: 'de.CASE', name: 'Anna Roth' }));

  expect(await findMailbox(backend.context, 'de.case')).toMatchObject({
    safe_id: 'DE.Case',
    name: 'Anna Roth',
  });
});

test('a closed mailbox does not return to the directory', async () => {
  const mailbox = await backend.createMailbox({ name: 'Quirin Zapf' });
  await closeMailbox(backend.context, mailbox.safeId);

  await importRecords(
    createRecord({ safeId: mailbox.safeId, name: 'Dr. Quirin Zapf' }),
  );

  expect(await mailbox.fetchJson('GET', '/directory?q=Quirin+Zapf')).toEqual(
    [],
  );
});

test('searches and sends continue during an import that changes their mailbox', async () => {
  const mailbox = await backend.createMailbox({ name: 'Xaver Vorher' });
  const lastRecord = createRecord();
  await importRecords(lastRecord);
  const records = [
    createRecord({ safeId: mailbox.safeId, name: 'Xaver Nachher' }),
    ...Array.from({ length: 5_000 }, () => createRecord()),
    { ...lastRecord, name: 'Anna Roth' },
  ];

  // The row lock suspends the import after its first batch.
  const { runningImport } = await runInTransaction(
    backend.context,
    async ({ db }) => {
      await db
        .selectFrom('mailboxes')
        .select('id')
        .where(hasSafeId([lastRecord.safeId]))
        .forUpdate()
        .execute();
      let hasProgress = false;
      const result = importMailboxes(
        backend.context,
        records,
        () => (hasProgress = true),
      );
      await waitUntil(() => hasProgress);

      expect((await mailbox.sendMessage([mailbox])).senderName).toBe(
        'Xaver Vorher',
      );
      expect(
        await mailbox.fetchJson('GET', '/directory?q=Xaver'),
      ).toMatchObject([{ name: 'Xaver Vorher' }]);
      return { runningImport: result };
    },
  );
  await runningImport;

  expect(await mailbox.fetchJson('GET', '/directory?q=Xaver')).toMatchObject([
    { name: 'Xaver Nachher' },
  ]);
});
