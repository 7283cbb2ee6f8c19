import type { ListRenderItem } from '@shopify/flash-list';
import { getLegalDay } from '@siegelpost/contract';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findFolderName } from '../../../components/mail/folderLabels';
import { VirtualList } from '../../../components/VirtualList';
import { getDayPosition } from '../../../core/mail/dayGroups';
import { getReceiptStatus } from '../../../core/mail/receiptStatus';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useMailboxRefresh } from '../../../hooks/useMailboxRefresh';
import { usePaneLayout } from '../../../hooks/usePaneLayout';
import { useQueueFailure } from '../../../hooks/useQueueFailure';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAppSelector } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import { useMessageActions } from '../actions/useMessageActions';
import { DeferredListItem } from './DeferredListItem';
import { ListFooter } from './ListFooter';
import { ListWarnings } from './ListWarnings';
import { RenderQueue } from './renderQueue';
import { useInitialRows } from './useInitialRows';
import type { ListedMessages } from './useListedMessages';
import { useScrollRestoration } from './useScrollRestoration';

/** About one row on each side, which keeps a change of all rows cheap. */
const DRAW_DISTANCE = 150;
/** Fast scrolling fills the pool, and every pooled row renders with new data. */
const MAX_POOLED_ROW_COUNT = 20;

interface MessageListProps extends ListedMessages {
  /** Null outside multi-select mode. */
  checkedIds: ReadonlySet<string> | null;
}

function getMessageId(message: MailMessage): string {
  return message.id;
}

/** Memoized, so that typing in the search field does not render it. */
export const MessageList = memo(function MessageList({
  kind,
  messages,
  searchQuery,
  spansFolders,
  isComplete,
  checkedIds,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const getActions = useMessageActions();
  const scrollProps = useScrollRestoration(messages.length, searchQuery);
  const { isRefreshing, startRefresh } = useMailboxRefresh();
  const today = getLegalDay(useServerTime());
  const isQueueBlocked = useQueueFailure() !== null;
  const isSinglePane = usePaneLayout() === 'single';
  const openMessageId = useAppSelector(state => state.selection.messageId);
  const folders = useActiveMail(mail => mail.folders);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [renderQueue] = useState(() => new RenderQueue());
  const { hasFirstScreen, listProps } = useInitialRows(
    messages,
    scrollProps.initialScrollIndex ?? 0,
  );

  const handleSwipedChange = useCallback((id: string, isSwiped: boolean) => {
    setSwipedId(previousId => {
      const otherId = previousId === id ? null : previousId;
      return isSwiped ? id : otherId;
    });
  }, []);

  const renderItem: ListRenderItem<MailMessage> = ({ item, index }) => (
    <DeferredListItem
      index={index}
      searchQuery={searchQuery}
      startsAsSkeleton={hasFirstScreen}
      renderQueue={renderQueue}
      item={{
        ...getDayPosition(item, messages[index - 1], messages[index + 1]),
        message: item,
        today,
        receiptStatus: getReceiptStatus(item, isQueueBlocked),
        folderName: spansFolders
          ? findFolderName(folders, item.folderId, t)
          : undefined,
        isOpen: !isSinglePane && !checkedIds && item.id === openMessageId,
        isChecked: checkedIds?.has(item.id),
        isSwiped: !checkedIds && item.id === swipedId,
        getActions,
        onSwipedChange: handleSwipedChange,
      }}
    />
  );

  return (
    <VirtualList
      {...scrollProps}
      {...listProps}
      renderItem={renderItem}
      keyExtractor={getMessageId}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      onScroll={() => setSwipedId(null)}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={ListWarnings}
      ListFooterComponent={
        <ListFooter
          kind={kind}
          isEmpty={messages.length === 0}
          isComplete={isComplete}
        />
      }
    />
  );
});
