import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { RowDetail } from '../../../components/RowDetail';
import {
  isOutgoing,
  listCorrespondents,
} from '../../../core/mail/correspondents';
import type { ReceiptStatus } from '../../../core/mail/receiptStatus';
import { useFormats } from '../../../hooks/useFormats';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppDispatch } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import {
  messageCheckToggled,
  messageOpened,
} from '../../../reducers/selection';
import { Text } from '../../../styles/Text';
import type { MessageAction } from '../actions/ActionButton';
import { RECEIPT_STYLES } from '../receipt/receiptStyles';

export interface MessageRowState {
  message: MailMessage;
  receiptStatus: ReceiptStatus | null;
  /** Set in lists that span folders. */
  folderName: string | undefined;
  /** The message is shown in the pane beside the list. */
  isOpen: boolean;
  /** Undefined outside multi-select mode. */
  isChecked: boolean | undefined;
  isSwiped: boolean;
}

interface MessageRowProps extends MessageRowState {
  /** Offered to screen readers in place of the swipe gestures. */
  actions: MessageAction[];
}

function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Avatar icon="check-bold" tone="accent" />
  ) : (
    <View className="m-1.5 h-7 w-7 rounded-full border-2 border-muted" />
  );
}

export function MessageRow({
  message,
  receiptStatus,
  folderName,
  isOpen,
  isChecked,
  isSwiped,
  actions,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatTime } = useFormats();
  const dispatch = useAppDispatch();
  const { id, subject, read, sentAt, attachmentCount } = message;
  const lineCount = useIsLargeText() ? 2 : 1;
  const isSelecting = isChecked !== undefined;
  const parties = listCorrespondents(message);
  const names = parties.map(party => party.displayName).join(', ');
  const title = isOutgoing(message) ? t('messages.row.to', { names }) : names;
  const reference = message.otherReference ?? message.ownReference;
  const receiptBadge = receiptStatus && {
    ...RECEIPT_STYLES[receiptStatus],
    label: t(`receipts.status.${receiptStatus}`),
  };
  const label = compact([
    !read && t('messages.row.unread'),
    title,
    subject,
    reference,
    formatDateTime(sentAt),
    attachmentCount > 0 && t('attachments.count', { count: attachmentCount }),
    receiptBadge?.label,
    folderName && t('folders.inParent', { name: folderName }),
    isOpen && t('folders.selected'),
  ]).join(', ');

  const handlePress = (): void => {
    Keyboard.dismiss();
    dispatch(isSelecting ? messageCheckToggled(id) : messageOpened(id));
  };

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityActions={actions.map(action => ({
        name: action.label,
        label: action.fullLabel ?? action.label,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(each => each.label === nativeEvent.actionName)?.onPress()
      }
      disabled={isSwiped}
      onPress={handlePress}
      onLongPress={() => dispatch(messageCheckToggled(id))}
      className={clsx(
        'flex-row gap-3 px-4 py-3 active:bg-inset',
        isOpen || isChecked ? 'bg-info-tint' : 'bg-surface',
      )}
    >
      {isSelecting ? (
        <Checkbox isChecked={isChecked} />
      ) : (
        <Avatar
          name={parties[0]?.displayName}
          kind={parties[0]?.kind}
          tone={isOpen ? 'surface' : 'neutral'}
        />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          {!read && <View className="h-2 w-2 rounded-full bg-info" />}
          <Text
            size="base"
            weight={read ? 'medium' : 'extrabold'}
            numberOfLines={lineCount}
            // The end tells "Landgericht München I" from "II". Android
            // supports `middle` only on a single line.
            ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
            className="flex-1"
          >
            {title}
          </Text>
          <Text size="xs" color="muted">
            {formatTime(sentAt)}
          </Text>
        </View>
        <Text weight={read ? 'medium' : 'bold'} numberOfLines={lineCount}>
          {subject}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {reference ? <RowDetail text={reference} /> : null}
          {attachmentCount > 0 && (
            <RowDetail icon="paperclip" text={formatNumber(attachmentCount)} />
          )}
          {folderName ? (
            <RowDetail icon="folder-outline" text={folderName} />
          ) : null}
          {receiptBadge && <Badge {...receiptBadge} className="ml-auto" />}
        </View>
      </View>
    </Pressable>
  );
}
