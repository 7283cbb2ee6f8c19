import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

type ScrollHandlers = Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;

/**
 * Keeps the first visible row in place when the list's width changes. FlashList
 * then estimates every skipped row anew, which shifts all rows below them.
 */
export function useResizeAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  { onLayout, onScroll }: ScrollHandlers,
): ScrollHandlers {
  const anchorRef = useRef({ index: 0, viewOffset: 0 });
  const widthRef = useRef(0);
  const isResized = (width: number): boolean =>
    Math.abs(width - widthRef.current) >= 1;

  const scrollToAnchor = async (): Promise<void> => {
    const target = { ...anchorRef.current, animated: false };
    await listRef.current?.scrollToIndex(target);
    // The first call cannot scroll past the previous content height.
    await listRef.current?.scrollToIndex(target);
  };

  return {
    onScroll: event => {
      onScroll?.(event);
      const list = listRef.current;
      const { contentOffset, layoutMeasurement } = event.nativeEvent;
      if (list && !isResized(layoutMeasurement.width)) {
        const index = list.getFirstVisibleIndex();
        const rowOffset =
          list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
        anchorRef.current = { index, viewOffset: contentOffset.y - rowOffset };
      }
    },
    onLayout: event => {
      onLayout?.(event);
      const { width } = event.nativeEvent.layout;
      if (isResized(width) && anchorRef.current.index > 0) {
        void scrollToAnchor();
      }
      widthRef.current = width;
    },
  };
}
