import { noop } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { getFileKind } from '../../core/attachments/fileTypes';
import { useAppDispatch } from '../../hooks/useStore';
import type { FileSource } from '../../models/attachments';
import { markOpened } from '../../reducers/attachments';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';
import { NoPreview, PreviewFailure, PreviewLoading } from './PreviewStates';
import { usePreviewCopy } from './usePreviewCopy';

interface FilePreviewProps {
  accountId: string;
  source: FileSource;
}

export function FilePreview({
  accountId,
  source,
}: FilePreviewProps): ReactNode {
  const dispatch = useAppDispatch();
  const { state, retry } = usePreviewCopy(accountId, source);
  const [isUnreadable, setIsUnreadable] = useState(false);
  // Kept here, so that the page survives a lock, which removes the copy.
  const [page, setPage] = useState(1);

  const handleShown = (): void => {
    if (source.type === 'message') {
      const { messageId, attachment } = source;
      dispatch(markOpened(accountId, messageId, attachment.id)).catch(noop);
    }
  };

  if (state.status === 'loading') {
    return (
      <PreviewLoading accountId={accountId} source={source} onRetry={retry} />
    );
  }
  if (state.status === 'failed') {
    return <PreviewFailure failure={state.failure} onRetry={retry} />;
  }
  const { copy } = state;
  const kind = getFileKind(copy.mimeType);
  if (copy.sizeBytes === 0) {
    return <NoPreview copy={copy} reason="empty" />;
  }
  if (kind === 'pdf' && !isUnreadable) {
    return (
      <PdfPreview
        path={copy.path}
        page={page}
        onPageChange={setPage}
        onShown={handleShown}
        onUnreadable={() => setIsUnreadable(true)}
      />
    );
  }
  if (kind === 'image' && !isUnreadable) {
    return (
      <ImagePreview
        uri={copy.uri}
        label={copy.fileName}
        onShown={handleShown}
        onUnreadable={() => setIsUnreadable(true)}
      />
    );
  }
  return (
    <NoPreview
      copy={copy}
      reason={kind === 'pdf' ? 'damaged' : 'notAvailable'}
    />
  );
}
