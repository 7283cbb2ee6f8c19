import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../styles/Icon';
import { Text } from '../styles/Text';

export function FieldError({ error }: { error?: string | null }): ReactNode {
  useAnnouncement(error);
  if (!error) {
    return null;
  }
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text size="xs" weight="semibold" color="danger" className="shrink">
        {error}
      </Text>
    </View>
  );
}
