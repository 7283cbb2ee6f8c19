import type { Folder, Recipient } from '@siegelpost/contract';

import type { MailMessage } from '../../../src/models/mail';
import { createFakes } from '../../support/testContext';

const { server } = createFakes();

export function createMessage(fields: Partial<MailMessage> = {}): MailMessage {
  return server.lawyer.addMessage(fields);
}

export function createOutgoingMessage(
  recipients: Partial<Recipient>[],
): MailMessage {
  return createMessage({
    receivedAt: null,
    recipients: recipients.map(fields => ({
      ...server.colleague.getRecipient(),
      ...fields,
    })),
  });
}

/** The name doubles as the id. */
export function createFolder(
  name: string,
  fields: Partial<Folder> = {},
): Folder {
  return {
    id: name,
    name,
    parentId: null,
    type: 'custom',
    unreadCount: 0,
    ...fields,
  };
}
