import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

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
  return (
    // Edge-to-edge Android does not resize the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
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
