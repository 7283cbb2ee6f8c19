import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

interface SkeletonRowProps {
  index: number;
  className?: string;
}

export function SkeletonRow({ index, className }: SkeletonRowProps): ReactNode {
  return (
    <View className={clsx('flex-row items-center gap-3 p-4', className)}>
      <View className="h-10 w-10 rounded-full bg-inset" />
      <View className="flex-1 gap-2">
        <View
          className={clsx(
            'h-3.5 rounded-full bg-inset',
            index % 2 === 0 ? 'w-3/5' : 'w-2/5',
          )}
        />
        <View className="h-3 w-4/5 rounded-full bg-inset" />
      </View>
    </View>
  );
}

export function ListSkeleton({
  rowCount = 5,
}: {
  rowCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        {range(rowCount).map(index => (
          <SkeletonRow key={index} index={index} />
        ))}
      </Card>
    </View>
  );
}
