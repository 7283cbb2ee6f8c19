import { z } from 'zod';

import { uuidSchema } from './identifiers';
import { MAX_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

export const folderSchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  name: z.string(),
  type: z.enum(['inbox', 'sent', 'drafts', 'trash', 'custom']),
  unreadCount: z.int(),
});
export type Folder = z.infer<typeof folderSchema>;
export type FolderType = Folder['type'];

export const folderQuerySchema = z.object({ parent: uuidSchema.optional() });

export const folderNameSchema = createTextSchema(1, MAX_NAME_LENGTH).trim();

export const createFolderRequestSchema = z.object({
  name: folderNameSchema,
  parentId: uuidSchema.nullable().default(null),
});

export const renameFolderRequestSchema = z.object({ name: folderNameSchema });

/** Drafts stay on the device, so their folder never holds a message. */
export function isMoveTarget(folder: Pick<Folder, 'type'>): boolean {
  return folder.type !== 'drafts';
}

export function canHaveSubfolders(folder: Pick<Folder, 'type'>): boolean {
  return folder.type !== 'drafts' && folder.type !== 'trash';
}

const TYPE_ORDER: readonly FolderType[] = [
  'inbox',
  'sent',
  'drafts',
  'trash',
  'custom',
];
const nameCollator = new Intl.Collator('de', { numeric: true });

/** Orders system folders first, then custom folders by name. */
export function compareFolders(a: Folder, b: Folder): number {
  return (
    TYPE_ORDER.indexOf(a.type) - TYPE_ORDER.indexOf(b.type) ||
    nameCollator.compare(a.name, b.name)
  );
}
