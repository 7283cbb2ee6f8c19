import type { AckState, Recipient } from '@siegelpost/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '../../hooks/useFormats';
import type { IconName } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import type { Tone } from '../../styles/tones';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';

const ANSWER_STYLES: Record<
  Exclude<AckState, 'none'>,
  { tone: Tone; icon: IconName }
> = {
  pending: { tone: 'attention', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
};

/** When one recipient got the message, and how they answered its receipt. */
export function RecipientDelivery({
  recipient,
}: {
  recipient: Recipient;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatExactTime } = useFormats();
  const { deliveredAt, ackState, ackReceivedOn, ackRejectReason } = recipient;
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <Avatar name={recipient.displayName} kind={recipient.kind} />
      <View className="flex-1 justify-center gap-1.5">
        <View>
          <Text weight="bold">{recipient.displayName}</Text>
          {deliveredAt !== undefined && (
            <Text size="xs" color="muted">
              {formatExactTime(deliveredAt)}
            </Text>
          )}
        </View>
        {ackState !== undefined && ackState !== 'none' && (
          <Badge
            {...ANSWER_STYLES[ackState]}
            label={t(`compose.delivery.${ackState}`)}
            className="self-start"
          />
        )}
        {ackReceivedOn ? (
          <Text>
            {t('receipts.receivedOn', {
              date: formatDate(ackReceivedOn),
            })}
          </Text>
        ) : null}
        {ackRejectReason ? (
          <Text>{t('receipts.rejectedFor', { reason: ackRejectReason })}</Text>
        ) : null}
      </View>
    </View>
  );
}
