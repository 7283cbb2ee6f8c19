import QuickCrypto, { Buffer } from 'react-native-quick-crypto';

import type { Cryptography } from '../device/cryptography';

const CIPHER = 'aes-256-gcm';
const TAG_LENGTH = 16;

export const cryptography: Cryptography = {
  getRandomBytes: length => QuickCrypto.randomBytes(length),

  async encryptAesGcm({ key, iv, additionalData, data }) {
    const cipher = QuickCrypto.createCipheriv(CIPHER, key, iv);
    cipher.setAAD(Buffer.from(additionalData));
    return Buffer.concat([
      cipher.update(data),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  async decryptAesGcm({ key, iv, additionalData, data }) {
    // OpenSSL would accept a shorter, and therefore weaker, tag.
    if (data.length < TAG_LENGTH) {
      throw new RangeError(
        `data is shorter than the tag: ${data.length} bytes`,
      );
    }
    const decipher = QuickCrypto.createDecipheriv(CIPHER, key, iv);
    decipher.setAAD(Buffer.from(additionalData));
    decipher.setAuthTag(Buffer.from(data.subarray(-TAG_LENGTH)));
    const plaintext = decipher.update(data.subarray(0, -TAG_LENGTH));
    decipher.final();
    return plaintext;
  },

  createSha256() {
    const hash = QuickCrypto.createHash('sha256');
    return {
      update: bytes => hash.update(bytes),
      digestHex: () => hash.digest('hex'),
    };
  },

  async signRsaSha256(privateKeyPem, data) {
    return QuickCrypto.createSign('sha256').update(data).sign(privateKeyPem);
  },
};
