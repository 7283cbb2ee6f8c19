import { canHaveSubfolders, type Folder } from '@siegelpost/contract';
import { clsx } from 'clsx';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CardSegment } from '../../components/CardSegment';
import { IconButton } from '../../components/IconButton';
import { getFolderName } from '../../components/mail/folderLabels';
import { FolderTitle } from '../../components/mail/FolderTitle';
import type { FolderNode } from '../../core/mail/folderTree';
import { useAppDispatch } from '../../hooks/useStore';
import { folderCollapseToggled } from '../../reducers/selection';
import { CountBadge } from './CountBadge';
import { describeFolder } from './folderDescription';

export interface FolderRowProps extends Pick<
  FolderNode,
  'folder' | 'hasChildren'
> {
  depth: number;
  count: number;
  isFirst: boolean;
  isLast: boolean;
  isCollapsed: boolean;
  isSelected: boolean;
  isEditing: boolean;
  onOpen: (folder: Folder) => void;
  onShowMenu: (folder: Folder) => void;
}

export const FolderRow = memo(function FolderRow({
  folder,
  hasChildren,
  depth,
  count,
  isFirst,
  isLast,
  isCollapsed,
  isSelected,
  isEditing,
  onOpen,
  onShowMenu,
}: FolderRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = getFolderName(folder, t);
  const hasMenu = canHaveSubfolders(folder);
  const hasTrailingButton = isEditing ? hasMenu : hasChildren;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View
        className={clsx(
          'flex-row items-center',
          isSelected ? 'bg-attention-tint' : 'bg-surface',
          hasTrailingButton && 'pr-1.5',
        )}
      >
        <Pressable
          role="button"
          aria-label={describeFolder(folder, { count, isSelected }, t)}
          onPress={() => onOpen(folder)}
          onLongPress={hasMenu ? () => onShowMenu(folder) : undefined}
          className={clsx(
            'min-h-[52px] flex-1 flex-row items-center gap-2 py-2 pl-4 active:opacity-50',
            !hasTrailingButton && 'pr-4',
          )}
        >
          <FolderTitle
            folder={folder}
            depth={depth}
            isBold={count > 0 && folder.type !== 'drafts'}
          />
          <CountBadge count={count} isAccented={folder.type === 'inbox'} />
        </Pressable>
        {!isEditing && hasChildren && (
          <IconButton
            icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
            color="muted"
            label={t('folders.subfoldersOf', { name })}
            isExpanded={!isCollapsed}
            onPress={() => dispatch(folderCollapseToggled(folder.id))}
          />
        )}
        {isEditing && hasMenu && (
          <IconButton
            icon="dots-vertical"
            color="attention"
            label={t('folders.optionsFor', { name })}
            onPress={() => onShowMenu(folder)}
          />
        )}
      </View>
    </CardSegment>
  );
}, isEqual);
