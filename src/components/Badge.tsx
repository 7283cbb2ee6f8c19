import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../styles/Icon';
import { Text } from '../styles/Text';
import { type Tone, TONES } from '../styles/tones';

interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
  className?: string;
}

export function Badge({ tone, icon, label, className }: BadgeProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-xl px-2 py-[3px]',
        background,
        className,
      )}
    >
      <Icon name={icon} size={14} color={color} />
      <Text size="xs" weight="bold" color={color} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
}
