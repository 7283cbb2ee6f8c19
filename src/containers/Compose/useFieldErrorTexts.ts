import {
  getTextLength,
  MAX_BODY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RECIPIENTS,
  MAX_SUBJECT_LENGTH,
} from '@siegelpost/contract';
import { useTranslation } from 'react-i18next';

import {
  type DraftTextField,
  type FieldErrors,
  getFieldErrors,
} from '../../core/outbox/draftValidation';
import { useFormats } from '../../hooks/useFormats';
import type { OutboxItem } from '../../models/outbox';

/** A value over its limit is reported at once, a missing one after Send. */
export function useFieldErrorTexts(
  { draft, error }: Pick<OutboxItem, 'draft' | 'error'>,
  isSubmitted: boolean,
): Record<keyof FieldErrors, string | null> {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const errors = getFieldErrors(draft);

  const getRecipientsError = (): string | null => {
    if (errors.recipients === 'required') {
      return isSubmitted ? t('compose.fieldErrors.recipientRequired') : null;
    }
    if (errors.recipients === 'over_limit') {
      const limit = formatNumber(MAX_RECIPIENTS);
      return t('compose.fieldErrors.tooManyRecipients', { limit });
    }
    const hasUnreachableRecipient =
      error?.type === 'recipient_unreachable' &&
      draft.recipients.some(({ safeId }) => safeId === error.safeId);
    return hasUnreachableRecipient
      ? t('compose.fieldErrors.recipientUnreachable', { name: error.name })
      : null;
  };

  const getLengthError = (
    field: DraftTextField,
    maxLength: number,
  ): string | null =>
    errors[field] === 'over_limit'
      ? t('compose.fieldErrors.tooLong', {
          limit: formatNumber(maxLength),
          length: formatNumber(getTextLength(draft[field])),
        })
      : null;

  return {
    recipients: getRecipientsError(),
    subject:
      isSubmitted && errors.subject === 'required'
        ? t('compose.fieldErrors.subjectRequired')
        : getLengthError('subject', MAX_SUBJECT_LENGTH),
    otherReference: getLengthError('otherReference', MAX_NAME_LENGTH),
    ownReference: getLengthError('ownReference', MAX_NAME_LENGTH),
    body: getLengthError('body', MAX_BODY_LENGTH),
  };
}
