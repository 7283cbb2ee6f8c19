import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useAppDispatch } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import { messagesChecked, multiSelectEnded } from '../../../reducers/selection';

interface MultiSelectHeaderProps {
  messages: readonly MailMessage[];
  checkedCount: number;
}

export function MultiSelectHeader({
  messages,
  checkedCount,
}: MultiSelectHeaderProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useActiveAccount();
  const areAllChecked = checkedCount === messages.length;

  const handleClose = useCallback(
    () => dispatch(multiSelectEnded()),
    [dispatch],
  );
  useBackHandler(useIsFocused() ? handleClose : undefined);

  const handleToggleAll = (): void => {
    dispatch(
      messagesChecked(areAllChecked ? [] : messages.map(({ id }) => id)),
    );
  };

  return (
    <Header
      title={t('common.selectedCount', { count: checkedCount })}
      subtitle={account.displayName}
      onClose={handleClose}
      actions={
        <Button
          variant="link"
          size="small"
          label={t(`messages.selection.${areAllChecked ? 'none' : 'all'}`)}
          onPress={handleToggleAll}
          className="mr-1.5 min-w-11"
        />
      }
    />
  );
}
