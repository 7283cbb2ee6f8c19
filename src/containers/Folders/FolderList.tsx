import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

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
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompose } from '../../hooks/useCompose';
import { useMailboxRefresh } from '../../hooks/useMailboxRefresh';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { FolderTree } from './FolderTree';
import { LastUpdated } from './LastUpdated';
import { OpenReceiptsCard } from './OpenReceiptsCard';

export function FolderList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { composeNew } = useCompose();
  const { isRefreshing, startRefresh } = useMailboxRefresh();
  const isSinglePane = usePaneLayout() === 'single';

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
      <ScrollView
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />
        }
      >
        <View className="gap-3 px-4 pt-4">
          <OpenReceiptsCard />
          <MailboxWarnings />
          <FolderTree />
          <Card>
            <ListRow
              hasChevron
              icon="account-search-outline"
              title={t('directory.title')}
              onPress={() => navigation.navigate('Directory')}
            />
          </Card>
          <LastUpdated />
        </View>
        <BottomSpacer hasFloatingButton />
      </ScrollView>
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
