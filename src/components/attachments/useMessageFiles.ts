import type { Attachment } from '@siegelpost/contract';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { detectMimeType } from '../../core/attachments/fileTypes';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { FileState, MessageFiles } from '../../models/attachments';
import { loadFileStates, selectMessageFiles } from '../../reducers/attachments';

export interface MessageAttachments {
  accountId: string;
  messageId: string;
  attachments: readonly Attachment[];
}

/** The content is known only once the file is cached. */
export function getKnownMimeType(
  attachment: Attachment,
  state: FileState | undefined,
): string {
  return state?.status === 'cached'
    ? state.mimeType
    : detectMimeType(attachment);
}

export function useMessageFiles({
  accountId,
  messageId,
  attachments,
}: MessageAttachments): MessageFiles {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (attachments.length > 0) {
      // A row whose state cannot be read shows none, and still opens its file.
      dispatch(loadFileStates(accountId, messageId, attachments)).catch(noop);
    }
  }, [dispatch, accountId, messageId, attachments]);

  return useAppSelector(state =>
    selectMessageFiles(state, accountId, messageId),
  );
}
