import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { LabeledValue } from '../../../components/LabeledValue';
import { useFormats } from '../../../hooks/useFormats';
import type { MailMessage } from '../../../models/mail';
import { Icon } from '../../../styles/Icon';
import { Text } from '../../../styles/Text';

interface SenderSectionProps {
  message: MailMessage;
  receivedAt: string;
}

export function SenderSection({
  message,
  receivedAt,
}: SenderSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatExactTime } = useFormats();
  const [isExpanded, setIsExpanded] = useState(false);
  const { senderName, senderKind, senderCity, recipients } = message;
  const arrival = t('messages.detail.arrived', {
    time: formatDateTime(receivedAt),
  });

  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('messages.detail.senderLabel', { senderName, arrival })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-4 py-3 active:bg-inset"
      >
        <Avatar name={senderName} kind={senderKind} />
        <View className="flex-1">
          <Text weight="bold">{senderName}</Text>
          <Text size="xs" color="muted">
            {arrival}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Pressable>
      {isExpanded && (
        <View className="px-4">
          <LabeledValue
            label={t('messages.detail.sender')}
            value={compact([t(`common.kinds.${senderKind}`), senderCity]).join(
              ' · ',
            )}
            className="pb-3"
          />
          <LabeledValue
            label={t('messages.detail.senderSafeId')}
            value={message.senderSafeId}
            className="pb-3"
          />
          <LabeledValue
            label={t('messages.detail.recipients')}
            value={recipients.map(({ displayName }) => displayName).join('\n')}
            className="pb-3"
          />
          <LabeledValue
            label={t('messages.detail.arrivalTime')}
            value={formatExactTime(receivedAt)}
            className="pb-3"
          />
        </View>
      )}
    </View>
  );
}
