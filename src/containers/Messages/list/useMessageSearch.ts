import { useDeferredValue, useEffect, useRef, useState } from 'react';

import {
  prepareSearchKeys,
  type SearchKeys,
  searchMessages,
} from '../../../core/mail/messageSearch';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../hooks/useServices';
import type { MailMessage } from '../../../models/mail';

interface SearchResult {
  query: string;
  /** Null while a list that was mounted during a search waits for its rows. */
  messages: MailMessage[] | null;
}

/**
 * Returns the last finished result, so that rows stay while the user types.
 * Null without `input`, and until the first search finishes.
 */
export function useMessageSearch(
  input: string | undefined,
): SearchResult | null {
  const { clock } = useServices();
  const showError = useErrorToast();
  // Keeps the search out of the task that handles the tap or the keystroke.
  const query = useDeferredValue(input);
  const index = useActiveMail(mail =>
    input === undefined ? null : mail.messages,
  );
  const [result, setResult] = useState<SearchResult | null>(
    input === undefined ? null : { query: input, messages: null },
  );
  const keysRef = useRef<SearchKeys>(new Map());
  if (!index && result) {
    setResult(null);
  }

  useEffect(() => {
    const keys = keysRef.current;
    if (!index || query === undefined) {
      keys.clear();
      return undefined;
    }
    const controller = new AbortController();
    const options = { keys, clock, signal: controller.signal };
    searchMessages(index, query, options)
      .then(async messages => {
        setResult({ query, messages });
        if (query === '') {
          await prepareSearchKeys(index, options);
        }
      })
      .catch(showError);
    return () => controller.abort();
  }, [clock, index, query, showError]);

  return result;
}
