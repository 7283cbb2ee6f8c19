import { useCallback } from 'react';

import { showToast } from '../components/Toast';
import { CancelledError } from '../core/state/cancellation';
import { useErrorText } from './useErrorText';

/** A rejection handler for commands that have no field to show their error at. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback(
    error => {
      if (!(error instanceof CancelledError)) {
        showToast({ text: getErrorText(error), isError: true });
      }
    },
    [getErrorText],
  );
}
