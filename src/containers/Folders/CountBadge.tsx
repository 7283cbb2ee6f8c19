import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats } from '../../hooks/useFormats';
import { Text } from '../../styles/Text';

interface CountBadgeProps {
  count: number;
  isAccented: boolean;
  className?: string;
}

export function CountBadge({
  count,
  isAccented,
  className,
}: CountBadgeProps): ReactNode {
  const { formatNumber } = useFormats();
  if (count === 0) {
    return null;
  }
  return (
    <View
      className={clsx(
        'min-w-[23px] items-center rounded-full px-1.5 py-[3px]',
        isAccented ? 'bg-accent' : 'bg-inset',
        className,
      )}
    >
      <Text size="xs" weight="bold" color={isAccented ? 'black' : 'muted'}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}
