import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../styles/Text';

interface LabeledValueProps {
  label: string;
  value: string | null;
  /** Replaces the padding of a card's row. */
  className?: string;
}

/** Renders nothing without a value. */
export function LabeledValue({
  label,
  value,
  className = 'px-4 py-3',
}: LabeledValueProps): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <View accessible className={className}>
      <Text size="xs" color="muted">
        {label}
      </Text>
      <Text selectable weight="bold">
        {value}
      </Text>
    </View>
  );
}
