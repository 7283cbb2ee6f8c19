import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomBarProps {
  /** Replaces the default padding and gap. */
  className?: string;
  children: ReactNode;
}

export function BottomBar({
  className = 'gap-3 px-4 py-3',
  children,
}: BottomBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-line bg-surface"
      style={{ paddingBottom: bottom }}
    >
      <View className={clsx('w-full max-w-form self-center', className)}>
        {children}
      </View>
    </View>
  );
}
