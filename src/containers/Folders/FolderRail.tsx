import type { Folder } from '@siegelpost/contract';
import { partition, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BottomSpacer } from '../../components/BottomSpacer';
import { Header } from '../../components/Header';
import {
  FOLDER_ICONS,
  getFolderName,
} from '../../components/mail/folderLabels';
import { MailboxSwitcher } from '../../components/MailboxSwitcher';
import { Screen } from '../../components/Screen';
import { useSheets } from '../../components/sheets/useSheets';
import { listFolderNodes } from '../../core/mail/folderTree';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useActiveMail } from '../../hooks/useActiveMail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSelectedFolder } from '../../hooks/useSelectedFolder';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDraftCount } from '../../reducers/outbox';
import { listOpened } from '../../reducers/selection';
import { describeFolder } from './folderDescription';
import { FolderSheet } from './FolderSheet';
import { RailItem } from './RailItem';

export function FolderRail(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showSheet } = useSheets();
  const account = useActiveAccount();
  const selectedFolder = useSelectedFolder();
  const listType = useAppSelector(state => state.selection.list.type);
  const folders = useActiveMail(mail => mail.folders);
  const receiptCount = useActiveMail(mail => mail.messages.openReceipts.length);
  const draftCount = useAppSelector(state =>
    selectDraftCount(state, account.id),
  );
  const [customFolders, systemFolders] = partition(
    listFolderNodes(folders).map(node => node.folder),
    folder => folder.type === 'custom',
  );
  const customUnreadCount = sumBy(customFolders, folder => folder.unreadCount);

  const renderFolder = (folder: Folder): ReactNode => {
    const count = folder.type === 'drafts' ? draftCount : folder.unreadCount;
    const isSelected = folder.id === selectedFolder?.id;
    return (
      <RailItem
        key={folder.id}
        icon={FOLDER_ICONS[folder.type]}
        label={getFolderName(folder, t)}
        accessibilityLabel={describeFolder(folder, { count, isSelected }, t)}
        count={count}
        isCountAccented={folder.type === 'inbox'}
        isSelected={isSelected}
        onPress={() =>
          dispatch(listOpened({ type: 'folder', folderId: folder.id }))
        }
      />
    );
  };

  return (
    <Screen header={<Header content={<MailboxSwitcher isCompact />} />}>
      <ScrollView contentContainerClassName="grow pt-3">
        {systemFolders.map(renderFolder)}
        <RailItem
          icon="folder-multiple-outline"
          label={t('folders.allFolders')}
          accessibilityLabel={`${t('folders.allFolders')}, ${t('folders.unreadCount', { count: customUnreadCount })}`}
          count={customUnreadCount}
          isSelected={selectedFolder?.type === 'custom'}
          onPress={() =>
            void showSheet(close => <FolderSheet onClose={close} />)
          }
        />
        {receiptCount > 0 && (
          <RailItem
            isCountAccented
            icon="file-sign"
            label={t('receipts.railLabel')}
            accessibilityLabel={t('receipts.toAnswer', { count: receiptCount })}
            count={receiptCount}
            isSelected={listType === 'openReceipts'}
            onPress={() => dispatch(listOpened({ type: 'openReceipts' }))}
          />
        )}
        <View className="grow" />
        <RailItem
          icon="account-search-outline"
          label={t('directory.title')}
          onPress={() => navigation.navigate('Directory')}
        />
        <RailItem
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <BottomSpacer />
      </ScrollView>
    </Screen>
  );
}
