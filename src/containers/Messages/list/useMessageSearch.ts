import { useEffect, useState } from 'react';

import { searchMessages } from '../../../core/mail/messageSearch';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../hooks/useServices';
import type { MailMessage } from '../../../models/mail';

/**
 * Returns the last finished result, so that rows stay while the user types.
 * Null for an empty `query`, and until the first search finishes.
 */
export function useMessageSearch(query: string): MailMessage[] | null {
  const { clock } = useServices();
  const showError = useErrorToast();
  const index = useActiveMail(mail => (query === '' ? null : mail.messages));
  const [matches, setMatches] = useState<MailMessage[] | null>(null);
  if (!index && matches) {
    setMatches(null);
  }

  useEffect(() => {
    if (!index) {
      return undefined;
    }
    const controller = new AbortController();
    searchMessages(index, query, { clock, signal: controller.signal }).then(
      setMatches,
      showError,
    );
    return () => controller.abort();
  }, [clock, index, query, showError]);

  return matches;
}
