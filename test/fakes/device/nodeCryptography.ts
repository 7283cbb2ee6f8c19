import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  sign,
} from 'node:crypto';

import type { Cryptography } from '../../../src/device/cryptography';
import type { Encoding } from '../../../src/device/encoding';

const TAG_LENGTH = 16;

/** Jest's `toEqual` tells a Buffer from a Uint8Array with the same bytes. */
export function viewAsBytes(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

function viewAsBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function computeSha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

export const nodeCryptography: Cryptography = {
  getRandomBytes: length => viewAsBytes(randomBytes(length)),

  async encryptAesGcm({ key, iv, additionalData, data }) {
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    cipher.setAAD(additionalData);
    return viewAsBytes(
      Buffer.concat([cipher.update(data), cipher.final(), cipher.getAuthTag()]),
    );
  },

  async decryptAesGcm({ key, iv, additionalData, data }) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv, {
      authTagLength: TAG_LENGTH,
    });
    decipher.setAAD(additionalData);
    decipher.setAuthTag(data.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(data.subarray(0, -TAG_LENGTH));
    decipher.final();
    return viewAsBytes(plaintext);
  },

  createSha256() {
    const hash = createHash('sha256');
    return {
      update: bytes => hash.update(bytes),
      digestHex: () => hash.digest('hex'),
    };
  },

  async signRsaSha256(privateKeyPem, data) {
    return viewAsBytes(sign('sha256', data, privateKeyPem));
  },
};

export const nodeEncoding: Encoding = {
  encodeUtf8: text => viewAsBytes(Buffer.from(text, 'utf8')),
  decodeUtf8: bytes => viewAsBuffer(bytes).toString('utf8'),
  encodeBase64: bytes => viewAsBuffer(bytes).toString('base64'),
  decodeBase64: base64 => viewAsBytes(Buffer.from(base64, 'base64')),
};
