import { z } from 'zod';

export const uuidSchema = z.guid().toLowerCase();

export const safeIdSchema = z
  .string()
  .regex(
    /^[A-Za-z0-9][A-Za-z0-9._-]{0,127}$/,
    'Expected a SAFE-ID: up to 128 letters, digits, dots, hyphens or underscores',
  );

export const sha256Schema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Expected a lower-case hex SHA-256 digest');
