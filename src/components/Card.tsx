import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  className?: string;
  children: ReactNode;
}

/** Draws a divider between its direct children. */
export function Card({ className, children }: CardProps): ReactNode {
  return (
    <View className={clsx('overflow-hidden rounded-2xl bg-surface', className)}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-line" />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
