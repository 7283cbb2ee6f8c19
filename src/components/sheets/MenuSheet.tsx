import type { ReactNode } from 'react';

import type { IconName } from '../../styles/Icon';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { CancelButton } from './CancelButton';
import { SheetLayout } from './SheetLayout';

export interface MenuItem {
  icon: IconName;
  label: string;
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  text?: string;
  items: readonly MenuItem[];
}

export function MenuSheet({
  title,
  text,
  items,
  onClose,
}: MenuOptions & { onClose: (item?: MenuItem) => void }): ReactNode {
  return (
    <SheetLayout title={title} text={text}>
      <Card>
        {items.map(item => (
          <ListRow
            key={item.label}
            icon={item.icon}
            title={item.label}
            subtitle={item.subtitle}
            color={item.isDestructive ? 'danger' : 'ink'}
            isDisabled={item.isDisabled}
            onPress={() => onClose(item)}
          />
        ))}
      </Card>
      <CancelButton onPress={onClose} />
    </SheetLayout>
  );
}
