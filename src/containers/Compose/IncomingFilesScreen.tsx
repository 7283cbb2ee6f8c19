import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../models/navigation';
import {
  discardIncomingFiles,
  selectIncomingFiles,
} from '../../reducers/incomingFiles';
import { attachIncomingFiles } from '../../reducers/outbox';
import { FileSummaryCard } from './FileSummaryCard';
import { IncomingDestinations } from './IncomingDestinations';
import { IncomingMailboxes } from './IncomingMailboxes';
import { useAttachResultSheets } from './useAttachResultSheets';
import { useSwitchToExportingMailbox } from './useSwitchToExportingMailbox';

/** Asks where the files that another app shared should go. */
export function IncomingFilesScreen({
  navigation,
}: ScreenProps<'IncomingFiles'>): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const showAttachResult = useAttachResultSheets();
  const account = useActiveAccount();
  const { files, failedFileNames } = useAppSelector(selectIncomingFiles);
  const hasDestinationRef = useRef(false);
  const [failedFileName] = failedFileNames;

  useSwitchToExportingMailbox();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!hasDestinationRef.current) {
          void dispatch(discardIncomingFiles());
        }
      }),
    [dispatch, navigation],
  );

  const handleSelect = (draftId: string): void => {
    // A second tap, or a reply that loaded after the user had left.
    if (!navigation.isFocused()) {
      return;
    }
    hasDestinationRef.current = true;
    dispatch(attachIncomingFiles(account.id, draftId))
      .then(result => showAttachResult(draftId, result))
      .catch(showError);
    // Reuses a Compose screen that is open under this one.
    navigation.popTo('Compose', { draftId });
  };

  return (
    <Screen
      header={
        <Header
          title={
            files.length > 0
              ? t('compose.incoming.title', { count: files.length })
              : t('compose.incoming.failedTitle')
          }
          subtitle={account.displayName}
          onClose={() => navigation.goBack()}
        />
      }
    >
      <ScrollBody>
        {failedFileName !== undefined && (
          <Callout
            tone="danger"
            icon="file-alert-outline"
            isAlert
            text={t('compose.incoming.failed', {
              count: failedFileNames.length,
              name: failedFileName,
            })}
          />
        )}
        {files.length > 0 && (
          <>
            <FileSummaryCard
              files={files}
              getSubtitle={file => formatSize(file.sizeBytes)}
            />
            <IncomingMailboxes />
            <IncomingDestinations onSelect={handleSelect} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
