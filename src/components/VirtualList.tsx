import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { useResizeAnchor } from './useResizeAnchor';

/** By default the first screen is mounted two rows per layout pass. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

interface CellProps extends ViewProps {
  ref: Ref<View>;
  index: number;
}

/** FlashList throws if a late layout event has an index past the end of its data. */
function Cell({ index: _index, onLayout, ...props }: CellProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => onLayoutRef.current?.(event)} />;
}

/**
 * `data` must not be a deferred value: FlashList applies it while rendering,
 * and an interrupted render leaves its cells out of step with the old data.
 */
export function VirtualList<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollHandlers = useResizeAnchor(listRef, props);
  useImperativeHandle(ref, () => listRef.current as FlashListRef<Item>);
  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={Cell}
      overrideProps={OVERRIDE_PROPS}
      {...props}
      {...scrollHandlers}
    />
  );
}
