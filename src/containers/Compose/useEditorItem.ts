import { omit } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppSelector } from '../../hooks/useStore';
import type { OutboxItem } from '../../models/outbox';
import { selectOutboxItem } from '../../reducers/outbox';

export type EditorItem = Omit<OutboxItem, 'draft' | 'updatedAt'>;

/** The item without what a keystroke changes, so that only the fields render. */
export function useEditorItem(draftId: string): EditorItem | undefined {
  const accountId = useActiveAccount().id;
  return useAppSelector(state => {
    const item = selectOutboxItem(state, accountId, draftId);
    return item && omit(item, ['draft', 'updatedAt']);
  }, shallowEqual);
}
