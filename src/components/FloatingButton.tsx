import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../styles/Icon';
import { Text } from '../styles/Text';
import { useTheme } from '../styles/ThemeProvider';

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)' },
});

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  showsLabel?: boolean;
  variant?: 'primary' | 'secondary';
}

/** Sits at the bottom right of its parent; end lists with `BottomSpacer`. */
export function FloatingButton({
  icon,
  label,
  onPress,
  showsLabel = false,
  variant = 'primary',
}: FloatingButtonProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const color = variant === 'primary' ? 'black' : 'ink';
  // The shadow is invisible in the dark theme, so the fill sets the button off.
  const secondaryFill =
    useTheme().scheme === 'dark' ? 'bg-inset' : 'bg-surface';
  return (
    <View
      className="absolute bottom-4 right-4 rounded-full"
      style={[styles.shadow, { marginBottom: bottom }]}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className={clsx(
          'min-h-14 min-w-14 flex-row items-center justify-center gap-2 rounded-full active:opacity-70',
          variant === 'primary'
            ? 'bg-accent'
            : ['border border-line', secondaryFill],
          showsLabel && 'px-5',
        )}
      >
        <Icon name={icon} size={showsLabel ? 20 : 24} color={color} />
        {showsLabel && (
          <Text size="base" weight="extrabold" color={color}>
            {label}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
