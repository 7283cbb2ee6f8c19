import { useSheets } from '../../components/sheets/useSheets';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppDispatch } from '../../hooks/useStore';
import type { AttachResult } from '../../models/outbox';
import { replaceDraftFiles } from '../../reducers/outbox';
import { NameConflictSheet } from './NameConflictSheet';
import { RejectedFilesSheet } from './RejectedFilesSheet';

/** Names the files that were not attached, and asks about names in use. */
export function useAttachResultSheets(): (
  draftId: string,
  result: AttachResult,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const { showSheet } = useSheets();
  const accountId = useActiveAccount().id;

  return async (draftId, { rejectedFiles, conflicts }) => {
    if (rejectedFiles.length > 0) {
      await showSheet(close => (
        <RejectedFilesSheet files={rejectedFiles} onClose={close} />
      ));
    }
    const shouldReplace =
      conflicts.length > 0 &&
      (await showSheet<boolean>(close => (
        <NameConflictSheet
          draftId={draftId}
          conflicts={conflicts}
          onClose={close}
        />
      )));
    if (shouldReplace) {
      await dispatch(replaceDraftFiles(accountId, draftId, conflicts));
    }
  };
}
