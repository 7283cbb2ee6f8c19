import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Seal } from '../components/Seal';

/** Looks like the launch screen, and hides whatever lies under it. */
export function PrivacyCover(): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center bg-surface">
      <Seal size={120} />
    </View>
  );
}
