import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type {
  AesGcmInput,
  Cryptography,
} from '../../../src/device/cryptography';
import { encoding } from './encoding';

const RSA_ALGORITHM = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  { key, iv, additionalData, data }: AesGcmInput,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey(
    'raw',
    key.slice(),
    'AES-GCM',
    false,
    [operation],
  );
  const output = await crypto.subtle[operation](
    { name: 'AES-GCM', iv: iv.slice(), additionalData: additionalData.slice() },
    cryptoKey,
    data.slice(),
  );
  return new Uint8Array(output);
}

export const cryptography: Cryptography = {
  getRandomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
  encryptAesGcm: input => runAesGcm('encrypt', input),
  decryptAesGcm: input => runAesGcm('decrypt', input),

  // WebCrypto cannot hash incrementally.
  createSha256() {
    const hash = sha256.create();
    return {
      update: bytes => void hash.update(bytes),
      digestHex: () => bytesToHex(hash.digest()),
    };
  },

  async signRsaSha256(privateKeyPem, data) {
    const base64 = privateKeyPem.replace(/-----[A-Z ]+-----|\s/g, '');
    const privateKey = await crypto.subtle.importKey(
      'pkcs8',
      encoding.decodeBase64(base64).slice(),
      RSA_ALGORITHM,
      false,
      ['sign'],
    );
    return new Uint8Array(
      await crypto.subtle.sign(RSA_ALGORITHM, privateKey, data.slice()),
    );
  },
};
