import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a screen without a header clear of the status bar. */
export function TopSpacer(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <View style={{ height: top }} />;
}
