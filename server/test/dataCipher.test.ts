import { DataCipher } from '../src/encryption/dataCipher';

const cipher = new DataCipher(Buffer.alloc(32, 1));
/** Written by release 1.0.0. Never regenerate it. */
const VERSION_1_VALUE = Buffer.from(
  'AVQ+w9WqGd8rFtDmK25dIov0YGYhBrRog/ErX6h/4W7Z4T/8pKrE',
  'base64',
);

test('a value of format version 1 decrypts', () => {
  expect(cipher.decryptJson('folder-name/1', VERSION_1_VALUE)).toBe('Berufung');
});

test("a value does not decrypt under another row's label", () => {
  expect(() => cipher.decryptJson('folder-name/2', VERSION_1_VALUE)).toThrow(
    'unable to authenticate',
  );
});
