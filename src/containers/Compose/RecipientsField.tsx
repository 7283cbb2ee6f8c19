import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { RecipientChip } from '../../components/RecipientChip';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import type { DraftRecipient } from '../../models/outbox';
import { removeRecipient } from '../../reducers/outbox';
import { Text } from '../../styles/Text';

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
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          {recipients.map(recipient => (
            <RecipientChip
              key={recipient.safeId}
              name={recipient.displayName}
              kind={recipient.kind}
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
                {t('directory.searchLabel')}
              </Text>
            </Pressable>
          )}
        </View>
        <IconButton
          icon="account-search-outline"
          label={t('compose.fields.addRecipient')}
          isDisabled={isReadOnly}
          onPress={handleSearch}
          className="bg-inset"
        />
      </View>
      <FieldError error={error} />
    </View>
  );
});
