import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { BottomSpacer } from '../../components/BottomSpacer';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { FAILURE_STYLES } from '../../components/mail/failureStyles';
import { NoticeCard } from '../../components/mail/NoticeCard';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { VirtualList } from '../../components/VirtualList';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useActiveMail } from '../../hooks/useActiveMail';
import { useMailboxRefresh } from '../../hooks/useMailboxRefresh';
import { useQueueFailure } from '../../hooks/useQueueFailure';
import type { ScreenProps } from '../../models/navigation';
import { DismissNoticesButton } from './DismissNoticesButton';
import { PendingActionRow } from './PendingActionRow';
import { listQueueRows, type QueueRow } from './queueRows';

const COLUMN_CLASSES = 'w-full max-w-form self-center px-4';

function QueueRowContent({ row }: { row: QueueRow }): ReactNode {
  const { t } = useTranslation();
  switch (row.type) {
    case 'heading':
      return (
        <View className="pb-2 pt-4">
          <SectionLabel
            label={t(`queue.sections.${row.id}`)}
            trailing={row.id === 'notices' && <DismissNoticesButton />}
          />
        </View>
      );
    case 'notice':
      return (
        <View className="pb-2">
          <NoticeCard notice={row.notice} />
        </View>
      );
    case 'action':
      return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <PendingActionRow action={row.action} />
        </CardSegment>
      );
  }
}

function renderRow({ item }: ListRenderItemInfo<QueueRow>): ReactElement {
  return (
    <View className={COLUMN_CLASSES}>
      <QueueRowContent row={item} />
    </View>
  );
}

export function PendingActionsScreen({
  navigation,
}: ScreenProps<'PendingActions'>): ReactNode {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const failure = useQueueFailure();
  const { isRefreshing, startRefresh } = useMailboxRefresh();
  const actions = useActiveMail(mail => mail.pendingActions);
  const notices = useActiveMail(mail => mail.notices);
  const rows = useMemo(
    () => listQueueRows(actions, notices),
    [actions, notices],
  );
  const canRetry = actions.length > 0 || failure !== null;

  return (
    <Screen
      header={
        <Header
          title={t('queue.title')}
          subtitle={account.displayName}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        canRetry && (
          <BottomBar>
            <Button
              icon="refresh"
              label={t('queue.retry')}
              isBusy={isRefreshing}
              onPress={startRefresh}
            />
          </BottomBar>
        )
      }
    >
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          failure && (
            <View className={COLUMN_CLASSES}>
              <Callout
                {...FAILURE_STYLES[failure]}
                title={t(`queue.failures.${failure}.title`)}
                text={t(`queue.failures.${failure}.text`)}
                className="mt-4"
              />
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            isInList
            tone="success"
            icon="check"
            title={t('queue.emptyTitle')}
            text={t('queue.emptyText')}
          />
        }
        ListFooterComponent={<BottomSpacer />}
      />
    </Screen>
  );
}
