import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { getFolderName } from '../../../components/mail/folderLabels';
import { Spinner } from '../../../components/Spinner';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useMailboxRefresh } from '../../../hooks/useMailboxRefresh';
import { usePaneLayout } from '../../../hooks/usePaneLayout';
import { useSelectedFolder } from '../../../hooks/useSelectedFolder';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { listClosed, searchChanged } from '../../../reducers/selection';
import { MultiSelectButton } from './MultiSelectButton';

export function ListHeader({ canSelect }: { canSelect: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const layout = usePaneLayout();
  const account = useActiveAccount();
  const folder = useSelectedFolder();
  const listType = useAppSelector(state => state.selection.list.type);
  const { isRefreshing, startRefresh } = useMailboxRefresh();
  const folderName = folder
    ? getFolderName(folder, t)
    : t('folders.names.inbox');

  return (
    <Header
      title={listType === 'folder' ? folderName : t('receipts.listTitle')}
      subtitle={layout === 'wide' ? undefined : account.displayName}
      onBack={layout === 'single' ? () => dispatch(listClosed()) : undefined}
      actions={
        <>
          {isRefreshing ? (
            <View className="w-11 items-center">
              <Spinner />
            </View>
          ) : (
            <IconButton
              icon="refresh"
              label={t('messages.refresh')}
              onPress={startRefresh}
            />
          )}
          <IconButton
            icon="magnify"
            label={t('messages.search.open')}
            onPress={() => dispatch(searchChanged(''))}
          />
          {canSelect && <MultiSelectButton />}
        </>
      }
    />
  );
}
