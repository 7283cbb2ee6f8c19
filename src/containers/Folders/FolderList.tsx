import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSpacer } from '../../components/BottomSpacer';
import { Card } from '../../components/Card';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MailboxWarnings } from '../../components/mail/MailboxWarnings';
import { SyncBanner } from '../../components/mail/SyncBanner';
import { MailboxSwitcher } from '../../components/MailboxSwitcher';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompose } from '../../hooks/useCompose';
import { useMailboxRefresh } from '../../hooks/useMailboxRefresh';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { FolderRow, type FolderRowProps } from './FolderRow';
import { FolderTreeHeading } from './FolderTreeHeading';
import { LastUpdated } from './LastUpdated';
import { NewFolderRow } from './NewFolderRow';
import { OpenReceiptsCard } from './OpenReceiptsCard';
import { useFolderTree } from './useFolderTree';

function renderRow({ item }: ListRenderItemInfo<FolderRowProps>): ReactElement {
  return (
    <View className="px-4">
      <FolderRow {...item} />
    </View>
  );
}

export function FolderList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { composeNew } = useCompose();
  const { isRefreshing, startRefresh } = useMailboxRefresh();
  const isSinglePane = usePaneLayout() === 'single';
  const tree = useFolderTree();

  return (
    <Screen
      header={
        <Header
          content={<MailboxSwitcher />}
          actions={
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      {isSinglePane && <SyncBanner />}
      <VirtualList
        data={tree.rows}
        renderItem={renderRow}
        keyExtractor={row => row.folder.id}
        // A card that appears in the header must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        ListHeaderComponent={
          <View className="gap-3 px-4 pt-4">
            <OpenReceiptsCard />
            <MailboxWarnings />
            <FolderTreeHeading {...tree} />
          </View>
        }
        ListFooterComponent={
          <View className="px-4">
            {tree.isEditing && <NewFolderRow onPress={tree.promptNewFolder} />}
            <Card className="my-3">
              <ListRow
                hasChevron
                icon="account-search-outline"
                title={t('directory.title')}
                onPress={() => navigation.navigate('Directory')}
              />
            </Card>
            <LastUpdated />
            <BottomSpacer hasFloatingButton />
          </View>
        }
      />
      <FloatingButton
        showsLabel
        icon="pencil-outline"
        label={t('folders.compose')}
        variant={isSinglePane ? 'primary' : 'secondary'}
        onPress={() => composeNew()}
      />
    </Screen>
  );
}
