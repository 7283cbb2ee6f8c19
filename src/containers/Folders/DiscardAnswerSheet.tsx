import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelButton } from '../../components/sheets/CancelButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { SheetLayout } from '../../components/sheets/SheetLayout';
import { useActiveMail } from '../../hooks/useActiveMail';
import type { PendingAction } from '../../models/pendingAction';

interface DiscardAnswerSheetProps {
  answer: PendingAction;
  onClose: (isConfirmed: boolean) => void;
}

/** Follows the queue, because the answer can leave while the sheet is open. */
export function DiscardAnswerSheet({
  answer,
  onClose,
}: DiscardAnswerSheetProps): ReactNode {
  const { t } = useTranslation();
  const queuedAnswer = useActiveMail(mail =>
    mail.pendingAnswers.find(({ id }) => id === answer.id),
  );
  const [isClosing, setIsClosing] = useState(false);

  const handleClose = (isConfirmed: boolean): void => {
    setIsClosing(true);
    onClose(isConfirmed);
  };

  if (!queuedAnswer && !isClosing) {
    return (
      <SheetLayout
        title={t('queue.discardAnswer.tooLateTitle')}
        text={t('queue.discardAnswer.tooLateText')}
      >
        <CancelButton
          label={t('common.close')}
          onPress={() => onClose(false)}
        />
      </SheetLayout>
    );
  }
  return (
    <ConfirmationSheet
      isDestructive
      title={t('queue.discardAnswer.title')}
      text={t('queue.discardAnswer.text', { subject: answer.subject })}
      warning={
        (queuedAnswer ?? answer).mayHaveArrived
          ? t('queue.discardAnswer.mayHaveArrived')
          : undefined
      }
      confirmLabel={t('queue.discardAnswer.confirm')}
      cancelLabel={t('queue.discardAnswer.keep')}
      onClose={handleClose}
    />
  );
}
