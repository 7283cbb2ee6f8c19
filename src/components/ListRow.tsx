import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';

import { Icon, type IconName } from '../styles/Icon';
import { Text, type TextColor } from '../styles/Text';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  color?: TextColor;
  subtitleColor?: TextColor;
  /** Truncates the title and the subtitle. */
  numberOfLines?: number;
  icon?: IconName;
  /** An avatar or tile in place of `icon`; the title becomes a bold name. */
  leading?: ReactNode;
  /** Not interactive: a screen reader treats the row as one element. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  color = 'ink',
  subtitleColor = 'muted',
  numberOfLines,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <View className="flex-1">
        <Text
          size={leading ? 'sm' : 'base'}
          weight={leading ? 'bold' : 'medium'}
          color={color}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="xs" color={subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        ROW_CLASSES,
        'active:bg-inset',
        isDisabled && 'opacity-40',
      )}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
