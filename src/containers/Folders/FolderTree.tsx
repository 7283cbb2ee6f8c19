import type { Folder } from '@siegelpost/contract';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotLoadedState } from '../../components/mail/NotLoadedState';
import { SectionLabel } from '../../components/SectionLabel';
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
import { FolderRow } from './FolderRow';
import { useFolderEditing } from './useFolderEditing';

interface FolderTreeProps {
  onFolderOpened?: () => void;
}

export function FolderTree({ onFolderOpened }: FolderTreeProps): ReactNode {
  const { t } = useTranslation();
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

  if (nodes.length === 0) {
    return <NotLoadedState />;
  }
  return (
    <View className="-mt-3">
      <SectionLabel
        label={t('folders.title')}
        trailing={
          <Button
            variant="link"
            size="small"
            label={isEditing ? t('folders.done') : t('folders.edit')}
            accessibilityLabel={
              isEditing ? undefined : t('folders.editFolders')
            }
            onPress={() => setIsEditing(!isEditing)}
            className="min-w-11"
          />
        }
      />
      <Card>
        {omitCollapsedNodes(nodes, collapsedIds).map(node => (
          <FolderRow
            key={node.folder.id}
            folder={node.folder}
            hasChildren={node.hasChildren}
            depth={node.ancestors.length}
            count={getCount(node)}
            isCollapsed={collapsedIds.includes(node.folder.id)}
            isSelected={!isSinglePane && node.folder.id === selectedFolder?.id}
            isEditing={isEditing}
            onOpen={handleOpen}
            onShowMenu={showFolderMenu}
          />
        ))}
        {isEditing && (
          <ListRow
            icon="folder-plus-outline"
            color="attention"
            title={t('folders.newFolder')}
            onPress={() => promptNewFolder(null)}
          />
        )}
      </Card>
    </View>
  );
}
