import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Spinner } from '../../components/Spinner';
import type { DirectorySearch } from '../../core/directory/directorySearch';
import { useErrorText } from '../../hooks/useErrorText';
import type { DirectorySearchState } from '../../models/directory';

interface SearchStatusProps {
  search: DirectorySearch;
  searchState: DirectorySearchState;
  isDirectoryLoaded: boolean;
  hasRows: boolean;
}

/** Loading, failure or emptiness. Below the rows, so that it moves none. */
export function SearchStatus({
  search,
  searchState: { text, kind, status, error },
  isDirectoryLoaded,
  hasRows,
}: SearchStatusProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  if (status === 'loading' || !isDirectoryLoaded) {
    return hasRows ? <Spinner /> : <ListSkeleton rowCount={3} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        tone="danger"
        icon="alert-outline"
        title={t('directory.searchFailed')}
        text={getErrorText(error)}
        onRetry={() => void search.loadNextPage()}
      />
    );
  }
  if (hasRows) {
    return null;
  }
  if (status === 'idle') {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('directory.start.title')}
        text={t('directory.start.text')}
      />
    );
  }
  if (kind && status === 'loaded') {
    const filter = t(`directory.filters.${kind}`);
    return (
      <EmptyState
        icon="filter-outline"
        title={t('directory.noResults.title')}
        text={t('directory.noResults.filteredText', { filter })}
      >
        <Button
          variant="secondary"
          size="small"
          label={t('directory.noResults.searchAllKinds')}
          onPress={() => search.setQuery(text, undefined)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('directory.noResults.title')}
      text={t(
        status === 'offline'
          ? 'directory.noResults.offlineText'
          : 'directory.noResults.text',
      )}
    />
  );
}
