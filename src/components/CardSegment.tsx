import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  className?: string;
  children: ReactNode;
}

/** One row of a virtualized list; adjacent rows together look like a `Card`. */
export function CardSegment({
  isFirst,
  isLast,
  className,
  children,
}: CardSegmentProps): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-2xl',
        isLast && 'rounded-b-2xl',
        className,
      )}
    >
      {!isFirst && <View className="h-px bg-line" />}
      {children}
    </View>
  );
}
