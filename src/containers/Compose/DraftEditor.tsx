import type { ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../components/CardSegment';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import type { DraftAttachment } from '../../models/attachments';
import { isEditable } from '../../models/outbox';
import { AddFileButtons } from './AddFileButtons';
import { ComposeHeader } from './ComposeHeader';
import { CourtFileWarnings } from './CourtFileWarnings';
import { DraftFields } from './DraftFields';
import { DraftFileRow } from './DraftFileRow';
import { DraftFilesHeading } from './DraftFilesHeading';
import { DraftNotices } from './DraftNotices';
import { SendBar } from './SendBar';
import { useCourtFindings } from './useCourtFindings';
import type { EditorItem } from './useEditorItem';
import { useFilePicker } from './useFilePicker';
import { useFormScroll } from './useFormScroll';
import { useSendFlow } from './useSendFlow';

const COLUMN_CLASSES = 'w-full max-w-form self-center px-4';
/** Anchoring to a file row would move the form whenever a field grows. */
const KEEP_SCROLL_OFFSET = { disabled: true };

function getAttachmentKey({ id }: DraftAttachment): string {
  return id;
}

export function DraftEditor({ item }: { item: EditorItem }): ReactNode {
  const { listRef, formRef, bodyRef, scrollToTop, scrollToFocusedBody } =
    useFormScroll();
  const { isPicking, pickFiles } = useFilePicker(item.draftId);
  const { isSubmitted, requestSend, checkDelivery } = useSendFlow(
    item,
    scrollToTop,
  );
  const { draftId, attachments } = item;
  const courtFindings = useCourtFindings(draftId, attachments);
  const canEdit = isEditable(item);
  const hasFiles = attachments.length > 0;
  const hasWarnings = canEdit && courtFindings !== null;

  const renderFileRow = useCallback(
    ({ item: attachment, index }: ListRenderItemInfo<DraftAttachment>) => (
      <View className={COLUMN_CLASSES}>
        <DraftFileRow
          draftId={draftId}
          attachment={attachment}
          index={index}
          isLast={index === attachments.length - 1 && !hasWarnings}
          canEdit={canEdit}
        />
      </View>
    ),
    [attachments.length, canEdit, draftId, hasWarnings],
  );

  return (
    <Screen
      header={<ComposeHeader item={item} />}
      footer={
        <SendBar
          item={item}
          isPicking={isPicking}
          onSend={requestSend}
          onCheck={checkDelivery}
        />
      }
    >
      <VirtualList
        ref={listRef}
        data={attachments}
        keyExtractor={getAttachmentKey}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        ListHeaderComponent={
          <View
            ref={formRef}
            collapsable={false}
            className={clsx(COLUMN_CLASSES, 'gap-3 pb-2 pt-4')}
          >
            <DraftNotices item={item} />
            <DraftFields
              item={item}
              isSubmitted={isSubmitted}
              bodyRef={bodyRef}
              onBodyFocus={scrollToFocusedBody}
            />
            {(canEdit || hasFiles) && (
              <DraftFilesHeading attachments={attachments} />
            )}
          </View>
        }
        renderItem={renderFileRow}
        ListFooterComponent={
          <View className={clsx(COLUMN_CLASSES, 'pb-4')}>
            {hasWarnings && (
              <CardSegment isFirst={false} isLast>
                <CourtFileWarnings draftId={draftId} findings={courtFindings} />
              </CardSegment>
            )}
            {canEdit && (
              <View className={clsx(hasFiles && 'pt-3')}>
                <AddFileButtons isDisabled={isPicking} onPick={pickFiles} />
              </View>
            )}
          </View>
        }
      />
    </Screen>
  );
}
