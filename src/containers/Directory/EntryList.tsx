import type { DirectoryEntry } from '@siegelpost/contract';
import { clsx } from 'clsx';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { BottomSpacer } from '../../components/BottomSpacer';
import { CardSegment } from '../../components/CardSegment';
import { SectionLabel } from '../../components/SectionLabel';
import { useSheets } from '../../components/sheets/useSheets';
import type { DirectorySearch } from '../../core/directory/directorySearch';
import { useAppSelector } from '../../hooks/useStore';
import type { DirectorySearchState } from '../../models/directory';
import { selectDirectory } from '../../reducers/directory';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { getListItems, type ListItem } from './listItems';
import { SearchNotices } from './SearchNotices';
import { SearchStatus } from './SearchStatus';
import type { RecipientSelection } from './useRecipientSelection';

/** In screen heights. Small, because each keystroke renders these rows anew. */
const RENDER_WINDOW_SIZE = 3;

interface EntryListProps {
  accountId: string;
  search: DirectorySearch;
  searchState: DirectorySearchState;
  selection: RecipientSelection;
}

export function EntryList({
  accountId,
  search,
  searchState,
  selection,
}: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useSheets();
  const listRef = useRef<FlatList<ListItem>>(null);
  const directory = useAppSelector(state => selectDirectory(state, accountId));
  const items = useMemo(
    () => getListItems(directory, searchState),
    [directory, searchState],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchState.query]);

  const showDetails = async (entry: DirectoryEntry): Promise<void> => {
    const shouldToggle = await showSheet<boolean>(close => (
      <EntrySheet
        accountId={accountId}
        entry={entry}
        status={selection.getStatus(entry)}
        onClose={close}
      />
    ));
    if (shouldToggle) {
      selection.toggleEntry(entry);
    }
  };

  const handleEndReached = (): void => {
    if (searchState.status === 'loaded') {
      void search.loadNextPage();
    }
  };

  const renderItem = ({
    entry,
    section,
    isFirst,
    isLast,
  }: ListItem): ReactElement => (
    <View className={clsx('gap-2', isLast && 'pb-3')}>
      {isFirst && section !== 'results' && (
        <SectionLabel label={t(`directory.sections.${section}`)} />
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <EntryRow
          entry={entry}
          query={searchState.query}
          status={selection.getStatus(entry)}
          isFavourite={directory.favourites.some(
            ({ safeId }) => safeId === entry.safeId,
          )}
          onPress={() => void showDetails(entry)}
          onToggle={() => selection.toggleEntry(entry)}
        />
      </CardSegment>
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={({ entry }) => entry.safeId}
      renderItem={({ item }) => renderItem(item)}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerClassName="px-4"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={0.5}
      onEndReached={handleEndReached}
      ListHeaderComponent={
        <SearchNotices directory={directory} searchState={searchState} />
      }
      ListFooterComponent={
        <>
          <SearchStatus
            search={search}
            searchState={searchState}
            isDirectoryLoaded={directory.isLoaded}
            hasRows={items.length > 0}
          />
          <BottomSpacer />
        </>
      }
    />
  );
}
