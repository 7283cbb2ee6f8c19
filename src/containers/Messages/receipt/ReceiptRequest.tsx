import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useSheets } from '../../../components/sheets/useSheets';
import type { MailMessage } from '../../../models/mail';
import { Icon } from '../../../styles/Icon';
import { Text } from '../../../styles/Text';
import { ConfirmReceiptSheet } from './ConfirmReceiptSheet';
import { RejectReceiptSheet } from './RejectReceiptSheet';

interface ReceiptRequestProps {
  message: MailMessage;
  receivedAt: string;
}

export function ReceiptRequest(props: ReceiptRequestProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useSheets();
  // Outlives the sheet, so that swiping it away loses no typed text.
  const reasonRef = useRef('');

  const handleConfirm = (): void =>
    void showSheet(close => <ConfirmReceiptSheet {...props} onClose={close} />);

  const handleReject = (): void =>
    void showSheet(close => (
      <RejectReceiptSheet
        {...props}
        initialReason={reasonRef.current}
        onReasonChange={reason => {
          reasonRef.current = reason;
        }}
        onClose={close}
      />
    ));

  return (
    <View className="gap-3 rounded-2xl bg-attention-tint p-4">
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Icon name="file-sign" size={22} />
          <Text role="heading" size="base" weight="bold" className="shrink">
            {t('receipts.requestTitle')}
          </Text>
        </View>
        <Text color="attention">{t('receipts.requestText')}</Text>
      </View>
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          variant="secondary"
          size="small"
          label={t('receipts.reject.open')}
          onPress={handleReject}
          className="grow"
        />
        <Button
          size="small"
          label={t('receipts.confirm.title')}
          onPress={handleConfirm}
          className="max-w-full grow-[8]"
        />
      </View>
    </View>
  );
}
