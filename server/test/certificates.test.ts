import {
  createAuthority,
  issueCertificate,
} from '../../dev/certificates/certificates';
import { TestMailbox } from '../../dev/client/testMailbox';
import { buildServer } from '../src/buildServer';
import {
  addCertificate,
  revokeCertificate,
} from '../src/certificates/certificates';
import { TrustedAuthorities } from '../src/certificates/trustedAuthorities';
import { HOUR_MS } from '../src/durations';
import { resolveRecipients } from '../src/sending/participants';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
// Its name equals that of the trusted authority; only its key differs.
const otherAuthority = createAuthority();
const otherCredentials = issueCertificate(otherAuthority, {
  commonName: 'Other',
});
let mailbox: TestMailbox;

beforeEach(async () => {
  mailbox = await backend.createMailbox();
});

function addToMailbox(pem: string, context = backend.context) {
  return addCertificate(context, mailbox.safeId, pem);
}

function createContextTrusting(pem: string) {
  return { ...backend.context, authorities: new TrustedAuthorities(pem) };
}

describe('addCertificate', () => {
  test('lets a renewed certificate open the same mail', async () => {
    const { id } = await mailbox.sendMessage([mailbox]);
    const credentials = backend.issueCredentials();
    const renewed = new TestMailbox(backend.url, mailbox.safeId, credentials);

    await addToMailbox(credentials.certificatePem);

    await renewed.signIn();
    expect(await renewed.listMessages('sent')).toMatchObject([{ id }]);
  });

  test('accepts any of several trusted authorities', async () => {
    const context = createContextTrusting(
      backend.authority.certificatePem + otherAuthority.certificatePem,
    );

    const added = await addToMailbox(otherCredentials.certificatePem, context);

    expect(added.fingerprint).toBe(otherCredentials.fingerprint);
  });

  test("refuses an issuer that has only the authority's name", async () => {
    await expect(addToMailbox(otherCredentials.certificatePem)).rejects.toThrow(
      'not signed by a valid authority',
    );
  });

  test('refuses a certificate of an expired authority', async () => {
    const { certificatePem } = backend.issueCredentials({
      notAfter: new Date('2200-01-01'),
    });
    backend.clock.set(new Date('2199-01-01'));

    await expect(addToMailbox(certificatePem)).rejects.toThrow(
      'not signed by a valid authority',
    );
  });

  test.each([
    ['expired at', { notAfter: new Date(Date.now() - HOUR_MS) }],
    ['not valid before', { notBefore: new Date(Date.now() + HOUR_MS) }],
    ['at least 2048 bits', { keyBits: 1024, privateKeyPem: undefined }],
  ])('refuses a certificate with "%s"', async (message, options) => {
    const { certificatePem } = backend.issueCredentials(options);

    await expect(addToMailbox(certificatePem)).rejects.toThrow(message);
  });

  test("refuses the authority's own certificate", async () => {
    await expect(
      addToMailbox(backend.authority.certificatePem),
    ).rejects.toThrow('self-signed');
  });

  test('refuses a file without a certificate', async () => {
    await expect(
      addToMailbox(mailbox.credentials.privateKeyPem),
    ).rejects.toThrow('not a PEM certificate');
  });
});

describe('revokeCertificate', () => {
  test('ends the sessions of every mailbox that the certificate opens', async () => {
    const { credentials } = mailbox;
    const { safeId } = await backend.createMailbox({ kind: 'firm' });
    await addCertificate(backend.context, safeId, credentials.certificatePem);
    const firm = new TestMailbox(backend.url, safeId, credentials);
    await firm.signIn();

    await revokeCertificate(backend.context, credentials.fingerprint);

    expectError(
      await mailbox.request('GET', '/folders'),
      'certificate_revoked',
    );
    expectError(await firm.request('GET', '/folders'), 'certificate_revoked');
  });

  test('is permanent', async () => {
    await revokeCertificate(backend.context, mailbox.credentials.fingerprint);

    await expect(
      addToMailbox(mailbox.credentials.certificatePem),
    ).rejects.toThrow('was revoked');
  });
});

describe('after its authority is removed from TRUSTED_CA_FILE', () => {
  test('a session is refused', async () => {
    const app = await buildServer(
      createContextTrusting(otherAuthority.certificatePem),
    );

    const response = await app.inject({
      url: '/folders',
      headers: { authorization: `Bearer ${mailbox.token}` },
    });

    expect(response.statusCode).toBe(401);
  });

  test('a mailbox is unreachable', async () => {
    const context = createContextTrusting(otherAuthority.certificatePem);

    await expect(resolveRecipients(context, [mailbox])).rejects.toMatchObject({
      body: { code: 'recipient_unreachable' },
    });
  });
});
