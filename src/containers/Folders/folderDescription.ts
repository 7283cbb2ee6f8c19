import type { Folder } from '@siegelpost/contract';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { getFolderName } from '../../components/mail/folderLabels';

interface FolderDetails {
  /** Drafts in the drafts folder, unread messages in any other. */
  count: number;
  isSelected: boolean;
}

/** The accessible name of a folder's button. */
export function describeFolder(
  folder: Folder,
  { count, isSelected }: FolderDetails,
  t: TFunction,
): string {
  const countKey = folder.type === 'drafts' ? 'draftCount' : 'unreadCount';
  return compact([
    getFolderName(folder, t),
    count > 0 && t(`folders.${countKey}`, { count }),
    folder.parentId !== null && t('folders.subfolder'),
    isSelected && t('folders.selected'),
  ]).join(', ');
}
