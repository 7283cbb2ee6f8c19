import type { Attachment } from '@siegelpost/contract';
import { useEffect, useState } from 'react';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppDispatch } from '../../hooks/useStore';
import type { FileCheck } from '../../models/outbox';
import { checkSentFiles } from '../../reducers/outbox';

interface CheckResult {
  attachments: readonly Attachment[];
  fileCheck: FileCheck;
}

/** Returns null until the check has run, and for a message without files. */
export function useFileCheck(
  messageId: string,
  attachments: readonly Attachment[] | undefined,
): FileCheck | null {
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;
  const [result, setResult] = useState<CheckResult | null>(null);

  useEffect(() => {
    if (attachments?.length) {
      void dispatch(checkSentFiles(accountId, messageId, attachments)).then(
        fileCheck => setResult({ attachments, fileCheck }),
      );
    }
  }, [accountId, attachments, dispatch, messageId]);

  return result && result.attachments === attachments ? result.fileCheck : null;
}
