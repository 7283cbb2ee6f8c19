export interface AesGcmInput {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  iv: Uint8Array;
  additionalData: Uint8Array;
  data: Uint8Array;
}

export interface Sha256Hash {
  update(bytes: Uint8Array): void;
  /** Lower-case hex; finalizes the hash. */
  digestHex(): string;
}

export interface Cryptography {
  getRandomBytes(length: number): Uint8Array;
  /** Resolves with the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(input: AesGcmInput): Promise<Uint8Array>;
  /** Takes the ciphertext followed by the tag; rejects if it is not authentic. */
  decryptAesGcm(input: AesGcmInput): Promise<Uint8Array>;
  createSha256(): Sha256Hash;
  /** RSASSA-PKCS1-v1_5 with a PKCS#8 key ("BEGIN PRIVATE KEY"). */
  signRsaSha256(privateKeyPem: string, data: Uint8Array): Promise<Uint8Array>;
}
