import type { Folder } from '@siegelpost/contract';
import { foldText } from '@siegelpost/contract/search';
import Fuse from 'fuse.js';

import type { FolderNode } from './folderTree';

/** Allows about one wrong character in four. */
const FUZZY_THRESHOLD = 0.25;

/** Returns the nodes whose name matches `query`, best first. */
export function searchFolderNodes(
  nodes: readonly FolderNode[],
  query: string,
  getName: (folder: Folder) => string,
): FolderNode[] {
  const index = new Fuse(nodes, {
    keys: [{ name: 'name', getFn: node => foldText(getName(node.folder)) }],
    threshold: FUZZY_THRESHOLD,
    ignoreLocation: true,
  });
  return index.search(foldText(query)).map(result => result.item);
}
