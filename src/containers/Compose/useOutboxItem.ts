import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppSelector } from '../../hooks/useStore';
import type { OutboxItem } from '../../models/outbox';
import { selectOutboxItem } from '../../reducers/outbox';

export function useOutboxItem(draftId: string): OutboxItem | undefined {
  const accountId = useActiveAccount().id;
  return useAppSelector(state => selectOutboxItem(state, accountId, draftId));
}
