import { compareFolders, type Folder } from '@siegelpost/contract';
import { groupBy } from 'es-toolkit';

export interface FolderNode {
  folder: Folder;
  /** From the top-level folder down to the parent. */
  ancestors: readonly Folder[];
  hasChildren: boolean;
  /** Unread messages in this folder and in all folders below it. */
  subtreeUnreadCount: number;
}

const ROOT_ID = '';

/** Lists the tree depth first: system folders, then custom folders by name. */
export function listFolderNodes(folders: readonly Folder[]): FolderNode[] {
  const childrenByParentId = groupBy(
    [...folders].sort(compareFolders),
    folder => folder.parentId ?? ROOT_ID,
  );

  function listSubtree(folder: Folder, ancestors: Folder[]): FolderNode[] {
    const descendants = (childrenByParentId[folder.id] ?? []).flatMap(child =>
      listSubtree(child, [...ancestors, folder]),
    );
    const subtreeUnreadCount = descendants.reduce(
      (count, node) => count + node.folder.unreadCount,
      folder.unreadCount,
    );
    const hasChildren = descendants.length > 0;
    return [
      { folder, ancestors, hasChildren, subtreeUnreadCount },
      ...descendants,
    ];
  }

  return (childrenByParentId[ROOT_ID] ?? []).flatMap(folder =>
    listSubtree(folder, []),
  );
}

export function omitCollapsedNodes(
  nodes: readonly FolderNode[],
  collapsedFolderIds: readonly string[],
): FolderNode[] {
  return nodes.filter(
    ({ ancestors }) =>
      !ancestors.some(({ id }) => collapsedFolderIds.includes(id)),
  );
}
