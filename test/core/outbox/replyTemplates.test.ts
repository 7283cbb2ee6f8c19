import { getTextLength, MAX_BODY_LENGTH } from '@siegelpost/contract';

import {
  createForwardTemplate,
  createReplyTemplate,
} from '../../../src/core/outbox/replyTemplates';
import type { MessageFixture } from '../../fakes/server/fakeMailbox';
import { createFakes } from '../../support/testContext';

const { server } = createFakes();
const REFERENCES = { ownReference: '204/26', otherReference: '12 O 4711/26' };

function createOriginal(fields: MessageFixture = {}) {
  const message = server.lawyer.addMessage(fields);
  return { message, content: message, attribution: 'The court wrote:' };
}

describe('the subject', () => {
  test.each([
    'Urteil',
    'Re: Urteil',
    'RE: Urteil',
    'AW: Urteil',
    'WG: Urteil',
    'Fw: Urteil',
    'Fwd: Urteil',
    ' aw:Re[2]: WG : Urteil',
  ])('of "%s" gets exactly one prefix', subject => {
    const original = createOriginal({ subject });

    expect(createReplyTemplate(original).draft?.subject).toBe('Re: Urteil');
    expect(createForwardTemplate(original).draft?.subject).toBe('Fwd: Urteil');
  });

  test.each(['Revision: Begründung', 'WG Sonnenstraße ./. Meier'])(
    '"%s" only resembles a prefix and is kept whole',
    subject => {
      const { draft } = createReplyTemplate(createOriginal({ subject }));

      expect(draft?.subject).toBe(`Re: ${subject}`);
    },
  );

  test('stays within 255 code points', () => {
    const original = createOriginal({ subject: '📎'.repeat(255) });

    expect(createReplyTemplate(original).draft?.subject).toBe(
      `Re: ${'📎'.repeat(250)}…`,
    );
  });
});

describe('the body', () => {
  test('quotes each line of the original', () => {
    const original = createOriginal({ body: 'Guten Tag,\r\n\r\nanbei.' });

    expect(createReplyTemplate(original).draft?.body).toBe(
      '\n\nThe court wrote:\n> Guten Tag,\n>\n> anbei.',
    );
  });

  test('is empty if the original has no text', () => {
    const original = createOriginal({ body: ' ' });

    expect(createReplyTemplate(original).draft?.body).toBe('');
  });

  test('leaves room to write under the longest original', () => {
    const original = createOriginal({ body: 'x\n'.repeat(50_000) });

    const { draft } = createReplyTemplate(original);

    expect(getTextLength(draft?.body ?? '')).toBeLessThan(MAX_BODY_LENGTH);
  });
});

describe('a reply', () => {
  test('goes to the sender', () => {
    const { draft } = createReplyTemplate(createOriginal());

    expect(draft?.recipients).toEqual([server.court.getRecipient()]);
  });

  test('to a sent message goes to its recipients', () => {
    const recipients = [server.colleague.getRecipient()];
    const original = createOriginal({ receivedAt: null, recipients });

    expect(createReplyTemplate(original).draft?.recipients).toEqual(recipients);
  });

  test('keeps our reference as ours and theirs as theirs', () => {
    const { draft } = createReplyTemplate(createOriginal(REFERENCES));

    expect(draft).toMatchObject(REFERENCES);
  });

  test('carries no attachments', () => {
    const original = createOriginal({ files: [{ fileName: 'Urteil.pdf' }] });

    expect(createReplyTemplate(original).attachments).toBeUndefined();
  });
});

test('a forward keeps only our own reference', () => {
  const { draft } = createForwardTemplate(createOriginal(REFERENCES));

  expect(draft?.ownReference).toBe('204/26');
  expect(draft?.otherReference).toBeUndefined();
});
