import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReceiptStatus } from '../../../core/mail/receiptStatus';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormats } from '../../../hooks/useFormats';
import { useQueueFailure } from '../../../hooks/useQueueFailure';
import type { MailMessage } from '../../../models/mail';
import { Icon } from '../../../styles/Icon';
import { Text } from '../../../styles/Text';
import { TONES } from '../../../styles/tones';
import { RECEIPT_STYLES } from './receiptStyles';

interface ReceiptAnswerProps {
  message: MailMessage;
  status: ReceiptStatus;
}

/** Says no more about the answer's arrival than the device knows. */
function useDeliveryText(message: MailMessage): string {
  const { t } = useTranslation();
  const failure = useQueueFailure();
  const answer = useActiveMail(mail =>
    mail.pendingAnswers.find(({ messageId }) => messageId === message.id),
  );
  const sender = message.senderName;
  if (!message.isAnswerPending) {
    return t('receipts.delivery.delivered', { sender });
  }
  if (!failure) {
    return t('receipts.delivery.sending', { sender });
  }
  const arrival = answer?.mayHaveArrived ? 'unknown' : 'notSent';
  return [
    t(`receipts.delivery.${arrival}`, { sender }),
    t(`receipts.leavesWhen.${failure}`),
  ].join(' ');
}

export function ReceiptAnswer({
  message,
  status,
}: ReceiptAnswerProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const deliveryText = useDeliveryText(message);
  const { tone, icon } = RECEIPT_STYLES[status];
  const { background, color } = TONES[tone];
  const { ackReceivedOn, ackRejectReason } = message;
  const title = t(`receipts.status.${status}`);
  useAnnouncement(title);

  return (
    <View className={clsx('gap-1 rounded-2xl p-4', background)}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={22} color={color} />
        <Text
          role="heading"
          size="base"
          weight="bold"
          color={tone === 'neutral' ? 'ink' : color}
          className="shrink"
        >
          {title}
        </Text>
      </View>
      <Text selectable weight="semibold">
        {ackReceivedOn
          ? t('receipts.receivedOn', { date: formatFullDate(ackReceivedOn) })
          : t('receipts.rejectedFor', { reason: ackRejectReason })}
      </Text>
      <Text color={color}>{deliveryText}</Text>
    </View>
  );
}
