import {
  type Folder,
  isMoveTarget,
  MAX_NAME_LENGTH,
} from '@siegelpost/contract';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card } from '../../../components/Card';
import { getFolderName } from '../../../components/mail/folderLabels';
import { FolderTitle } from '../../../components/mail/FolderTitle';
import { SearchField } from '../../../components/SearchField';
import { CancelButton } from '../../../components/sheets/CancelButton';
import { SheetLayout } from '../../../components/sheets/SheetLayout';
import { useSheetRows } from '../../../components/sheets/useSheetRows';
import { searchFolderNodes } from '../../../core/mail/folderSearch';
import {
  type FolderNode,
  listFolderNodes,
} from '../../../core/mail/folderTree';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { Text } from '../../../styles/Text';

/** A sheet is not virtualized; the filter reaches the remaining folders. */
const MAX_ROW_COUNT = 60;

interface MoveTargetRowProps {
  node: FolderNode;
  isCurrent: boolean;
  /** Filtered rows are out of tree order, so a path replaces the indent. */
  showsPath: boolean;
  onPress: () => void;
}

function MoveTargetRow({
  node: { folder, ancestors },
  isCurrent,
  showsPath,
  onPress,
}: MoveTargetRowProps): ReactNode {
  const { t } = useTranslation();
  const path = ancestors.map(each => getFolderName(each, t)).join(' › ');
  const currentLabel = isCurrent && t('messages.move.currentFolder');
  return (
    <Pressable
      role="button"
      aria-label={compact([
        getFolderName(folder, t),
        path && t('folders.inParent', { name: path }),
        currentLabel,
      ]).join(', ')}
      disabled={isCurrent}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center px-4 py-2 active:bg-inset',
        isCurrent && 'opacity-50',
      )}
    >
      <FolderTitle
        folder={folder}
        depth={showsPath ? 0 : ancestors.length}
        subtitle={compact([currentLabel, showsPath && path]).join(' · ')}
      />
    </Pressable>
  );
}

interface MoveSheetProps {
  messageCount: number;
  /** Undefined if the messages are in different folders. */
  currentFolderId: string | undefined;
  onClose: (target?: Folder) => void;
}

export function MoveSheet({
  messageCount,
  currentFolderId,
  onClose,
}: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const folders = useActiveMail(mail => mail.folders);
  const [input, setInput] = useState('');
  const query = input.trim();
  const tree = useMemo(
    () => listFolderNodes(folders.filter(isMoveTarget)),
    [folders],
  );
  const nodes = query
    ? searchFolderNodes(tree, query, folder => getFolderName(folder, t))
    : tree;
  const shownNodes = useSheetRows(nodes.slice(0, MAX_ROW_COUNT));
  const hiddenCount = nodes.length - MAX_ROW_COUNT;

  return (
    <SheetLayout title={t('messages.move.title', { count: messageCount })}>
      <SearchField
        label={t('messages.move.filter')}
        value={input}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setInput}
      />
      <Card>
        {shownNodes.map(node => (
          <MoveTargetRow
            key={node.folder.id}
            node={node}
            isCurrent={node.folder.id === currentFolderId}
            showsPath={query !== ''}
            onPress={() => onClose(node.folder)}
          />
        ))}
        {nodes.length === 0 && (
          <Text color="muted" className="p-4">
            {t('messages.move.noMatch')}
          </Text>
        )}
        {hiddenCount > 0 && (
          <Text color="muted" className="p-4">
            {t('messages.move.moreFolders', { count: hiddenCount })}
          </Text>
        )}
      </Card>
      <CancelButton onPress={onClose} />
    </SheetLayout>
  );
}
