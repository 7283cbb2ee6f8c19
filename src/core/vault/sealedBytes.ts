import type { Services } from '../../device/services';

const IV_LENGTH = 12;

export type CryptoServices = Pick<Services, 'cryptography' | 'encoding'>;

interface SealingInput {
  key: Uint8Array;
  /** Authenticated, not stored: the bytes open only in the same context. */
  context: string;
  data: Uint8Array;
}

/** AES-256-GCM. The result is the IV, the ciphertext and the tag. */
export async function sealBytes(
  { cryptography, encoding }: CryptoServices,
  { key, context, data }: SealingInput,
): Promise<Uint8Array> {
  const iv = cryptography.getRandomBytes(IV_LENGTH);
  const ciphertext = await cryptography.encryptAesGcm({
    key,
    iv,
    additionalData: encoding.encodeUtf8(context),
    data,
  });
  const sealed = new Uint8Array(IV_LENGTH + ciphertext.length);
  sealed.set(iv);
  sealed.set(ciphertext, IV_LENGTH);
  return sealed;
}

/** Rejects if `data` was altered, or sealed with another key or context. */
export function unsealBytes(
  { cryptography, encoding }: CryptoServices,
  { key, context, data }: SealingInput,
): Promise<Uint8Array> {
  return cryptography.decryptAesGcm({
    key,
    iv: data.subarray(0, IV_LENGTH),
    additionalData: encoding.encodeUtf8(context),
    data: data.subarray(IV_LENGTH),
  });
}
