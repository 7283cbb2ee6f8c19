import type { ErrorCode } from '@siegelpost/contract';
import { range } from 'es-toolkit';

import { MINUTE_MS } from '../../../src/constants/time';
import { DraftLockedError } from '../../../src/core/outbox/outboxStore';
import { isEditable } from '../../../src/models/outbox';
import { createErrorResponse } from '../../fakes/server/httpMessages';
import { flushPromises } from '../../support/waiting';
import {
  OutboxFixture,
  SEND_ROUTE,
  SETTLE_ROUTE,
  UPLOAD_ROUTE,
} from './outboxFixture';

let fixture: OutboxFixture;

beforeEach(async () => {
  fixture = await OutboxFixture.create();
});

async function sendUntilTimeout() {
  const outcome = fixture.sendDraft();
  await flushPromises();
  await fixture.device.clock.advance(MINUTE_MS);
  return outcome;
}

describe('a lost reply', () => {
  test('is settled as sent', async () => {
    fixture.server.dropResponses(SEND_ROUTE);

    expect(await fixture.sendDraft()).toBe('sent');
  });

  test('S1: tapping Send again after the reply timed out gives one copy', async () => {
    const { server } = fixture;
    server.holdResponses(SEND_ROUTE);
    const outcome = fixture.sendDraft();
    await flushPromises();
    server.isOffline = true;
    await fixture.device.clock.advance(MINUTE_MS);
    expect(await outcome).toBe('unknown');
    server.isOffline = false;

    expect(await fixture.sendDraft()).toBe('sent');

    expect(server.getRequests(SEND_ROUTE)).toHaveLength(1);
    expect(fixture.listCourtMessages()).toHaveLength(1);
  });

  test('is settled as sent even if the message was deleted since', async () => {
    const { server } = fixture;
    server.interceptRequests(SEND_ROUTE, async (_request, processRequest) => {
      await processRequest();
      server.lawyer.removeMessage(fixture.getItem().id);
      throw new Error('The connection was reset');
    });

    expect(await fixture.sendDraft()).toBe('sent');
  });
});

describe('a lost request', () => {
  test('fails the item under a new id once the old one is void', async () => {
    const { id } = fixture.getItem();
    fixture.server.dropRequests(SEND_ROUTE);

    await fixture.sendDraft();

    expect(fixture.server.lawyer.sendOutcomes.get(id)).toBe('void');
    expect(fixture.getItem().state).toBe('failed');
    expect(fixture.getItem().id).not.toBe(id);
  });

  test('that arrives after the next send delivers no second copy', async () => {
    const releaseRequest = fixture.server.holdRequests(SEND_ROUTE, {
      times: 1,
    });
    expect(await sendUntilTimeout()).toBe('not_sent');
    await fixture.sendDraft();

    releaseRequest();
    await flushPromises();

    expect(fixture.listCourtMessages()).toHaveLength(1);
  });
});

describe('a post that the HTTP stack repeats after it was delivered', () => {
  function refuseRepeatedPost(code: ErrorCode) {
    fixture.server.interceptRequests(SEND_ROUTE, (_request, processRequest) =>
      processRequest().then(() => createErrorResponse(code)),
    );
  }

  test.each(['unauthorized', 'rate_limited'] as const)(
    'is settled as sent if the repeat gets %s',
    async code => {
      refuseRepeatedPost(code);

      expect(await fixture.sendDraft()).toBe('sent');
    },
  );

  test('is unknown if the certificate expired before the repeat', async () => {
    refuseRepeatedPost('certificate_expired');

    expect(await fixture.sendDraft()).toBe('unknown');
  });
});

test('a reconnect settles an item without waiting for the action queue', async () => {
  const { device, mailbox, server } = fixture;
  const { id } = server.lawyer.addMessage({});
  await mailbox.sync.refresh();
  server.interceptRequests(SEND_ROUTE, async (_request, processRequest) => {
    await processRequest();
    device.network.setConnected(false);
    throw new Error('The connection was reset');
  });
  await fixture.sendDraft();
  await mailbox.sync.actions.trashMessages([id]);
  await flushPromises();
  server.holdRequests('POST /messages/:id/trash');

  device.network.setConnected(true);
  await flushPromises();

  expect(fixture.getStatus()).toBe('sent');
});

