import { useEffect, useState } from 'react';

import { isOfflineError } from '../../../core/api/errors';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { MessageContent } from '../../../models/mail';
import { selectIsOffline } from '../../../reducers/connection';
import { loadMessageContent, readCachedContent } from '../../../reducers/mail';

export type ContentState =
  | { status: 'loading' }
  | { status: 'loaded'; content: MessageContent }
  | { status: 'offline' }
  | { status: 'failed'; error: unknown };

async function settleContent(
  request: Promise<MessageContent | null>,
): Promise<ContentState> {
  try {
    const content = await request;
    return content ? { status: 'loaded', content } : { status: 'offline' };
  } catch (error) {
    return isOfflineError(error)
      ? { status: 'offline' }
      : { status: 'failed', error };
  }
}

/**
 * Loads the body and the attachment list. Offline it reads only the cache, and
 * loads again on reconnect. The caller must be keyed by `messageId`.
 */
export function useMessageContent(messageId: string): {
  state: ContentState;
  retryLoad: () => void;
} {
  const dispatch = useAppDispatch();
  const { id: accountId } = useActiveAccount();
  const isOffline = useAppSelector(selectIsOffline);
  const [state, setState] = useState<ContentState>({ status: 'loading' });
  if (state.status === 'offline' && !isOffline) {
    setState({ status: 'loading' });
  }

  useEffect(() => {
    if (state.status !== 'loading') {
      return undefined;
    }
    let isCurrent = true;
    const getContent = isOffline ? readCachedContent : loadMessageContent;
    void settleContent(dispatch(getContent(accountId, messageId))).then(
      result => isCurrent && setState(result),
    );
    return () => {
      isCurrent = false;
    };
  }, [accountId, dispatch, isOffline, messageId, state]);

  return { state, retryLoad: () => setState({ status: 'loading' }) };
}
