import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  type KeyObject,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const IV_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = 1 + IV_BYTES;

/**
 * Encrypts stored values under DATA_KEY as version byte, IV, ciphertext, tag.
 * `label` names the column and row. It is authenticated, so a value that is
 * copied to another row does not decrypt.
 */
export class DataCipher {
  private readonly key: KeyObject;

  constructor(dataKey: Buffer) {
    this.key = createSecretKey(dataKey);
  }

  encryptBytes(label: string, plaintext: Buffer): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.key, iv);
    cipher.setAAD(Buffer.from(label));
    return Buffer.concat([
      Buffer.of(FORMAT_VERSION),
      iv,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  decryptBytes(label: string, encrypted: Buffer): Buffer {
    if (encrypted[0] !== FORMAT_VERSION) {
      throw new Error(`Unknown encryption format: version=${encrypted[0]}`);
    }
    const iv = encrypted.subarray(1, HEADER_BYTES);
    const decipher = createDecipheriv(ALGORITHM, this.key, iv, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(label));
    decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
    const plaintext = decipher.update(
      encrypted.subarray(HEADER_BYTES, -TAG_BYTES),
    );
    // GCM emits no further bytes; this call verifies the tag.
    decipher.final();
    return plaintext;
  }

  encryptJson(label: string, value: unknown): Buffer {
    return this.encryptBytes(label, Buffer.from(JSON.stringify(value)));
  }

  decryptJson(label: string, encrypted: Buffer): unknown {
    return JSON.parse(this.decryptBytes(label, encrypted).toString());
  }
}
