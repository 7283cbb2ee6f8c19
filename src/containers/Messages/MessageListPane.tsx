import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips } from '../../components/FilterChips';
import { FloatingButton } from '../../components/FloatingButton';
import { SyncBanner } from '../../components/mail/SyncBanner';
import { DraftList } from '../../components/outbox/DraftList';
import { Screen } from '../../components/Screen';
import { useCompose } from '../../hooks/useCompose';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { useSelectedFolder } from '../../hooks/useSelectedFolder';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { MESSAGE_FILTERS } from '../../models/selection';
import { filterChanged } from '../../reducers/selection';
import { ActionBar } from './actions/ActionBar';
import { useMessageActions } from './actions/useMessageActions';
import { ListHeader } from './list/ListHeader';
import { MessageList } from './list/MessageList';
import { MultiSelectHeader } from './list/MultiSelectHeader';
import { SearchHeader } from './list/SearchHeader';
import { useListedMessages } from './list/useListedMessages';

export function MessageListPane(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const layout = usePaneLayout();
  const { composeNew } = useCompose();
  const getActions = useMessageActions();
  const folder = useSelectedFolder();
  const list = useListedMessages();
  const filter = useAppSelector(state => state.selection.filter);
  const searchQuery = useAppSelector(state => state.selection.searchQuery);
  const checkedIdList = useAppSelector(
    state => state.selection.checkedMessageIds,
  );
  const checkedIds = useMemo(
    () => checkedIdList && new Set(checkedIdList),
    [checkedIdList],
  );
  // An action never reaches a checked message that has left the list.
  const checkedMessages = useMemo(
    () => checkedIds && list.messages.filter(({ id }) => checkedIds.has(id)),
    [checkedIds, list.messages],
  );
  const showsDrafts = folder?.type === 'drafts' && searchQuery === null;

  const renderHeader = (): ReactNode => {
    if (checkedMessages) {
      return (
        <MultiSelectHeader
          messages={list.messages}
          checkedCount={checkedMessages.length}
        />
      );
    }
    const canSelect = list.messages.length > 0;
    return searchQuery === null ? (
      <ListHeader canSelect={canSelect} />
    ) : (
      <SearchHeader query={searchQuery} canSelect={canSelect} />
    );
  };

  return (
    <Screen
      header={renderHeader()}
      footer={
        checkedMessages && (
          <ActionBar
            actions={Object.values(getActions(checkedMessages))}
            isDisabled={checkedMessages.length === 0}
          />
        )
      }
    >
      <SyncBanner />
      {showsDrafts ? (
        <DraftList />
      ) : (
        <>
          <View className="py-2">
            {!list.spansFolders && searchQuery === null && (
              <FilterChips
                label={t('messages.filters.label')}
                options={MESSAGE_FILTERS.map(value => ({
                  value,
                  label: t(`messages.filters.${value}`),
                }))}
                value={filter}
                onValueChange={value => dispatch(filterChanged(value))}
              />
            )}
          </View>
          <MessageList {...list} checkedIds={checkedIds} />
        </>
      )}
      {layout !== 'wide' && !checkedIds && searchQuery === null && (
        <FloatingButton
          icon="pencil-outline"
          label={t('folders.compose')}
          variant={layout === 'single' ? 'primary' : 'secondary'}
          onPress={() => composeNew()}
        />
      )}
    </Screen>
  );
}
