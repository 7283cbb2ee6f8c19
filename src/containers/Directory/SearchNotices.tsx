import { countConfusableCourts } from '@siegelpost/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { useAppSelector } from '../../hooks/useStore';
import type {
  DirectorySearchState,
  DirectoryState,
} from '../../models/directory';
import { selectIsOffline } from '../../reducers/connection';

interface SearchNoticesProps {
  directory: DirectoryState;
  searchState: DirectorySearchState;
}

/** What the lawyer must know before reading the results. */
export function SearchNotices({
  directory,
  searchState: { results, status },
}: SearchNoticesProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  const lacksCourts = directory.isLoaded && directory.courts.length === 0;
  const confusableCount = countConfusableCourts(results);

  return (
    <>
      {(status === 'offline' || (status === 'idle' && isOffline)) && (
        <Callout
          isAlert
          tone="info"
          icon="cloud-off-outline"
          title={t('directory.offline.title')}
          text={t(
            lacksCourts
              ? 'directory.offline.withoutCourtsText'
              : 'directory.offline.text',
          )}
          className="mb-3"
        />
      )}
      {confusableCount > 0 && (
        <Callout
          isAlert
          tone="info"
          icon="information-outline"
          text={t(
            confusableCount === 2
              ? 'directory.twoConfusableCourts'
              : 'directory.severalConfusableCourts',
          )}
          className="mb-3"
        />
      )}
    </>
  );
}
