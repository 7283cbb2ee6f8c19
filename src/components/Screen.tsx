import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard; usually a `BottomBar`. */
  footer?: ReactNode;
  background?: 'canvas' | 'surface';
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background = 'canvas',
  children,
}: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the padding that the footer has for the home bar.
      keyboardVerticalOffset={footer ? -bottom : 0}
      className={clsx(
        'flex-1',
        background === 'canvas' ? 'bg-canvas' : 'bg-surface',
      )}
    >
      {header}
      <View className="flex-1">{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}
