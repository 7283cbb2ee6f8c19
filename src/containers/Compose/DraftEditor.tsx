import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../components/CardSegment';
import { Screen } from '../../components/Screen';
import type { DraftAttachment } from '../../models/attachments';
import { isEditable, type OutboxItem } from '../../models/outbox';
import { AddFileButtons } from './AddFileButtons';
import { ComposeHeader } from './ComposeHeader';
import { CourtFileWarnings } from './CourtFileWarnings';
import { DraftFields } from './DraftFields';
import { DraftFileRow } from './DraftFileRow';
import { DraftFilesHeading } from './DraftFilesHeading';
import { DraftNotices } from './DraftNotices';
import { SendBar } from './SendBar';
import { useCourtFindings } from './useCourtFindings';
import { useSendFlow } from './useSendFlow';

const COLUMN_CLASSES = 'w-full max-w-form self-center px-4';
/** Anchoring to a file row would move the form whenever a field grows. */
const KEEP_SCROLL_OFFSET = { disabled: true };

function getAttachmentKey({ id }: DraftAttachment): string {
  return id;
}

export function DraftEditor({ item }: { item: OutboxItem }): ReactNode {
  const listRef = useRef<FlashListRef<DraftAttachment>>(null);
  const courtFindings = useCourtFindings(item);
  const { isSubmitted, requestSend, checkDelivery } = useSendFlow(item, () =>
    listRef.current?.scrollToTop({ animated: true }),
  );
  const { draftId, attachments } = item;
  const canEdit = isEditable(item);
  const hasWarnings = canEdit && courtFindings !== null;

  return (
    <Screen
      header={<ComposeHeader item={item} />}
      footer={
        <SendBar item={item} onSend={requestSend} onCheck={checkDelivery} />
      }
    >
      <FlashList
        ref={listRef}
        data={attachments}
        keyExtractor={getAttachmentKey}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        ListHeaderComponent={
          <View className={clsx(COLUMN_CLASSES, 'gap-3 pb-2 pt-4')}>
            <DraftNotices item={item} />
            <DraftFields item={item} isSubmitted={isSubmitted} />
            <DraftFilesHeading attachments={attachments} />
          </View>
        }
        renderItem={({ item: attachment, index }) => (
          <View className={COLUMN_CLASSES}>
            <DraftFileRow
              draftId={draftId}
              attachment={attachment}
              index={index}
              isLast={index === attachments.length - 1 && !hasWarnings}
              canEdit={canEdit}
            />
          </View>
        )}
        ListFooterComponent={
          <View className={clsx(COLUMN_CLASSES, 'pb-4')}>
            {hasWarnings && (
              <CardSegment isFirst={false} isLast>
                <CourtFileWarnings draftId={draftId} findings={courtFindings} />
              </CardSegment>
            )}
            {canEdit && <AddFileButtons item={item} />}
          </View>
        }
      />
    </Screen>
  );
}
