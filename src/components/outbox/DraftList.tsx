import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppSelector } from '../../hooks/useStore';
import { selectDrafts, selectOutbox } from '../../reducers/outbox';
import { BottomSpacer } from '../BottomSpacer';
import { CardSegment } from '../CardSegment';
import { EmptyState } from '../EmptyState';
import { VirtualList } from '../VirtualList';
import { CorruptDraftNotice } from './CorruptDraftNotice';
import { DraftRow } from './DraftRow';

/** The body of the Drafts folder. */
export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const accountId = useActiveAccount().id;
  const drafts = useAppSelector(state => selectDrafts(state, accountId));
  const corruptDraftIds = useAppSelector(
    state => selectOutbox(state, accountId).corruptDraftIds,
  );

  return (
    <VirtualList
      data={drafts}
      keyExtractor={item => item.draftId}
      // An edited draft moves to the top, where it must stay in view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === drafts.length - 1}
          className="mx-4"
        >
          <DraftRow item={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View className="px-4 pt-4">
          {corruptDraftIds.map(draftId => (
            <View key={draftId} className="pb-3">
              <CorruptDraftNotice draftId={draftId} />
            </View>
          ))}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isInList
          icon="file-edit-outline"
          title={t('messages.empty.all.title')}
          text={t('compose.drafts.emptyText')}
        />
      }
      ListFooterComponent={<BottomSpacer hasFloatingButton />}
    />
  );
}
