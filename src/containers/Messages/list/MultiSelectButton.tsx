import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useAppDispatch } from '../../../hooks/useStore';
import { messagesChecked } from '../../../reducers/selection';

export function MultiSelectButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="checkbox-multiple-marked-outline"
      label={t('messages.selection.start')}
      onPress={() => dispatch(messagesChecked([]))}
    />
  );
}
