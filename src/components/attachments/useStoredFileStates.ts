import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useAppDispatch } from '../../hooks/useStore';
import type { MessageAttachments } from '../../models/attachments';
import { loadFileStates } from '../../reducers/attachments';

/** Reads the state of the files from disk into the store. */
export function useStoredFileStates({
  accountId,
  messageId,
  attachments,
}: MessageAttachments): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (attachments.length > 0) {
      // A row whose state cannot be read shows none, and still opens its file.
      dispatch(loadFileStates(accountId, messageId, attachments)).catch(noop);
    }
  }, [dispatch, accountId, messageId, attachments]);
}
