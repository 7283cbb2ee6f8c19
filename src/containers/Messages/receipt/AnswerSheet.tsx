import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { FAILURE_STYLES } from '../../../components/mail/failureStyles';
import { CancelButton } from '../../../components/sheets/CancelButton';
import { SheetLayout } from '../../../components/sheets/SheetLayout';
import { InvalidAnswerError } from '../../../core/sync/mailActions';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFormats } from '../../../hooks/useFormats';
import { useQueueFailure } from '../../../hooks/useQueueFailure';
import type { MailMessage } from '../../../models/mail';
import { Icon } from '../../../styles/Icon';
import { Text } from '../../../styles/Text';

export interface ReceiptSheetProps {
  message: MailMessage;
  receivedAt: string;
  onClose: () => void;
}

interface AnswerSheetProps extends ReceiptSheetProps {
  title: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Resolves once the answer is stored; a rejection keeps the sheet open. */
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** What the sheets for confirming and for rejecting a receipt have in common. */
export function AnswerSheet({
  message,
  receivedAt,
  title,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  onClose,
  children,
}: AnswerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const getErrorText = useErrorText();
  const account = useActiveAccount();
  const failure = useQueueFailure();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  const parties = t('receipts.parties', {
    mailbox: account.displayName,
    sender: message.senderName,
  });
  const facts = [
    message.otherReference ?? message.subject,
    t('receipts.arrived', { time: formatDateTime(receivedAt) }),
  ].join(' · ');

  const handleSubmit = async (): Promise<void> => {
    setIsSubmitting(true);
    setErrorText(null);
    try {
      await onSubmit();
      onClose();
    } catch (error) {
      setIsSubmitting(false);
      setErrorText(
        error instanceof InvalidAnswerError
          ? t(`receipts.errors.${error.reason}`)
          : getErrorText(error),
      );
    }
  };

  return (
    <SheetLayout title={title} text={`${parties}\n${facts}`}>
      {failure && (
        <Callout
          {...FAILURE_STYLES[failure]}
          title={t(`queue.failures.${failure}.title`)}
          text={t(`receipts.leavesWhen.${failure}`)}
        />
      )}
      {children}
      <View className="flex-row items-center gap-2 px-1">
        <Icon name="lock-outline" size={16} color="muted" />
        <Text size="xs" color="muted" className="shrink">
          {t('receipts.final')}
        </Text>
      </View>
      {errorText !== null && (
        <Callout
          isAlert
          tone="danger"
          icon="alert-circle-outline"
          text={errorText}
        />
      )}
      <Button
        label={submitLabel}
        isBusy={isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={() => void handleSubmit()}
      />
      <CancelButton onPress={onClose} />
    </SheetLayout>
  );
}
