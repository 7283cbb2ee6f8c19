import type { FakeMailbox } from '../fakeMailbox';
import type { FakeServer } from '../fakeServer';
import type { ServerRequest, ServerResponse } from '../httpMessages';

export interface PublicCall {
  server: FakeServer;
  request: ServerRequest;
}

export interface MailboxCall extends PublicCall {
  mailbox: FakeMailbox;
}

/** Handlers by `ServerRequest.route`. */
export type Routes<Call = MailboxCall> = Record<
  string,
  (call: Call) => ServerResponse
>;
