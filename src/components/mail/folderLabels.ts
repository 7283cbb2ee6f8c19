import type { Folder, FolderType } from '@siegelpost/contract';
import type { TFunction } from 'i18next';

import type { IconName } from '../../styles/Icon';

export const FOLDER_ICONS: Record<FolderType, IconName> = {
  inbox: 'inbox-outline',
  sent: 'send-outline',
  drafts: 'file-edit-outline',
  trash: 'trash-can-outline',
  custom: 'folder-outline',
};

/** System folders are named in the app's language, not the backend's. */
export function getFolderName(folder: Folder, t: TFunction): string {
  return folder.type === 'custom'
    ? folder.name
    : t(`folders.names.${folder.type}`);
}

export function findFolderName(
  folders: readonly Folder[],
  folderId: string,
  t: TFunction,
): string {
  const folder = folders.find(({ id }) => id === folderId);
  return folder ? getFolderName(folder, t) : t('folders.names.deleted');
}
