import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import type { DraftRecipient } from '../../models/outbox';
import { removeRecipient } from '../../reducers/outbox';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';

interface RecipientChipProps {
  recipient: DraftRecipient;
  isReadOnly: boolean;
  onRemove: () => void;
}

function RecipientChip({
  recipient: { displayName, kind },
  isReadOnly,
  onRemove,
}: RecipientChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center rounded-[22px] bg-inset pl-3.5">
      <Icon
        name={kind === 'court' ? 'bank-outline' : 'account-outline'}
        size={16}
      />
      <Text weight="bold" className="shrink py-1.5 pl-1.5">
        {displayName}
      </Text>
      <IconButton
        icon="close"
        iconSize={18}
        label={t('compose.fields.removeRecipient', { name: displayName })}
        isDisabled={isReadOnly}
        onPress={onRemove}
        className="-ml-1.5"
      />
    </View>
  );
}

interface RecipientsFieldProps {
  draftId: string;
  recipients: readonly DraftRecipient[];
  error: string | null;
  isReadOnly: boolean;
}

/** Memoized, so that a keystroke does not render up to 100 chips. */
export const RecipientsField = memo(function RecipientsField({
  draftId,
  recipients,
  error,
  isReadOnly,
}: RecipientsFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;

  const handleSearch = (): void =>
    navigation.navigate('Directory', { draftId });

  return (
    <View
      role="group"
      aria-label={t('compose.fields.recipients')}
      className="gap-1 py-3 pl-4 pr-3"
    >
      <Text size="xs" color={error ? 'danger' : 'muted'}>
        {t('compose.fields.recipients')}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        {recipients.map(recipient => (
          <RecipientChip
            key={recipient.safeId}
            recipient={recipient}
            isReadOnly={isReadOnly}
            onRemove={() =>
              dispatch(removeRecipient(accountId, draftId, recipient.safeId))
            }
          />
        ))}
        {recipients.length === 0 && (
          <Pressable
            role="button"
            onPress={handleSearch}
            className="min-h-11 flex-1 justify-center active:opacity-50"
          >
            <Text size="base" color="muted">
              {t('compose.fields.searchDirectory')}
            </Text>
          </Pressable>
        )}
        <IconButton
          icon="account-search-outline"
          label={t('compose.fields.addRecipient')}
          isDisabled={isReadOnly}
          onPress={handleSearch}
          className="ml-auto bg-inset"
        />
      </View>
      <FieldError error={error} />
    </View>
  );
});