test('a 5xx is settled before the item reads as not sent', async () => {
  fixture.server.failRequests(SEND_ROUTE, 'internal_error');

  await fixture.sendDraft();

  expect(fixture.server.getRequests(SETTLE_ROUTE)).toHaveLength(1);
  expect(fixture.getItem().error).toEqual({ type: 'server_unavailable' });
});

describe('an item whose delivery is unknown', () => {
  let restoreSettling: () => void;

  beforeEach(async () => {
    fixture.server.dropRequests(SEND_ROUTE, { times: 1 });
    restoreSettling = fixture.server.dropRequests(SETTLE_ROUTE);
    await fixture.sendDraft();
  });

  test('cannot be edited', () => {
    const { outbox, draftId } = fixture;

    expect(() => outbox.drafts.updateDraft(draftId, { body: 'x' })).toThrow(
      DraftLockedError,
    );
  });

  test('cannot be discarded', async () => {
    await expect(
      fixture.outbox.drafts.discardDraft(fixture.draftId),
    ).rejects.toThrow(DraftLockedError);
  });

  test('is only settled, not posted, by another tap', async () => {
    restoreSettling();

    expect(await fixture.sendDraft()).toBe('not_sent');
    expect(fixture.server.getRequests(SEND_ROUTE)).toHaveLength(1);
  });

  test('keeps its id and status through a restart', async () => {
    const { id } = fixture.getItem();

    await fixture.restartApp();

    expect(fixture.getItem().id).toBe(id);
    expect(fixture.getStatus()).toBe('unknown');
  });

  test('is settled by the next sync', async () => {
    restoreSettling();

    await fixture.device.clock.advance(MINUTE_MS);

    expect(fixture.getStatus()).toBe('unsent');
  });
});

describe('a failing disk', () => {
  function failDiskDuring(route: string) {
    fixture.server.interceptRequests(route, (_request, processRequest) => {
      fixture.device.disk.isFailing = true;
      return processRequest();
    });
  }

  test('posts nothing if sending cannot be written', async () => {
    await fixture.attachFiles([{ fileName: 'Berufung.pdf' }]);
    failDiskDuring(UPLOAD_ROUTE);

    await fixture.sendDraft();

    expect(fixture.server.getRequests(SEND_ROUTE)).toEqual([]);
    expect(fixture.getItem().error).toEqual({ type: 'storage' });
  });

  test('does not hide that the backend delivered', async () => {
    failDiskDuring(SEND_ROUTE);

    expect(await fixture.sendDraft()).toBe('sent');
    expect(fixture.getStatus()).toBe('sent');
  });

  test('does not bring a delivered item back as a draft after a restart', async () => {
    failDiskDuring(SEND_ROUTE);
    await fixture.sendDraft();

    await fixture.restartApp();

    expect(fixture.getStatus()).toBe('sent');
  });
});

describe('a restart', () => {
  test('during an upload leaves the item as not sent', async () => {
    await fixture.attachFiles([{ fileName: 'Berufung.pdf' }]);
    fixture.server.holdRequests(UPLOAD_ROUTE);
    void fixture.sendDraft();
    await flushPromises();

    await fixture.restartApp();

    expect(fixture.getStatus()).toBe('unsent');
    expect(fixture.getItem().error).toEqual({ type: 'interrupted' });
  });

  test.each(['error', 'crash_before', 'crash_after'] as const)(
    'after the fault %s at any write of a send ends in exactly one copy',
    async fault => {
      const files = [{ fileName: 'Berufung.pdf' }];
      await fixture.attachFiles(files);
      const initialWriteCount = fixture.device.disk.writeCount;
      await fixture.sendDraft();
      const writeCount = fixture.device.disk.writeCount - initialWriteCount;

      const copyCounts = [];
      for (const writeIndex of range(writeCount)) {
        const run = await OutboxFixture.create();
        await run.attachFiles(files);
        run.device.disk.scheduleFault(fault, writeIndex);
        await Promise.race([run.sendDraft(), run.device.process.exited]);
        run.device.disk.clearFaults();
        await run.restartApp();
        const item = run.findItem();
        if (item && isEditable(item)) {
          await run.sendDraft();
        }
        copyCounts.push(run.listCourtMessages().length);
      }

      expect(new Set(copyCounts)).toEqual(new Set([1]));
    },
  );
});
