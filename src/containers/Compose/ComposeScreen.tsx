import { type ReactNode, useEffect } from 'react';

import { hideToast } from '../../components/Toast';
import type { ScreenProps } from '../../models/navigation';
import { DraftEditor } from './DraftEditor';
import { useAutoClose } from './useAutoClose';
import { useEditorItem } from './useEditorItem';
import { useLeaveGuard } from './useLeaveGuard';

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactNode {
  const { draftId } = route.params;
  const item = useEditorItem(draftId);
  // A toast of the previous screen would cover the buttons that add files.
  useEffect(hideToast, []);
  useLeaveGuard(item);
  useAutoClose(item);

  // A discarded item is gone a moment before its screen.
  return item && <DraftEditor key={draftId} item={item} />;
}
