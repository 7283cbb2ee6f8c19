import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AuthenticationError,
  isOfflineError,
  isTransientError,
} from '../core/api/errors';
import { StorageError } from '../device/errors';

function getErrorText(error: unknown, t: TFunction): string {
  if (isOfflineError(error)) {
    return t('common.errors.offline');
  }
  if (isTransientError(error)) {
    return t('common.errors.server');
  }
  if (error instanceof AuthenticationError) {
    return t(`common.errors.${error.reason}`);
  }
  if (error instanceof StorageError) {
    return t(`common.errors.${error.kind}`);
  }
  return t('common.errors.unknown');
}

/** Describes the errors that any command can meet, in the user's words. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(error => getErrorText(error, t), [t]);
}
