import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../styles/Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  isDisabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          className={clsx(
            'w-12 rounded-full p-[3px]',
            value ? 'items-end bg-accent' : 'items-start bg-inset',
          )}
        >
          <View
            className={clsx(
              'h-[22px] w-[22px] rounded-full',
              value ? 'bg-black' : 'bg-muted',
            )}
          />
        </View>
      }
    />
  );
}
