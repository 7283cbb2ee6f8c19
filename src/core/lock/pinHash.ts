import { Base64, PBKDF2 } from 'crypto-es';

import { APP_PIN_LENGTH } from '../../constants/lock';
import type { CryptoServices } from '../vault/sealedBytes';

const PIN_PATTERN = new RegExp(`^\\d{${APP_PIN_LENGTH}}$`);
const SALT_LENGTH = 16;
const HASH_WORD_COUNT = 8;
/**
 * PBKDF2 blocks the JavaScript thread, and no count would protect six digits
 * from an offline search. The secure store and the attempt limit do that.
 */
const ITERATION_COUNT = 1_000;

/** PBKDF2-HMAC-SHA256; `salt` and `hash` are base64. */
export interface PinHash {
  salt: string;
  hash: string;
  iterationCount: number;
}

function deriveHash(pin: string, salt: string, iterationCount: number): string {
  return PBKDF2(pin, Base64.parse(salt), {
    keySize: HASH_WORD_COUNT,
    iterations: iterationCount,
  }).toString(Base64);
}

export function hashPin(
  { cryptography, encoding }: CryptoServices,
  pin: string,
): PinHash {
  if (!PIN_PATTERN.test(pin)) {
    throw new RangeError(`pin must be exactly ${APP_PIN_LENGTH} digits`);
  }
  const salt = encoding.encodeBase64(cryptography.getRandomBytes(SALT_LENGTH));
  const hash = deriveHash(pin, salt, ITERATION_COUNT);
  return { salt, hash, iterationCount: ITERATION_COUNT };
}

export function matchesPinHash(
  pin: string,
  { salt, hash, iterationCount }: PinHash,
): boolean {
  return deriveHash(pin, salt, iterationCount) === hash;
}
