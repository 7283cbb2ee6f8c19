import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../styles/Icon';

interface SelectionToggleProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionToggle({
  label,
  isSelected,
  onPress,
}: SelectionToggleProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="w-14 items-center justify-center active:opacity-50"
    >
      {isSelected ? (
        <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
          <Icon name="check" size={20} color="black" />
        </View>
      ) : (
        <Icon name="plus-circle-outline" size={26} color="muted" />
      )}
    </Pressable>
  );
}
