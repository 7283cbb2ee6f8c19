import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CancelButton } from '../../components/sheets/CancelButton';
import { SheetLayout } from '../../components/sheets/SheetLayout';
import {
  FIRST_SCREEN_ROW_COUNT,
  useSheetRows,
} from '../../components/sheets/useSheetRows';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { FolderRow } from './FolderRow';
import { FolderTreeHeading } from './FolderTreeHeading';
import { LastUpdated } from './LastUpdated';
import { NewFolderRow } from './NewFolderRow';
import { useFolderTree } from './useFolderTree';

/** The whole folder tree, for which the rail has no room. */
export function FolderSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const tree = useFolderTree(onClose);
  const rows = useSheetRows(tree.rows);
  const deferredIsEditing = useDeferredValue(tree.isEditing);
  return (
    <SheetLayout title={t('folders.allFolders')} text={account.displayName}>
      <View>
        <FolderTreeHeading {...tree} />
        {rows.map((row, index) => (
          <FolderRow
            key={row.folder.id}
            {...row}
            isEditing={
              index < FIRST_SCREEN_ROW_COUNT
                ? tree.isEditing
                : deferredIsEditing
            }
          />
        ))}
        {tree.isEditing && <NewFolderRow onPress={tree.promptNewFolder} />}
      </View>
      <LastUpdated />
      <CancelButton label={t('common.close')} onPress={onClose} />
    </SheetLayout>
  );
}
