import { omit } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppSelector } from '../../hooks/useStore';
import type { OutboxItem } from '../../models/outbox';
import { selectOutboxItem } from '../../reducers/outbox';

const VOLATILE_FIELDS = ['draft', 'updatedAt', 'uploadProgress'] as const;

export type EditorItem = Omit<OutboxItem, (typeof VOLATILE_FIELDS)[number]>;

/** Omits what typing and uploading change, so that neither renders the editor. */
export function useEditorItem(draftId: string): EditorItem | undefined {
  const accountId = useActiveAccount().id;
  return useAppSelector(state => {
    const item = selectOutboxItem(state, accountId, draftId);
    return item && omit(item, VOLATILE_FIELDS);
  }, shallowEqual);
}
