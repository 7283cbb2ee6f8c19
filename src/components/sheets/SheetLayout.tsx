import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../../styles/Text';

interface SheetLayoutProps {
  title: string;
  text?: string;
  children: ReactNode;
}

/** The root of every sheet's content. The sheet scrolls when it is too tall. */
export function SheetLayout({
  title,
  text,
  children,
}: SheetLayoutProps): ReactNode {
  useAnnouncement(title);
  return (
    <View role="dialog" aria-modal aria-label={title} className="gap-3 px-4">
      <View className="gap-1">
        <Text role="heading" size="xl" weight="bold" numberOfLines={3}>
          {title}
        </Text>
        {text !== undefined && <Text color="muted">{text}</Text>}
      </View>
      {children}
    </View>
  );
}
