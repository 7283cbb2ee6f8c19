import {
  AES,
  Base64,
  CipherParams,
  Hex,
  HmacSHA256,
  NoPadding,
  WordArray,
} from 'crypto-es';

import type { CryptoServices } from '../vault/sealedBytes';

const FORMAT_VERSION = 1;
const IV_LENGTH = 16;
const WRAPPED_KEY_PATTERN = new RegExp(
  `^${FORMAT_VERSION}:([0-9a-f]{32}):([0-9a-f]{64}):([0-9a-f]{64})$`,
);

/**
 * Wraps 32-byte file keys under a mailbox's key: AES-256-CBC, then HMAC-SHA-256.
 * A wrapped key is the text `version:iv:ciphertext:mac`, in hex.
 */
export class FileKeys {
  private readonly encryptionKey: WordArray;
  private readonly macKey: WordArray;

  constructor(
    private readonly services: CryptoServices,
    dataKey: Uint8Array,
  ) {
    const deriveKey = (purpose: string): WordArray =>
      HmacSHA256(`siegelpost-file-key/${purpose}`, new WordArray(dataKey));
    this.encryptionKey = deriveKey('encryption');
    this.macKey = deriveKey('mac');
  }

  wrapKey(fileId: string, fileKey: Uint8Array): string {
    const iv = new WordArray(
      this.services.cryptography.getRandomBytes(IV_LENGTH),
    );
    const { ciphertext } = AES.encrypt(
      new WordArray(fileKey),
      this.encryptionKey,
      { iv, padding: NoPadding },
    );
    const ivHex = iv.toString(Hex);
    const ciphertextHex = String(ciphertext);
    const mac = this.computeMac(fileId, ivHex, ciphertextHex);
    return `${FORMAT_VERSION}:${ivHex}:${ciphertextHex}:${mac}`;
  }

  /** Returns null if `wrappedKey` was altered or belongs to another file. */
  unwrapKey(fileId: string, wrappedKey: string): Uint8Array | null {
    const [, ivHex = '', ciphertextHex = '', mac] =
      WRAPPED_KEY_PATTERN.exec(wrappedKey) ?? [];
    if (mac !== this.computeMac(fileId, ivHex, ciphertextHex)) {
      return null;
    }
    const fileKey = AES.decrypt(
      new CipherParams({ ciphertext: Hex.parse(ciphertextHex) }),
      this.encryptionKey,
      { iv: Hex.parse(ivHex), padding: NoPadding },
    );
    return this.services.encoding.decodeBase64(fileKey.toString(Base64));
  }

  private computeMac(
    fileId: string,
    ivHex: string,
    ciphertextHex: string,
  ): string {
    const message = `${FORMAT_VERSION}:${fileId}:${ivHex}:${ciphertextHex}`;
    return HmacSHA256(message, this.macKey).toString(Hex);
  }
}
