import type { ListRenderItem } from '@shopify/flash-list';
import type { Attachment } from '@siegelpost/contract';
import { xor } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  pairSignatures,
  type SignedFile,
} from '../../core/attachments/signatures';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import {
  createMessageFile,
  type MessageAttachments,
  type MessageFile,
} from '../../models/attachments';
import { selectOfflineStatus } from '../../reducers/attachments';
import { CardSegment } from '../CardSegment';
import { VirtualList } from '../VirtualList';
import { AttachmentListHeading } from './AttachmentListHeading';
import { AttachmentRow } from './AttachmentRow';
import { FileSelectionBar } from './FileSelectionBar';
import { OfflineProgressBar } from './OfflineProgressBar';
import { SaveForOfflineRow } from './SaveForOfflineRow';
import { useFileExport } from './useFileExport';
import { useFileMenu } from './useFileMenu';
import { type ScrollOffsetProps, useScrollOffset } from './useScrollOffset';
import { useStoredFileStates } from './useStoredFileStates';

/** The header grows when the text arrives; the view must stay at its top. */
const NO_SCROLL_ANCHORING = { disabled: true };

type Document = SignedFile<Attachment>;

interface AttachmentListProps extends MessageAttachments, ScrollOffsetProps {
  header: ReactNode;
  footer: ReactNode;
}

/** The scrolling body of a message: `header`, the virtualized files, `footer`. */
export function AttachmentList({
  header,
  footer,
  initialScrollOffset,
  onScrollOffsetChange,
  ...message
}: AttachmentListProps): ReactNode {
  const { accountId, messageId, attachments } = message;
  useStoredFileStates(message);
  const navigation = useAppNavigation();
  const offlineStatus = useAppSelector(state =>
    selectOfflineStatus(state, message),
  );
  const startExport = useFileExport(accountId);
  const showFileMenu = useFileMenu(startExport);
  const scrollProps = useScrollOffset<Document>({
    initialScrollOffset,
    onScrollOffsetChange,
  });
  const documents = useMemo(() => pairSignatures(attachments), [attachments]);
  const [selectedIndexes, setSelectedIndexes] = useState<number[] | null>(null);
  const hasSaveRow = offlineStatus === 'incomplete';

  const createSource = (file: Attachment): MessageFile =>
    createMessageFile(messageId, file);

  const shareFiles = (sharedFiles: readonly Attachment[]): void =>
    startExport({ target: 'share', sources: sharedFiles.map(createSource) });

  const shareSelection = (): void => {
    shareFiles(
      documents
        .filter(({ index }) => selectedIndexes?.includes(index))
        .flatMap(({ file, signatures }) => [file, ...signatures]),
    );
  };

  const toggleSelection = (index: number): void =>
    setSelectedIndexes(indexes => xor(indexes ?? [], [index]));

  const openPreview = (attachmentIndex: number): void =>
    navigation.navigate('AttachmentPreview', {
      source: { type: 'message', messageId, attachmentIndex },
    });

  const renderRow: ListRenderItem<Document> = ({ item, index: rowIndex }) => {
    const { file, index, signatures } = item;
    return (
      <CardSegment
        isFirst={rowIndex === 0}
        isLast={rowIndex === documents.length - 1 && !hasSaveRow}
        className="mx-4"
      >
        <AttachmentRow
          accountId={accountId}
          messageId={messageId}
          document={item}
          isSelected={selectedIndexes?.includes(index)}
          onPress={() =>
            selectedIndexes ? toggleSelection(index) : openPreview(index)
          }
          onLongPress={() => toggleSelection(index)}
          onShowMenu={() =>
            showFileMenu(createSource(file), signatures.map(createSource))
          }
        />
      </CardSegment>
    );
  };

  return (
    <View className="flex-1">
      <VirtualList
        {...scrollProps}
        data={documents}
        renderItem={renderRow}
        keyExtractor={({ index }) => String(index)}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ListHeaderComponent={
          <View className="px-4 pt-4">
            {header}
            {attachments.length > 0 && (
              <AttachmentListHeading
                message={message}
                onOpenAll={() => shareFiles(attachments)}
                onStartSelection={() => setSelectedIndexes([])}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="px-4 pb-4">
            {hasSaveRow && <SaveForOfflineRow {...message} />}
            {footer ? <View className="pt-3">{footer}</View> : null}
          </View>
        }
      />
      {offlineStatus === 'saving' && <OfflineProgressBar {...message} />}
      {selectedIndexes && (
        <FileSelectionBar
          selectedCount={selectedIndexes.length}
          onOpenIn={shareSelection}
          onClose={() => setSelectedIndexes(null)}
        />
      )}
    </View>
  );
}
