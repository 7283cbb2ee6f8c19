import { range } from 'es-toolkit';

import { StorageError } from '../../../src/device/errors';
import { flushPromises } from '../../support/waiting';
import { createAttachments } from './draftAttachments';
import { OutboxFixture } from './outboxFixture';

let fixture: OutboxFixture;

beforeEach(async () => {
  fixture = await OutboxFixture.create();
});

function typeBody(text: string) {
  for (const length of range(1, text.length + 1)) {
    const body = text.slice(0, length);
    fixture.outbox.drafts.updateDraft(fixture.draftId, { body });
  }
}

describe('typing', () => {
  test('is published synchronously', () => {
    typeBody('Frist');

    expect(fixture.getItem().draft.body).toBe('Frist');
  });

  test('S4: the draft is whole after the app is killed', async () => {
    typeBody('Namens des Klägers');
    await flushPromises();

    await fixture.restartApp();

    expect(fixture.getItem().draft).toMatchObject({
      subject: 'Berufung',
      body: 'Namens des Klägers',
    });
  });

  test('faster than the disk is coalesced into one write', async () => {
    const setMany = jest.spyOn(fixture.device.keyValueStore, 'setMany');

    typeBody('Namens des Klägers');
    await flushPromises();

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('does not rewrite a list of 1,000 attachments', async () => {
    const { drafts } = fixture.outbox;
    const attachments = createAttachments(range(1_000).map(n => `${n}.pdf`));
    fixture.draftId = drafts.createDraft({ attachments });
    await drafts.saveDraft(fixture.draftId);
    const setMany = jest.spyOn(fixture.device.keyValueStore, 'setMany');

    typeBody('x');
    await flushPromises();

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(1_000);
  });
});

test('an untouched draft is not stored', async () => {
  const draftId = fixture.outbox.drafts.createDraft({});
  await flushPromises();

  await fixture.restartApp();

  expect(fixture.findItem(draftId)).toBeUndefined();
});

test('a recipient is added only once', () => {
  const { court, colleague } = fixture.server;

  fixture.outbox.drafts.addRecipients(fixture.draftId, [
    court.getDirectoryEntry(),
    colleague.getDirectoryEntry(),
  ]);

  expect(fixture.getItem().draft.recipients).toEqual([
    court.getRecipient(),
    colleague.getRecipient(),
  ]);
});

test('nothing of a draft is readable on disk', async () => {
  typeBody('Geheimtext');
  await fixture.attachFiles([
    { fileName: 'Geheimname.txt', content: 'Geheim' },
  ]);
  await fixture.device.files.remove('/tmp');

  expect(fixture.device.dumpStorage()).not.toMatch(/Geheim|Berufung|Köln/);
});

test('discarding deletes the draft and its files', async () => {
  await fixture.attachFiles([{ fileName: 'Berufung.pdf' }]);

  await fixture.outbox.drafts.discardDraft(fixture.draftId);

  expect(fixture.listSealedPaths()).toEqual([]);
  await fixture.restartApp();
  expect(fixture.findItem()).toBeUndefined();
});

describe('on a full disk', () => {
  beforeEach(async () => {
    fixture.device.disk.isFull = true;
    typeBody('Frist');
    await flushPromises();
  });

  test('typed text is kept and marked as not saved', () => {
    expect(fixture.getItem()).toMatchObject({
      draft: { body: 'Frist' },
      saveFailure: 'disk_full',
    });
  });

  test('the next write that succeeds stores all changes', async () => {
    fixture.device.disk.clearFaults();

    fixture.outbox.drafts.updateDraft(fixture.draftId, { requestAck: true });
    await flushPromises();

    expect(fixture.getItem().saveFailure).toBeNull();
    await fixture.restartApp();
    expect(fixture.getItem().draft.body).toBe('Frist');
  });

  test('the write is repeated when the app goes to the background', async () => {
    fixture.device.disk.clearFaults();

    fixture.mailbox.stop();
    await flushPromises();
    await fixture.restartApp();

    expect(fixture.getItem().draft.body).toBe('Frist');
  });

  test('the draft can still be discarded', async () => {
    await fixture.outbox.drafts.discardDraft(fixture.draftId);

    await fixture.restartApp();
    expect(fixture.findItem()).toBeUndefined();
  });

  test('a discard that fails does not look done', async () => {
    fixture.device.disk.isFailing = true;

    await expect(
      fixture.outbox.drafts.discardDraft(fixture.draftId),
    ).rejects.toThrow(StorageError);

    expect(fixture.getStatus()).toBe('draft');
  });
});

describe('a corrupt record', () => {
  async function corruptAndRestart(recordType: 'item' | 'attachments') {
    const { accountId } = fixture.mailbox.context;
    fixture.device.keyValueStore.rows.set(
      `mailbox/${accountId}/outbox/${recordType}/${fixture.draftId}`,
      '1:1:AAAA',
    );
    await fixture.restartApp();
  }

  test('takes no other draft with it', async () => {
    const otherDraftId = await fixture.storeDraft({ subject: 'Replik' });

    await corruptAndRestart('item');

    expect(fixture.findItem(otherDraftId)?.draft.subject).toBe('Replik');
  });

  test('of the attachment list leaves the text of its draft', async () => {
    await corruptAndRestart('attachments');

    expect(fixture.getItem().draft.subject).toBe('Berufung');
  });

  describe.each(['item', 'attachments'] as const)('of type %s', recordType => {
    test('is reported', async () => {
      await corruptAndRestart(recordType);

      const { corruptDraftIds } = fixture.outbox.getSnapshot();
      expect(corruptDraftIds).toEqual([fixture.draftId]);
    });

    test('is not reported again once dismissed', async () => {
      await corruptAndRestart(recordType);

      await fixture.outbox.dismissCorruptDraft(fixture.draftId);
      await fixture.restartApp();

      expect(fixture.outbox.getSnapshot().corruptDraftIds).toEqual([]);
    });
  });

  test('is no longer reported once its draft is sent', async () => {
    await corruptAndRestart('attachments');

    await fixture.sendDraft();

    expect(fixture.outbox.getSnapshot().corruptDraftIds).toEqual([]);
  });
});
