import { useEffect, useState } from 'react';

import { getFileFailure } from '../../core/attachments/errors';
import type { PreviewCopy } from '../../core/attachments/fileAccess';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { FileFailure, FileSource } from '../../models/attachments';
import { openPreview } from '../../reducers/attachments';
import { selectIsLocked } from '../../reducers/lock';

type CopyState =
  | { status: 'loading' }
  | { status: 'ready'; copy: PreviewCopy }
  | { status: 'failed'; failure: FileFailure };

const LOADING: CopyState = { status: 'loading' };

/** Holds a decrypted copy of `source` while the caller is mounted and unlocked. */
export function usePreviewCopy(
  accountId: string,
  source: FileSource,
): { state: CopyState; retry: () => void } {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const isLocked = useAppSelector(selectIsLocked);
  const [state, setState] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);
  const hasFailed = state.status === 'failed';

  useEffect(() => {
    if (isLocked) {
      return undefined;
    }
    const controller = new AbortController();
    const settle = (result: CopyState): void => {
      if (!controller.signal.aborted) {
        setState(result);
      }
    };
    dispatch(openPreview(accountId, source, controller.signal)).then(
      copy => settle({ status: 'ready', copy }),
      (error: unknown) =>
        settle({ status: 'failed', failure: getFileFailure(error) }),
    );
    return () => {
      controller.abort();
      setState(LOADING);
    };
  }, [dispatch, accountId, source, isLocked, attemptCount]);

  useEffect(
    () =>
      network.subscribe(isConnected => {
        if (isConnected && hasFailed) {
          setAttemptCount(count => count + 1);
        }
      }),
    [network, hasFailed],
  );

  return { state, retry: () => setAttemptCount(count => count + 1) };
}
