import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type {
  ExportRequest,
  ExportResult,
  FileSource,
} from '../../models/attachments';
import { claimHint, exportFiles } from '../../reducers/attachments';
import { selectIsLocked } from '../../reducers/lock';
import { useSheets } from '../sheets/useSheets';
import { showToast } from '../Toast';
import { ExportProgressSheet } from './ExportProgressSheet';
import { ShareBackHintSheet } from './ShareBackHintSheet';
import { useFailureToast } from './useFailureToast';

/** A file that is ready sooner needs no progress sheet. */
const PROGRESS_DELAY_MS = 400;

export type StartExport = (request: ExportRequest) => void;

/** Hands files to another app, with the one-time hint, progress and errors. */
export function useFileExport(accountId: string): StartExport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { showSheet } = useSheets();
  const showFailure = useFailureToast();
  const isLocked = useAppSelector(selectIsLocked);
  const controllerRef = useRef<AbortController | null>(null);

  // The system's dialog must not open over the lock or over another screen.
  useEffect(() => () => controllerRef.current?.abort(), [isLocked]);

  const confirmHint = async (request: ExportRequest): Promise<boolean> => {
    const canComeBack =
      request.target !== 'save' && request.sources[0]?.type !== 'report';
    if (!canComeBack || !(await dispatch(claimHint()))) {
      return true;
    }
    const isConfirmed = await showSheet<boolean>(close => (
      <ShareBackHintSheet onContinue={() => close(true)} />
    ));
    return isConfirmed === true;
  };

  /** Returns the function that hides the progress. */
  const showProgress = (
    sources: readonly FileSource[],
    onCancel: () => void,
  ): (() => void) => {
    let closeSheet: (isFinished: boolean) => void = noop;
    const openSheet = async (): Promise<void> => {
      const isFinished = await showSheet<boolean>(close => {
        closeSheet = close;
        return (
          <ExportProgressSheet
            accountId={accountId}
            sources={sources}
            onCancel={close}
          />
        );
      });
      if (!isFinished) {
        onCancel();
      }
    };
    const cancelTimer = clock.startTimer(
      () => void openSheet(),
      PROGRESS_DELAY_MS,
    );
    return () => {
      cancelTimer();
      closeSheet(true);
    };
  };

  const reportResult = (result: ExportResult): void => {
    if (result === 'saved') {
      showToast({ text: t('attachments.saved') });
    } else if (result === 'no_app') {
      showToast({ text: t('attachments.noApp'), isError: true });
    }
  };

  const runExport = async (request: ExportRequest): Promise<void> => {
    const controller = new AbortController();
    controllerRef.current?.abort();
    controllerRef.current = controller;
    if (!(await confirmHint(request))) {
      return;
    }
    const hideProgress = showProgress(request.sources, () =>
      controller.abort(),
    );
    const options = { signal: controller.signal, onPrepared: hideProgress };
    await dispatch(exportFiles(accountId, request, options))
      .finally(hideProgress)
      .then(reportResult, showFailure);
  };

  return request => void runExport(request);
}
