import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MailMessage, MessageContent } from '../../models/mail';
import type { FileCheck } from '../../models/outbox';
import { Icon, type IconName } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { Button } from '../Button';
import { Card } from '../Card';
import { RecipientDelivery } from './RecipientDelivery';
import { STATUS_STYLES } from './statusStyles';
import { useFileCheck } from './useFileCheck';

const FILE_CHECK_ICONS: Record<FileCheck, IconName> = {
  match: 'shield-check-outline',
  mismatch: 'shield-alert-outline',
  unchecked: 'shield-outline',
};

interface FileCheckRowProps {
  fileCheck: FileCheck;
  fileCount: number;
}

function FileCheckRow({ fileCheck, fileCount }: FileCheckRowProps): ReactNode {
  const { t } = useTranslation();
  const isMismatch = fileCheck === 'mismatch';
  return (
    <View className="flex-row items-center gap-3 px-4 py-3.5">
      <Icon
        name={FILE_CHECK_ICONS[fileCheck]}
        color={isMismatch ? 'danger' : 'muted'}
      />
      <Text color={isMismatch ? 'danger' : 'ink'} className="flex-1">
        {fileCheck === 'match' && fileCount === 2
          ? t('compose.delivery.matchBoth')
          : t(`compose.delivery.${fileCheck}`, { count: fileCount })}
      </Text>
    </View>
  );
}

interface DeliveryPanelProps {
  message: MailMessage;
  content: MessageContent | null;
}

/** The proof of delivery at the top of a sent message. */
export function DeliveryPanel({
  message,
  content,
}: DeliveryPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fileCheck = useFileCheck(message.id, content?.attachments);
  const { recipients } = message;
  const isDelivered = recipients.every(recipient => recipient.deliveredAt);

  const handleOpenReport = (): void =>
    navigation.navigate('AttachmentPreview', {
      source: { type: 'report', messageId: message.id },
    });

  return (
    <Card>
      {isDelivered && (
        <View className="flex-row items-center gap-3 bg-success-tint px-4 py-3">
          <Icon name={STATUS_STYLES.sent.icon} color="success" />
          <View className="flex-1">
            <Text role="heading" size="base" weight="bold" color="success">
              {t('compose.status.sent')}
            </Text>
            <Text size="xs" color="success">
              {t('compose.delivery.stored', { count: recipients.length })}
            </Text>
          </View>
        </View>
      )}
      {recipients.map(recipient => (
        <RecipientDelivery key={recipient.safeId} recipient={recipient} />
      ))}
      {fileCheck && (
        <FileCheckRow
          fileCheck={fileCheck}
          fileCount={message.attachmentCount}
        />
      )}
      <View className="px-4 py-3">
        <Button
          variant="secondary"
          size="small"
          icon="file-certificate-outline"
          label={t('compose.delivery.report')}
          onPress={handleOpenReport}
        />
      </View>
    </Card>
  );
}
