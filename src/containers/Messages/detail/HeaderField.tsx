import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../styles/Text';

interface HeaderFieldProps {
  label: string;
  value: string | null;
  className?: string;
}

/** Renders nothing without a value. */
export function HeaderField({
  label,
  value,
  className,
}: HeaderFieldProps): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <View className={className}>
      <Text size="xs" color="muted">
        {label}
      </Text>
      <Text selectable weight="bold">
        {value}
      </Text>
    </View>
  );
}
