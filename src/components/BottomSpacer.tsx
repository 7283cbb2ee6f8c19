import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomSpacerProps {
  hasFloatingButton?: boolean;
}

/** Lets the end of a list scroll clear of the home bar. */
export function BottomSpacer({
  hasFloatingButton = false,
}: BottomSpacerProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={hasFloatingButton ? 'pt-[88px]' : 'pt-4'}
      style={{ paddingBottom: bottom }}
    />
  );
}
