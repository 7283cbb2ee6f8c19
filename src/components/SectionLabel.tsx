import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../styles/Text';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
}

export function SectionLabel({
  label,
  trailing,
}: SectionLabelProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1">
      <Text
        role="heading"
        size="xs"
        weight="bold"
        color="muted"
        className="shrink uppercase tracking-[1px]"
      >
        {label}
      </Text>
      {trailing}
    </View>
  );
}
