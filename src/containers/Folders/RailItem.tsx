import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { CountBadge } from './CountBadge';

interface RailItemProps {
  icon: IconName;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  count?: number;
  isCountAccented?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function RailItem({
  icon,
  label,
  accessibilityLabel = label,
  count = 0,
  isCountAccented = false,
  isSelected = false,
  onPress,
}: RailItemProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="items-center gap-0.5 px-1 py-2 active:opacity-50"
    >
      <View
        className={clsx(
          'h-9 w-14 items-center justify-center rounded-full border',
          isSelected
            ? 'border-accent bg-attention-tint'
            : 'border-canvas bg-canvas',
        )}
      >
        <Icon name={icon} />
        <CountBadge
          count={count}
          isAccented={isCountAccented}
          className="absolute -right-2 -top-2"
        />
      </View>
      <Text
        size="xs"
        weight={isSelected ? 'extrabold' : 'semibold'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Pressable>
  );
}
