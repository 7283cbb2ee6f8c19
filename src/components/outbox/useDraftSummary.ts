import { useTranslation } from 'react-i18next';

import type { Draft } from '../../models/outbox';

/** The two lines that name a draft in a list. */
export function useDraftSummary(draft: Draft): {
  subject: string;
  recipientNames: string;
} {
  const { t } = useTranslation();
  const names = draft.recipients.map(recipient => recipient.displayName);
  return {
    subject: draft.subject.trim() || t('common.noSubject'),
    recipientNames: names.join(', ') || t('compose.drafts.noRecipient'),
  };
}
