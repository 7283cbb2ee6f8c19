import type { Folder } from '@siegelpost/contract';
import { useCallback, useMemo, useState } from 'react';

import {
  type FolderNode,
  listFolderNodes,
  omitCollapsedNodes,
} from '../../core/mail/folderTree';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useActiveMail } from '../../hooks/useActiveMail';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { useSelectedFolder } from '../../hooks/useSelectedFolder';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDraftCount } from '../../reducers/outbox';
import { listOpened } from '../../reducers/selection';
import type { FolderRowProps } from './FolderRow';
import { useFolderEditing } from './useFolderEditing';

export interface FolderTree {
  /** Empty until the first sync. */
  rows: FolderRowProps[];
  isEditing: boolean;
  toggleEditing: () => void;
  promptNewFolder: () => void;
}

export function useFolderTree(onFolderOpened?: () => void): FolderTree {
  const dispatch = useAppDispatch();
  const account = useActiveAccount();
  const selectedFolder = useSelectedFolder();
  const isSinglePane = usePaneLayout() === 'single';
  const { promptNewFolder, showFolderMenu } = useFolderEditing();
  const folders = useActiveMail(mail => mail.folders);
  const draftCount = useAppSelector(state =>
    selectDraftCount(state, account.id),
  );
  const collapsedFolderIds = useAppSelector(
    state => state.selection.collapsedFolderIds,
  );
  const [isEditing, setIsEditing] = useState(false);
  const nodes = useMemo(() => listFolderNodes(folders), [folders]);
  // Edit mode replaces the collapse buttons, so it shows every folder.
  const collapsedIds = isEditing ? [] : collapsedFolderIds;
  const visibleNodes = omitCollapsedNodes(nodes, collapsedIds);

  const handleOpen = useCallback(
    ({ id }: Folder) => {
      dispatch(listOpened({ type: 'folder', folderId: id }));
      onFolderOpened?.();
    },
    [dispatch, onFolderOpened],
  );

  const getCount = ({ folder, subtreeUnreadCount }: FolderNode): number => {
    if (folder.type === 'drafts') {
      return draftCount;
    }
    return collapsedIds.includes(folder.id)
      ? subtreeUnreadCount
      : folder.unreadCount;
  };

  return {
    rows: visibleNodes.map((node, index) => ({
      folder: node.folder,
      hasChildren: node.hasChildren,
      depth: node.ancestors.length,
      count: getCount(node),
      isFirst: index === 0,
      // In edit mode, the card ends with "New folder".
      isLast: !isEditing && index === visibleNodes.length - 1,
      isCollapsed: collapsedIds.includes(node.folder.id),
      isSelected: !isSinglePane && node.folder.id === selectedFolder?.id,
      isEditing,
      onOpen: handleOpen,
      onShowMenu: showFolderMenu,
    })),
    isEditing,
    toggleEditing: () => setIsEditing(!isEditing),
    promptNewFolder: () => promptNewFolder(null),
  };
}
