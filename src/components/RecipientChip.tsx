import type { DirectoryKind } from '@siegelpost/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../styles/Icon';
import { Text } from '../styles/Text';
import { IconButton } from './IconButton';

interface RecipientChipProps {
  name: string;
  kind: DirectoryKind;
  isReadOnly?: boolean;
  onRemove: () => void;
}

export function RecipientChip({
  name,
  kind,
  isReadOnly = false,
  onRemove,
}: RecipientChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center rounded-[22px] bg-inset pl-3.5">
      <Icon
        name={kind === 'court' ? 'bank-outline' : 'account-outline'}
        size={16}
      />
      <Text weight="bold" className="min-w-0 shrink py-1.5 pl-1.5">
        {name}
      </Text>
      <IconButton
        icon="close"
        iconSize={18}
        label={t('compose.fields.removeRecipient', { name })}
        isDisabled={isReadOnly}
        onPress={onRemove}
        className="-ml-1.5"
      />
    </View>
  );
}
