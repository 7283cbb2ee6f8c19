import type { ReactNode } from 'react';

import { usePaneLayout } from '../../hooks/usePaneLayout';
import { FolderList } from './FolderList';
import { FolderRail } from './FolderRail';

export function FoldersPane(): ReactNode {
  return usePaneLayout() === 'rail' ? <FolderRail /> : <FolderList />;
}
