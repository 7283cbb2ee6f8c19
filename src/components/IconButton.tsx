import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../styles/colors';
import { Icon, type IconName } from '../styles/Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
  isExpanded?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  isDisabled = false,
  isExpanded,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        isDisabled && 'opacity-30',
        className,
      )}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
