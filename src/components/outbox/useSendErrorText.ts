import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SendError } from '../../models/outbox';

export function useSendErrorText(): (error: SendError) => string {
  const { t } = useTranslation();
  return useCallback(
    error =>
      'name' in error
        ? t(`compose.sendErrors.${error.type}`, { name: error.name })
        : t(`compose.sendErrors.${error.type}`),
    [t],
  );
}
