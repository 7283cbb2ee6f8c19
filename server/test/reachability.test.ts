import { isReachable } from '../src/mailboxes/reachability';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();

test('certificates are looked up by mailbox, however many mailboxes are listed', async () => {
  const { context } = backend;

  const plan = await context.db
    .selectFrom('mailboxes')
    .select(isReachable(context).as('reachable'))
    .explain();

  expect(JSON.stringify(plan)).toContain('(mailbox_id = mailboxes.id)');
});
