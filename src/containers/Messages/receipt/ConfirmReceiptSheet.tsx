import { getLegalDay } from '@siegelpost/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenedDocuments } from '../../../components/attachments/OpenedDocuments';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { useSheets } from '../../../components/sheets/useSheets';
import { listReceiptDays } from '../../../core/sync/receiptDays';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useFormats } from '../../../hooks/useFormats';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAppDispatch } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import { confirmReceipt } from '../../../reducers/mail';
import { Icon } from '../../../styles/Icon';
import { Text } from '../../../styles/Text';
import { useMessageContent } from '../detail/useMessageContent';
import { AnswerSheet, type ReceiptSheetProps } from './AnswerSheet';
import { ReceiptDayPicker } from './ReceiptDayPicker';

function Documents({ message }: { message: MailMessage }): ReactNode {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const { state } = useMessageContent(message.id);
  if (state.status === 'loading') {
    return <ListSkeleton rowCount={1} />;
  }
  return state.status === 'loaded' ? (
    <OpenedDocuments
      accountId={account.id}
      messageId={message.id}
      attachments={state.content.attachments}
    />
  ) : (
    <Callout
      tone="attention"
      icon="eye-off-outline"
      text={t('receipts.confirm.documentsMissing', {
        count: message.attachmentCount,
      })}
    />
  );
}

export function ConfirmReceiptSheet(props: ReceiptSheetProps): ReactNode {
  const { message, receivedAt } = props;
  const { t } = useTranslation();
  const { formatDayAndMonth, formatFullDate, zoneSuffix } = useFormats();
  const dispatch = useAppDispatch();
  const { showSheet } = useSheets();
  const account = useActiveAccount();
  const days = listReceiptDays(receivedAt, useServerTime());
  // State, so that midnight does not change a date that the user has read.
  const [day, setDay] = useState(days[0] ?? getLegalDay(receivedAt));

  const handleChangeDay = async (): Promise<void> => {
    const pickedDay = await showSheet<string>(close => (
      <ReceiptDayPicker days={days} selectedDay={day} onClose={close} />
    ));
    setDay(pickedDay ?? day);
  };

  return (
    <AnswerSheet
      {...props}
      title={t('receipts.confirm.title')}
      submitLabel={t('receipts.confirm.submit', {
        date: formatDayAndMonth(day),
      })}
      onSubmit={() => dispatch(confirmReceipt(account.id, message.id, day))}
    >
      {message.hasAttachments && <Documents message={message} />}
      <View className="flex-row items-center gap-3 rounded-2xl bg-surface py-3 pl-4 pr-3">
        <Icon name="calendar-outline" />
        <View accessible className="flex-1">
          <Text size="xs" color="muted">
            {t('receipts.day.label')}
          </Text>
          <Text size="base" weight="bold">
            {formatFullDate(day) + zoneSuffix}
          </Text>
        </View>
        {days.length > 1 && (
          <Button
            variant="link"
            size="small"
            label={t('receipts.day.change')}
            accessibilityLabel={t('receipts.day.changeLabel')}
            onPress={() => void handleChangeDay()}
          />
        )}
      </View>
    </AnswerSheet>
  );
}
