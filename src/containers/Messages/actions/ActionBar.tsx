import type { ReactNode } from 'react';

import { BottomBar } from '../../../components/BottomBar';
import { ActionButton, type MessageAction } from './ActionButton';

interface ActionBarProps {
  actions: readonly MessageAction[];
  isDisabled?: boolean;
}

export function ActionBar({ actions, isDisabled }: ActionBarProps): ReactNode {
  return (
    <BottomBar className="flex-row px-1 py-2">
      {actions.map(action => (
        <ActionButton key={action.label} {...action} isDisabled={isDisabled} />
      ))}
    </BottomBar>
  );
}
