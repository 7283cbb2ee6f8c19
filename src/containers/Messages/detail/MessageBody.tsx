import type { Attachment } from '@siegelpost/contract';
import { debounce } from 'es-toolkit';
import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentList } from '../../../components/attachments/AttachmentList';
import { BottomSpacer } from '../../../components/BottomSpacer';
import { Card } from '../../../components/Card';
import { LabeledValue } from '../../../components/LabeledValue';
import { NoticeCard } from '../../../components/mail/NoticeCard';
import { DeliveryPanel } from '../../../components/outbox/DeliveryPanel';
import { isOutgoing } from '../../../core/mail/correspondents';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { usePaneLayout } from '../../../hooks/usePaneLayout';
import { useAppDispatch } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import { markMessagesRead } from '../../../reducers/mail';
import { messageScrolled } from '../../../reducers/selection';
import { Text } from '../../../styles/Text';
import { ReceiptPanel } from '../receipt/ReceiptPanel';
import { useInitialSelector } from '../useInitialSelector';
import { MessageText } from './MessageText';
import { SenderSection } from './SenderSection';
import { useMessageContent } from './useMessageContent';

const NO_ATTACHMENTS: Attachment[] = [];
const LONG_SUBJECT_LENGTH = 80;
const SCROLL_SAVE_DELAY_MS = 100;

// Past these sizes the receipt panel goes to the top, where it cannot be missed.
const MAX_SHORT_BODY_LENGTH = 200;
const MAX_SHORT_ATTACHMENT_COUNT = 3;

function References({ message }: { message: MailMessage }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3 px-4 py-3">
      <LabeledValue
        label={t('common.otherReference')}
        value={message.otherReference}
        className="min-w-[45%] shrink grow"
      />
      <LabeledValue
        label={t('common.ownReference')}
        value={message.ownReference}
        className="min-w-[45%] shrink grow"
      />
    </View>
  );
}

function Notices({ messageId }: { messageId: string }): ReactNode {
  return useActiveMail(mail => mail.notices)
    .filter(
      notice =>
        notice.type === 'refused' && notice.action.messageId === messageId,
    )
    .map(notice => <NoticeCard key={notice.id} notice={notice} />);
}

/** The scrolling part of a message. Showing its text marks it read. */
export function MessageBody({ message }: { message: MailMessage }): ReactNode {
  const { id: messageId, receivedAt } = message;
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const layout = usePaneLayout();
  const { id: accountId } = useActiveAccount();
  const { state, retryLoad } = useMessageContent(messageId);
  const initialScrollOffset = useInitialSelector(
    ({ selection }) => selection.messageScrollOffset,
  );
  const content = state.status === 'loaded' ? state.content : null;
  const hasReferences = Boolean(message.otherReference || message.ownReference);
  const isShort =
    message.attachmentCount <= MAX_SHORT_ATTACHMENT_COUNT &&
    (content?.body.length ?? 0) <= MAX_SHORT_BODY_LENGTH;
  const receiptPanel = receivedAt !== null && (
    <ReceiptPanel message={message} receivedAt={receivedAt} />
  );

  const saveScrollOffset = useMemo(
    () =>
      debounce(
        (offset: number) => dispatch(messageScrolled(offset)),
        SCROLL_SAVE_DELAY_MS,
      ),
    [dispatch],
  );
  useEffect(() => () => saveScrollOffset.cancel(), [saveScrollOffset]);

  const markRead = useEffectEvent(() => {
    if (!message.read) {
      dispatch(markMessagesRead(accountId, [messageId], true)).catch(showError);
    }
  });
  useEffect(() => {
    if (content) {
      markRead();
    }
  }, [content]);

  return (
    <AttachmentList
      accountId={accountId}
      messageId={messageId}
      attachments={content?.attachments ?? NO_ATTACHMENTS}
      initialScrollOffset={initialScrollOffset}
      onScrollOffsetChange={saveScrollOffset}
      header={
        <View className="gap-3">
          <Text
            selectable
            role="heading"
            size={message.subject.length > LONG_SUBJECT_LENGTH ? 'base' : 'xl'}
            weight="bold"
            className="px-1"
          >
            {message.subject}
          </Text>
          <Notices messageId={messageId} />
          {!isShort && receiptPanel}
          {isOutgoing(message) && (
            <DeliveryPanel message={message} content={content} />
          )}
          <Card>
            {receivedAt !== null && (
              <SenderSection message={message} receivedAt={receivedAt} />
            )}
            {hasReferences && <References message={message} />}
            <MessageText state={state} onRetry={retryLoad} />
          </Card>
        </View>
      }
      footer={
        <>
          {isShort && receiptPanel}
          {layout === 'wide' && <BottomSpacer />}
        </>
      }
    />
  );
}
