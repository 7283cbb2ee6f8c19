import { useDeferredValue, useEffect, useState } from 'react';

import { searchMessages } from '../../../core/mail/messageSearch';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../hooks/useServices';
import type { MailMessage } from '../../../models/mail';

/**
 * Returns the last finished result, so that rows stay while the user types.
 * Null without a `query`, and until the first search finishes.
 */
export function useMessageSearch(
  query: string | undefined,
): MailMessage[] | null {
  const { clock } = useServices();
  const showError = useErrorToast();
  // Keeps the search out of the task that handles the keystroke.
  const deferredQuery = useDeferredValue(query ?? '');
  const index = useActiveMail(mail =>
    query === undefined ? null : mail.messages,
  );
  const [matches, setMatches] = useState<MailMessage[] | null>(null);
  if (!index && matches) {
    setMatches(null);
  }

  useEffect(() => {
    if (!index) {
      return undefined;
    }
    const controller = new AbortController();
    searchMessages(index, deferredQuery, {
      clock,
      signal: controller.signal,
    }).then(setMatches, showError);
    return () => controller.abort();
  }, [clock, deferredQuery, index, showError]);

  return matches;
}
