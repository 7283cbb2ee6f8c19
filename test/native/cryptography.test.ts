import './support/mockQuickCrypto';

import { generateKeyPairSync, subtle, verify } from 'node:crypto';

import { cryptography } from '../../src/native/cryptography';
import { encoding } from '../../src/native/encoding';

const input = {
  key: new Uint8Array(32).fill(1),
  iv: new Uint8Array(12).fill(2),
  additionalData: new Uint8Array([3]),
  data: new Uint8Array([4, 5, 6]),
};

test('encrypts to the layout of Web Crypto, which the transfer page uses', async () => {
  const { iv, additionalData, data } = input;
  const key = await subtle.importKey('raw', input.key, 'AES-GCM', false, [
    'encrypt',
  ]);
  const expected = await subtle.encrypt(
    { name: 'AES-GCM', iv, additionalData },
    key,
    data,
  );

  expect(await cryptography.encryptAesGcm(input)).toEqual(
    Buffer.from(expected),
  );
});

test.each([0, 3])('decrypts %i encrypted bytes', async length => {
  const plaintext = Buffer.alloc(length, 7);
  const data = await cryptography.encryptAesGcm({ ...input, data: plaintext });

  expect(await cryptography.decryptAesGcm({ ...input, data })).toEqual(
    plaintext,
  );
});

test('rejects a ciphertext under other additional data', async () => {
  const data = await cryptography.encryptAesGcm(input);
  const additionalData = new Uint8Array([9]);

  await expect(
    cryptography.decryptAesGcm({ ...input, data, additionalData }),
  ).rejects.toMatchObject({
    message: expect.stringContaining('unable to authenticate'),
  });
});

test('rejects a truncated tag', async () => {
  const tag = await cryptography.encryptAesGcm({
    ...input,
    data: new Uint8Array(),
  });

  await expect(
    cryptography.decryptAesGcm({ ...input, data: tag.subarray(0, 4) }),
  ).rejects.toThrow(RangeError);
});

test('hashes in parts', () => {
  const hash = cryptography.createSha256();
  hash.update(encoding.encodeUtf8('a'));
  hash.update(encoding.encodeUtf8('bc'));

  expect(hash.digestHex()).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('signs with a PKCS#8 key', async () => {
  const keys = generateKeyPairSync('rsa', { modulusLength: 1024 });
  const pem = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });

  const signature = await cryptography.signRsaSha256(String(pem), input.data);

  expect(verify('sha256', input.data, keys.publicKey, signature)).toBe(true);
});

test('decodes only the viewed part of a buffer', () => {
  const bytes = encoding.encodeUtf8('[Prüfung§ß€1]');

  expect(encoding.decodeUtf8(bytes.subarray(1, -1))).toBe('Prüfung§ß€1');
});
