import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { findFolderName } from '../../components/mail/folderLabels';
import { useSheets } from '../../components/sheets/useSheets';
import { useActiveMail } from '../../hooks/useActiveMail';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch } from '../../hooks/useStore';
import {
  type ActionKind,
  isAnswer,
  type PendingAction,
} from '../../models/pendingAction';
import { discardAction } from '../../reducers/mail';
import type { IconName } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { DiscardAnswerSheet } from './DiscardAnswerSheet';

const ACTION_ICONS: Record<ActionKind, IconName> = {
  move: 'folder-move-outline',
  trash: 'trash-can-outline',
  markRead: 'email-open-outline',
  ackConfirm: 'file-sign',
  ackReject: 'file-cancel-outline',
};

function useActionTitle(action: PendingAction): string {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const folders = useActiveMail(mail => mail.folders);
  switch (action.kind) {
    case 'move':
      return t('queue.actions.move', {
        folder: findFolderName(folders, action.payload.folderId, t),
      });
    case 'markRead':
      return action.payload.read
        ? t('messages.actions.markRead')
        : t('messages.actions.markUnread');
    case 'ackConfirm':
      return t('queue.actions.ackConfirm', {
        date: formatDate(action.payload.receivedOn),
      });
    case 'ackReject':
      return t('receipts.reject.title');
    case 'trash':
      return t('messages.actions.moveToTrash');
  }
}

export const PendingActionRow = memo(function PendingActionRow({
  action,
}: {
  action: PendingAction;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const dispatch = useAppDispatch();
  const { showSheet } = useSheets();
  const showError = useErrorToast();
  const title = useActionTitle(action);
  const hasFailed = useActiveMail(
    ({ actionFailure, pendingActions }) =>
      actionFailure !== null && pendingActions[0]?.id === action.id,
  );

  const handleDiscard = async (): Promise<void> => {
    const isConfirmed =
      !isAnswer(action) ||
      (await showSheet<boolean>(close => (
        <DiscardAnswerSheet answer={action} onClose={close} />
      )));
    if (isConfirmed) {
      await dispatch(discardAction(action.accountId, action.id));
    }
  };

  return (
    <View className="flex-row gap-3 px-4 pt-3">
      <Avatar
        icon={ACTION_ICONS[action.kind]}
        tone={isAnswer(action) ? 'danger' : 'neutral'}
      />
      <View className="flex-1">
        <View accessible className="gap-0.5">
          <Text weight="bold">{title}</Text>
          <Text numberOfLines={2}>{action.subject}</Text>
          <Text size="xs" color="muted" numberOfLines={1}>
            {action.senderName}
          </Text>
          {hasFailed && (
            <Badge
              tone="danger"
              icon="alert-circle-outline"
              label={t('queue.lastAttemptFailed')}
              className="mt-1 self-start"
            />
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text size="xs" color="muted">
            {formatDateTime(action.createdAt)}
          </Text>
          <Button
            variant="link"
            size="small"
            label={t('queue.discard')}
            accessibilityLabel={t('queue.discardNamed', {
              action: title,
              subject: action.subject,
            })}
            onPress={() => void handleDiscard().catch(showError)}
          />
        </View>
      </View>
    </View>
  );
});
