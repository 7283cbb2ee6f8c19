import type { DirectoryKind } from '@siegelpost/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../styles/Icon';
import { Text, type TextColor } from '../styles/Text';
import { TONES } from '../styles/tones';

const AVATAR_TONES = {
  ...TONES,
  neutral: { background: 'bg-inset', color: 'ink' },
  surface: { background: 'bg-surface', color: 'ink' },
  accent: { background: 'bg-accent', color: 'black' },
} satisfies Record<string, { background: string; color: TextColor }>;

const ICONS_BY_KIND: Partial<Record<DirectoryKind, IconName>> = {
  court: 'bank-outline',
  authority: 'shield-outline',
};

export type AvatarTone = keyof typeof AVATAR_TONES;

interface AvatarProps {
  name?: string;
  /** Courts and authorities show an icon in place of initials. */
  kind?: DirectoryKind;
  icon?: IconName;
  tone?: AvatarTone;
  size?: 'medium' | 'small';
}

/** Skips titles ("Dr."), particles ("von") and symbols ("&"). */
function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .filter(word => !word.endsWith('.'))
    .map(word => word.charAt(0))
    .filter(letter => letter !== letter.toLowerCase());
  return initials.slice(0, 2).join('') || ([...name][0] ?? '').toUpperCase();
}

export function Avatar({
  name = '',
  kind,
  icon = kind && ICONS_BY_KIND[kind],
  tone = 'neutral',
  size = 'medium',
}: AvatarProps): ReactNode {
  const { background, color } = AVATAR_TONES[tone];
  const isSmall = size === 'small';
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        isSmall ? 'h-8 w-8' : 'h-10 w-10',
        background,
      )}
    >
      {icon ? (
        <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
      ) : (
        <Text
          size={isSmall ? 'xs' : 'sm'}
          weight="extrabold"
          color={color}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
