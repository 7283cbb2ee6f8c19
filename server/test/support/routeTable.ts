import {
  type ErrorCode,
  type SendRequest,
  type UploadStatus,
} from '@siegelpost/contract';

import {
  createSendRequest,
  type TestMailbox,
} from '../../../dev/client/testMailbox';

/** One of each resource that a mailbox owns. */
export interface Resources {
  safeId: string;
  cursor: string;
  inboxId: string;
  emptyFolderId: string;
  pendingMessageId: string;
  trashedMessageId: string;
  attachment: SendRequest['attachments'][number];
  incompleteUploadId: string;
}

export interface RouteCase {
  /** The method and the pattern, as Fastify registers them. */
  route: string;
  /** A request that succeeds for the owner of `resources`. */
  createRequest(resources: Resources): { path: string; body?: unknown };
  /** The error for another mailbox; null if the route takes no such id. */
  foreignError: ErrorCode | null;
}

export function getMethod({ route }: RouteCase): string {
  return route.slice(0, route.indexOf(' '));
}

export async function createResources(
  mailbox: TestMailbox,
): Promise<Resources> {
  const { cursor } = await mailbox.getChanges();
  const attachment = await mailbox.uploadFile(Buffer.from('%PDF'));
  const pending = await mailbox.receiveMessage(mailbox, {
    requestAck: true,
    attachments: [attachment],
  });
  const trashed = await mailbox.sendMessage([mailbox]);
  await mailbox.fetchJson('POST', `/messages/${trashed.id}/trash`, {});
  const upload = await mailbox.fetchJson<UploadStatus>(
    'POST',
    '/attachments?size=1',
  );
  return {
    safeId: mailbox.safeId,
    cursor,
    inboxId: pending.folderId,
    emptyFolderId: (await mailbox.createFolder('Akten')).id,
    pendingMessageId: pending.id,
    trashedMessageId: trashed.id,
    attachment,
    incompleteUploadId: upload.id,
  };
}

function createActionCase(
  action: string,
  createBody: (resources: Resources) => object,
): RouteCase {
  return {
    route: `POST /messages/:id/${action}`,
    createRequest: resources => ({
      path: `/messages/${resources.pendingMessageId}/${action}`,
      body: createBody(resources),
    }),
    foreignError: 'message_missing',
  };
}

/** Every route that needs a session. access.test.ts fails if one is missing. */
export const AUTHENTICATED_ROUTES: RouteCase[] = [
  {
    route: 'DELETE /session',
    createRequest: () => ({ path: '/session' }),
    foreignError: null,
  },
  {
    route: 'GET /folders',
    createRequest: ({ inboxId }) => ({ path: `/folders?parent=${inboxId}` }),
    foreignError: 'not_found',
  },
  {
    route: 'POST /folders',
    createRequest: ({ inboxId }) => ({
      path: '/folders',
      body: { name: 'Fristen', parentId: inboxId },
    }),
    foreignError: 'folder_missing',
  },
  {
    route: 'PATCH /folders/:id',
    createRequest: ({ emptyFolderId }) => ({
      path: `/folders/${emptyFolderId}`,
      body: { name: 'Archiv' },
    }),
    foreignError: 'folder_missing',
  },
  {
    route: 'DELETE /folders/:id',
    createRequest: ({ emptyFolderId }) => ({
      path: `/folders/${emptyFolderId}`,
    }),
    foreignError: 'folder_missing',
  },
  {
    route: 'GET /messages',
    createRequest: ({ inboxId }) => ({
      path: `/messages?folder=${inboxId}&limit=10&cursor=`,
    }),
    foreignError: 'not_found',
  },
  {
    route: 'GET /messages/:id',
    createRequest: ({ pendingMessageId }) => ({
      path: `/messages/${pendingMessageId}`,
    }),
    foreignError: 'not_found',
  },
  {
    route: 'GET /messages/:id/report',
    createRequest: ({ pendingMessageId }) => ({
      path: `/messages/${pendingMessageId}/report`,
    }),
    foreignError: 'not_found',
  },
  {
    route: 'GET /changes',
    createRequest: ({ cursor }) => ({ path: `/changes?since=${cursor}` }),
    foreignError: 'cursor_unknown',
  },
  {
    route: 'POST /messages',
    createRequest: ({ safeId, attachment }) => ({
      path: '/messages',
      body: createSendRequest([{ safeId }], {
        ownReference: '12/27',
        otherReference: '4 O 1/27',
        requestAck: true,
        attachments: [attachment],
      }),
    }),
    foreignError: 'attachment_invalid',
  },
  {
    route: 'POST /messages/:id/settle',
    createRequest: ({ trashedMessageId }) => ({
      path: `/messages/${trashedMessageId}/settle`,
      body: {},
    }),
    // Client ids are scoped to the mailbox; sending.test.ts covers that.
    foreignError: null,
  },
  createActionCase('move', ({ emptyFolderId }) => ({
    folderId: emptyFolderId,
  })),
  createActionCase('trash', () => ({})),
  createActionCase('read', () => ({ read: true })),
  createActionCase('ack/confirm', () => ({ receivedOn: undefined })),
  createActionCase('ack/reject', () => ({ reason: 'Kein Mandat' })),
  {
    route: 'DELETE /messages/:id',
    createRequest: ({ trashedMessageId }) => ({
      path: `/messages/${trashedMessageId}`,
    }),
    foreignError: 'message_missing',
  },
  {
    route: 'POST /attachments',
    createRequest: () => ({ path: '/attachments?size=1', body: Buffer.of(1) }),
    foreignError: null,
  },
  {
    route: 'POST /attachments',
    createRequest: ({ incompleteUploadId }) => ({
      path: `/attachments?id=${incompleteUploadId}&offset=0`,
      body: Buffer.of(1),
    }),
    foreignError: 'not_found',
  },
  {
    route: 'DELETE /attachments',
    createRequest: () => ({ path: '/attachments' }),
    foreignError: null,
  },
  {
    route: 'GET /attachments/:id',
    createRequest: ({ attachment }) => ({
      path: `/attachments/${attachment.id}`,
    }),
    foreignError: 'not_found',
  },
  {
    route: 'GET /directory',
    createRequest: () => ({
      path: '/directory?q=Mustermann&kind=lawyer&limit=5&offset=0',
    }),
    foreignError: null,
  },
  {
    route: 'GET /directory/courts',
    createRequest: () => ({ path: '/directory/courts' }),
    foreignError: null,
  },
  {
    route: 'GET /directory/entries',
    createRequest: ({ safeId }) => ({
      path: `/directory/entries?safeIds=${safeId}`,
    }),
    foreignError: null,
  },
];
