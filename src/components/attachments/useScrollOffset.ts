import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ScrollOffsetProps {
  initialScrollOffset?: number;
  onScrollOffsetChange?: (offset: number) => void;
}

type ListProps<Item> = Pick<
  ScrollViewProps,
  'onContentSizeChange' | 'onScroll' | 'onScrollBeginDrag'
> & { ref: Ref<FlashListRef<Item>> };

/** Reports a list's offset, and restores one as soon as the content is tall enough. */
export function useScrollOffset<Item>({
  initialScrollOffset = 0,
  onScrollOffsetChange,
}: ScrollOffsetProps): ListProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const pendingOffsetRef = useRef(Math.floor(initialScrollOffset));
  return {
    ref: listRef,
    onContentSizeChange: () => {
      const offset = pendingOffsetRef.current;
      if (offset > 0) {
        listRef.current?.scrollToOffset({ offset, animated: false });
      }
    },
    onScrollBeginDrag: () => {
      pendingOffsetRef.current = 0;
    },
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      if (contentOffset.y >= pendingOffsetRef.current) {
        pendingOffsetRef.current = 0;
      }
      onScrollOffsetChange?.(contentOffset.y);
    },
  };
}
