import type { ReactNode } from 'react';

import type { ScreenProps } from '../../models/navigation';
import { DraftEditor } from './DraftEditor';
import { useAutoClose } from './useAutoClose';
import { useEditorItem } from './useEditorItem';
import { useLeaveGuard } from './useLeaveGuard';

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactNode {
  const { draftId } = route.params;
  const item = useEditorItem(draftId);
  useLeaveGuard(item);
  useAutoClose(item);

  // A discarded item is gone a moment before its screen.
  return item && <DraftEditor key={draftId} item={item} />;
}
