import { createPrivateKey } from 'node:crypto';

import { openPkcs12 } from '../../../src/core/enrolment/pkcs12';
import { computeSha256 } from '../../fakes/device/nodeCryptography';
import { OpenSsl } from './openssl';

const PIN = 'Prüfung§ß€1';
const KEY_SIZES = [2048, 3072, 4096];
const FORMATS = [
  { format: 'current', formatOptions: '' },
  { format: 'legacy', formatOptions: '-legacy' },
  { format: 'legacy key only', formatOptions: '-keypbe PBE-SHA1-3DES' },
  {
    format: 'legacy certificate only',
    formatOptions: '-certpbe PBE-SHA1-3DES',
  },
];
const CHAINS = [
  { chain: 'without', chainOptions: '' },
  { chain: 'with', chainOptions: '-certfile authority.pem' },
];

const openssl = new OpenSsl();

function getFingerprint(name: string) {
  return computeSha256(openssl.readCertificate(name).raw);
}

beforeAll(() => {
  openssl.createAuthority('authority');
  for (const keySize of KEY_SIZES) {
    openssl.issueCertificate(
      `rsa${keySize}`,
      'authority',
      `-newkey rsa:${keySize}`,
    );
  }
});

afterAll(() => openssl.removeFiles());

describe.each(FORMATS)('a file in the $format format', ({ formatOptions }) => {
  describe.each(CHAINS)('$chain the chain', ({ chainOptions }) => {
    test.each(KEY_SIZES)('yields its RSA %d certificate and key', keySize => {
      const name = `rsa${keySize}`;
      const file = openssl.exportPkcs12(
        name,
        PIN,
        `${formatOptions} ${chainOptions}`,
      );

      const { fingerprint, privateKeyPem } = openPkcs12(file, PIN);

      expect(fingerprint).toBe(getFingerprint(name));
      const privateKey = createPrivateKey(privateKeyPem);
      expect(openssl.readCertificate(name).checkPrivateKey(privateKey)).toBe(
        true,
      );
    });
  });

  test.each(['', '1234', ' two words ', '判决🔑'])(
    'opens with the PIN %j',
    pin => {
      const file = openssl.exportPkcs12('rsa2048', pin, formatOptions);

      expect(openPkcs12(file, pin).fingerprint).toBe(getFingerprint('rsa2048'));
    },
  );

  test.each(['', 'Prufung§ß€1'])('refuses the wrong PIN %j', pin => {
    const file = openssl.exportPkcs12('rsa2048', PIN, formatOptions);

    expect(() => openPkcs12(file, pin)).toThrow('reason=wrong_pin');
  });
});

test('the private key is PKCS#8, as the signing primitive requires', () => {
  const { privateKeyPem } = openPkcs12(
    openssl.exportPkcs12('rsa2048', PIN),
    PIN,
  );

  expect(privateKeyPem).toContain('BEGIN PRIVATE KEY');
});

test('a certificate signed with RSASSA-PSS keeps its fingerprint', () => {
  openssl.issueCertificate(
    'pss',
    'authority',
    '-newkey rsa:2048 -sha512 -sigopt rsa_padding_mode:pss',
  );

  const { fingerprint } = openPkcs12(openssl.exportPkcs12('pss', PIN), PIN);

  expect(fingerprint).toBe(getFingerprint('pss'));
});

test('a certificate of an elliptic-curve authority opens with its chain', () => {
  openssl.createAuthority(
    'ecAuthority',
    '-newkey ec -pkeyopt ec_paramgen_curve:P-256',
  );
  openssl.issueCertificate('ecSigned', 'ecAuthority', '-newkey rsa:2048');
  const file = openssl.exportPkcs12(
    'ecSigned',
    PIN,
    '-certfile ecAuthority.pem',
  );

  expect(openPkcs12(file, PIN).fingerprint).toBe(getFingerprint('ecSigned'));
});

test('a file with an elliptic-curve key is unsupported', () => {
  openssl.issueCertificate(
    'ec',
    'authority',
    '-newkey ec -pkeyopt ec_paramgen_curve:P-256',
  );
  const file = openssl.exportPkcs12('ec', PIN, '-certfile authority.pem');

  expect(() => openPkcs12(file, PIN)).toThrow('reason=unsupported_file');
});

test.each(['-nokeys', '-nocerts'])(
  'a file exported with %s is unsupported',
  option => {
    const file = openssl.exportPkcs12('rsa2048', PIN, option);

    expect(() => openPkcs12(file, PIN)).toThrow('reason=unsupported_file');
  },
);

test('a truncated file is unsupported', () => {
  const file = openssl.exportPkcs12('rsa2048', PIN).subarray(0, 500);

  expect(() => openPkcs12(file, PIN)).toThrow('reason=unsupported_file');
});
