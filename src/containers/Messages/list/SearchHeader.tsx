import { useIsFocused } from '@react-navigation/native';
import { MAX_SUBJECT_LENGTH } from '@siegelpost/contract';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/Header';
import { SearchField } from '../../../components/SearchField';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useAppDispatch } from '../../../hooks/useStore';
import { searchChanged } from '../../../reducers/selection';
import { MultiSelectButton } from './MultiSelectButton';

interface SearchHeaderProps {
  query: string;
  canSelect: boolean;
}

export function SearchHeader({
  query,
  canSelect,
}: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useActiveAccount();

  const handleClose = useCallback(
    () => dispatch(searchChanged(null)),
    [dispatch],
  );
  useBackHandler(useIsFocused() ? handleClose : undefined);

  return (
    <Header
      title={t('messages.search.title')}
      subtitle={account.displayName}
      onClose={handleClose}
      actions={canSelect && <MultiSelectButton />}
    >
      <SearchField
        autoFocus={query === ''}
        label={t('messages.search.field')}
        value={query}
        maxLength={MAX_SUBJECT_LENGTH}
        onChangeText={text => dispatch(searchChanged(text))}
      />
    </Header>
  );
}
