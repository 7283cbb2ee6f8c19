import { useState } from 'react';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch } from '../../hooks/useStore';
import type { FileSource } from '../../models/outbox';
import { attachPickedFiles } from '../../reducers/outbox';
import { useAttachResultSheets } from './useAttachResultSheets';

interface FilePicker {
  /** Outlasts the picker: the system may still be copying a file from a cloud. */
  isPicking: boolean;
  pickFiles: (source: FileSource) => void;
}

export function useFilePicker(draftId: string): FilePicker {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const showAttachResult = useAttachResultSheets();
  const accountId = useActiveAccount().id;
  const [isPicking, setIsPicking] = useState(false);

  return {
    isPicking,
    pickFiles: source => {
      setIsPicking(true);
      dispatch(attachPickedFiles(accountId, draftId, source))
        .finally(() => setIsPicking(false))
        .then(result => showAttachResult(draftId, result))
        .catch(showError);
    },
  };
}
