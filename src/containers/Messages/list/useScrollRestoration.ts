import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import { listScrolled } from '../../../reducers/selection';
import { useInitialSelector } from '../useInitialSelector';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

type ScrollProps = Partial<FlashListProps<MailMessage>> & {
  ref: RefObject<FlashListRef<MailMessage> | null>;
};

/**
 * List props that restore the scroll position when a layout change remounts
 * the list, and return to the top when the user asks for other rows.
 */
export function useScrollRestoration(
  rowCount: number,
  searchQuery: string | undefined,
): ScrollProps {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<MailMessage>>(null);
  const revision = useAppSelector(state => state.selection.listRevision);
  const requestKey = `${revision} ${searchQuery}`;
  const previousRequestKeyRef = useRef(requestKey);
  const initialIndex = useInitialSelector(
    state => state.selection.firstVisibleRowIndex,
  );
  const isAtTop = useAppSelector(
    state => state.selection.firstVisibleRowIndex === 0,
  );
  const lastIndex = Math.max(0, rowCount - 1);

  useEffect(() => {
    if (previousRequestKeyRef.current !== requestKey) {
      previousRequestKeyRef.current = requestKey;
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [requestKey]);

  return {
    ref: listRef,
    initialScrollIndex:
      initialIndex > 0 ? Math.min(initialIndex, lastIndex) : undefined,
    // Anchored at the top, new mail would arrive above the visible rows.
    maintainVisibleContentPosition: { disabled: isAtTop },
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems: [firstItem] }) => {
      if (firstItem) {
        dispatch(listScrolled(firstItem.index ?? 0));
      }
    },
  };
}
