import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../styles/Icon';

/** Draws the state of a row that has the role `checkbox` or `radio`. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactNode {
  return isSelected ? (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-accent">
      <Icon name="check-bold" size={16} color="black" />
    </View>
  ) : (
    <View className="h-6 w-6 rounded-full border-2 border-muted" />
  );
}
