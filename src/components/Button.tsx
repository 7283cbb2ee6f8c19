import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../styles/Icon';
import { Text, type TextColor } from '../styles/Text';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { classes: 'bg-accent', color: 'black' },
  secondary: { classes: 'border border-line bg-surface', color: 'ink' },
  danger: { classes: 'bg-danger-tint', color: 'danger' },
  link: { classes: 'bg-transparent', color: 'attention' },
} satisfies Record<string, { classes: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { classes, color } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-60',
        isLarge ? 'min-h-[54px]' : 'min-h-11',
        variant === 'link' ? 'px-1' : 'px-4',
        isDisabled && 'opacity-40',
        classes,
        className,
      )}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={color} />}
          <Text
            size={isLarge ? 'base' : 'sm'}
            weight="extrabold"
            color={color}
            className="min-w-0 shrink text-center"
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}
