import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, for tokens, challenges and transfer ids. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** The database stores only this hash. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
