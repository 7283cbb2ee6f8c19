import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { SelectionMark } from '../../components/SelectionMark';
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
        <SelectionMark isSelected />
      ) : (
        <Icon name="plus-circle-outline" size={26} color="muted" />
      )}
    </Pressable>
  );
}
