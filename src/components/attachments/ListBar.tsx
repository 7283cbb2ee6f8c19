import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';

interface ListBarProps {
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Stays in view under the attachment list while an action on it is under way. */
export function ListBar({
  closeLabel,
  onClose,
  children,
}: ListBarProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1 border-t border-line bg-surface py-2 pl-1.5 pr-4">
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
      {children}
    </View>
  );
}
