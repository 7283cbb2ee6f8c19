import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useCompose } from '../../hooks/useCompose';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch } from '../../hooks/useStore';
import {
  getOutboxStatus,
  isEditable,
  type OutboxItem,
} from '../../models/outbox';
import { discardDraft } from '../../reducers/outbox';
import { Text } from '../../styles/Text';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { RowDetail } from '../RowDetail';
import { useSheets } from '../sheets/useSheets';
import { STATUS_STYLES } from './statusStyles';
import { useDraftSummary } from './useDraftSummary';
import { useSendErrorText } from './useSendErrorText';

export const DraftRow = memo(function DraftRow({
  item,
}: {
  item: OutboxItem;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormats();
  const { askConfirmation } = useSheets();
  const { openDraft } = useCompose();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const getSendErrorText = useSendErrorText();
  const accountId = useActiveAccount().id;
  const { subject, recipientNames } = useDraftSummary(item.draft);

  const status = getOutboxStatus(item);
  const statusLabel = t(`compose.status.${status}`);
  const errorTexts = compact([
    status === 'unsent' && item.error && getSendErrorText(item.error),
    isEditable(item) && item.saveFailure && t('compose.saveFailure.title'),
  ]);
  const time = formatDateTime(item.updatedAt);
  const [firstRecipient] = item.draft.recipients;
  const count = item.attachments.length;
  const label = [
    statusLabel,
    recipientNames,
    subject,
    count > 0 && t('attachments.count', { count }),
    time,
    ...errorTexts,
  ];

  const handleDiscard = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('compose.drafts.discardTitle'),
      text: t('compose.drafts.discardText', { subject }),
      confirmLabel: t('compose.leave.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardDraft(accountId, item.draftId)).catch(showError);
    }
  };

  return (
    <View>
      <Pressable
        role="button"
        aria-label={compact(label).join(', ')}
        onPress={() => openDraft(item.draftId)}
        className="flex-row gap-3 px-4 py-3 active:bg-inset"
      >
        {firstRecipient ? (
          <Avatar
            name={firstRecipient.displayName}
            kind={firstRecipient.kind}
          />
        ) : (
          <Avatar icon="pencil-outline" />
        )}
        <View className="flex-1 gap-1">
          <View className="pr-9">
            <Text size="base" weight="semibold" numberOfLines={1}>
              {recipientNames}
            </Text>
            <Text numberOfLines={1}>{subject}</Text>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <RowDetail text={time} />
            {count > 0 && (
              <RowDetail icon="paperclip" text={formatNumber(count)} />
            )}
            <Badge
              {...STATUS_STYLES[status]}
              label={statusLabel}
              className="ml-auto"
            />
          </View>
          {errorTexts.map(errorText => (
            <Text key={errorText} size="xs" color="danger">
              {errorText}
            </Text>
          ))}
        </View>
      </Pressable>
      {isEditable(item) && (
        <IconButton
          icon="trash-can-outline"
          iconSize={20}
          color="muted"
          label={t('compose.drafts.discardNamed', { subject })}
          onPress={() => void handleDiscard()}
          className="absolute right-1 top-1.5"
        />
      )}
    </View>
  );
});
