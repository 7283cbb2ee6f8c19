import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../styles/Icon';
import { Text } from '../styles/Text';

interface RowDetailProps {
  icon?: IconName;
  text: string;
}

/** One item in the last line of a message's or a draft's row. */
export function RowDetail({ icon, text }: RowDetailProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-0.5">
      {icon && <Icon name={icon} size={14} color="muted" />}
      <Text size="xs" color="muted" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}
