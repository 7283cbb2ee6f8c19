import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { IconName } from '../styles/Icon';
import { Text } from '../styles/Text';
import type { Tone } from '../styles/tones';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** `danger` marks an error, which is also announced. */
  tone?: Tone;
  /** Buttons, such as a retry. */
  children?: ReactNode;
}

/** Fills a pane that has nothing to show: empty, offline or failed. */
export function EmptyState({
  icon,
  title,
  text,
  tone = 'attention',
  children,
}: EmptyStateProps): ReactNode {
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <View className="w-full max-w-[420px] grow items-center justify-center gap-4 self-center px-6 py-8">
      <Illustration icon={icon} tone={tone} />
      <View className="gap-1 self-stretch">
        <Text role="heading" size="base" weight="bold" className="text-center">
          {title}
        </Text>
        {text !== undefined && (
          <Text color="muted" className="text-center">
            {text}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
