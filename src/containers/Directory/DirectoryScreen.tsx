import {
  directoryKindSchema,
  MAX_DIRECTORY_QUERY_LENGTH,
} from '@siegelpost/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips } from '../../components/FilterChips';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCompose } from '../../hooks/useCompose';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../models/navigation';
import { addRecipients } from '../../reducers/outbox';
import { EntryList } from './EntryList';
import { SelectionBar } from './SelectionBar';
import { useDirectorySearch } from './useDirectorySearch';
import { useRecipientSelection } from './useRecipientSelection';

const FILTERS = ['all', ...directoryKindSchema.options] as const;

export function DirectoryScreen({
  navigation,
  route,
}: ScreenProps<'Directory'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useActiveAccount();
  const { composeNew } = useCompose();
  const draftId = route.params?.draftId;
  const [searchState, search] = useDirectorySearch(account.id);
  const selection = useRecipientSelection(account.id, draftId);

  const { text, kind, status, results } = searchState;
  const isSettled = status === 'loaded' || status === 'offline';
  useAnnouncement(
    isSettled ? t('directory.resultCount', { count: results.length }) : null,
  );

  const confirmSelection = (): void => {
    // A second tap during the transition would close the screen below too.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.goBack();
    if (draftId) {
      dispatch(addRecipients(account.id, draftId, selection.entries));
    } else {
      composeNew(selection.entries);
    }
  };

  return (
    <Screen
      header={
        <Header
          title={t('directory.title')}
          subtitle={account.displayName}
          onBack={() => navigation.goBack()}
        >
          <View className="w-full max-w-[608px] self-center">
            <SearchField
              autoFocus
              label={t('directory.searchLabel')}
              placeholder={t('directory.searchPlaceholder')}
              maxLength={MAX_DIRECTORY_QUERY_LENGTH}
              value={text}
              onChangeText={newText => search.setQuery(newText, kind)}
            />
          </View>
        </Header>
      }
      footer={
        selection.entries.length > 0 && (
          <SelectionBar
            selection={selection}
            label={t(
              draftId ? 'directory.addRecipients' : 'directory.writeMessage',
              { count: selection.entries.length },
            )}
            onConfirm={confirmSelection}
          />
        )
      }
    >
      <View className="w-full max-w-form flex-1 gap-2 self-center pt-3">
        <FilterChips
          label={t('directory.filterLabel')}
          options={FILTERS.map(value => ({
            value,
            label: t(`directory.filters.${value}`),
          }))}
          value={kind ?? 'all'}
          onValueChange={filter =>
            search.setQuery(text, filter === 'all' ? undefined : filter)
          }
        />
        <EntryList
          accountId={account.id}
          search={search}
          searchState={searchState}
          selection={selection}
        />
      </View>
    </Screen>
  );
}
