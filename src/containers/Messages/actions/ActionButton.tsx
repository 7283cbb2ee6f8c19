import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../../../styles/Icon';
import { Text } from '../../../styles/Text';
import { type Tone, TONES } from '../../../styles/tones';

export interface MessageAction {
  icon: IconName;
  /** One word, to fit under the icon. */
  label: string;
  /** For menus and screen readers; defaults to `label`. */
  fullLabel?: string;
  onPress: () => void;
}

interface ActionButtonProps extends MessageAction {
  tone?: Tone;
  isDisabled?: boolean;
}

/** An icon above its label; shares the width of a row with its siblings. */
export function ActionButton({
  icon,
  label,
  fullLabel = label,
  onPress,
  tone,
  isDisabled = false,
}: ActionButtonProps): ReactNode {
  const color = tone ? TONES[tone].color : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={fullLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 min-w-16 shrink grow items-center justify-center gap-0.5 px-0.5 active:opacity-50',
        tone && TONES[tone].background,
        isDisabled && 'opacity-30',
      )}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        size="xs"
        weight="bold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Pressable>
  );
}
