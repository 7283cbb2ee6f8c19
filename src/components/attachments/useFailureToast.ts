import { useTranslation } from 'react-i18next';

import { getFileFailure } from '../../core/attachments/errors';
import { CancelledError } from '../../core/state/cancellation';
import { showToast } from '../Toast';

/** A rejection handler for commands on files. A cancel is not an error. */
export function useFailureToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return error => {
    if (!(error instanceof CancelledError)) {
      const failure = getFileFailure(error);
      const title = t(`attachments.failures.${failure}.title`);
      const text = t(`attachments.failures.${failure}.text`);
      showToast({ text: `${title}. ${text}`, isError: true });
    }
  };
}
