import { z } from 'zod';

import {
  DEFAULT_DIRECTORY_PAGE_SIZE,
  MAX_DIRECTORY_PAGE_SIZE,
  MAX_DIRECTORY_QUERY_LENGTH,
} from './limits';
import { createTextSchema } from './text';

export const MAX_DIRECTORY_LOOKUP_COUNT = 40;

export const directoryKindSchema = z.enum([
  'court',
  'lawyer',
  'firm',
  'notary',
  'authority',
]);
export type DirectoryKind = z.infer<typeof directoryKindSchema>;

export const directoryEntrySchema = z.object({
  safeId: z.string(),
  name: z.string(),
  kind: directoryKindSchema,
  firm: z.string().nullable(),
  street: z.string().nullable(),
  postcode: z.string().nullable(),
  city: z.string().nullable(),
  reachable: z.boolean(),
  /** Found only by a guess at the spelling. */
  similar: z.boolean(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const directoryQuerySchema = z.object({
  q: createTextSchema(0, MAX_DIRECTORY_QUERY_LENGTH),
  kind: directoryKindSchema.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_DIRECTORY_PAGE_SIZE)
    .default(DEFAULT_DIRECTORY_PAGE_SIZE),
  offset: z.coerce.number().int().min(0).default(0),
});
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;

export const directoryLookupSchema = z.object({
  safeIds: z
    .string()
    .regex(/^[\w.,-]+$/, 'Expected comma-separated SAFE-IDs')
    .refine(
      safeIds => safeIds.split(',').length <= MAX_DIRECTORY_LOOKUP_COUNT,
      `Expected at most ${MAX_DIRECTORY_LOOKUP_COUNT} SAFE-IDs`,
    )
    .describe(`Up to ${MAX_DIRECTORY_LOOKUP_COUNT}, comma-separated`),
});
