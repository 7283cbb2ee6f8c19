import type { FlashListProps } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';

const FIRST_SCREEN_ROW_COUNT = 50;

interface InitialRows<Row> {
  hasFirstScreen: boolean;
  listProps: Pick<
    FlashListProps<Row>,
    'contentContainerStyle' | 'data' | 'onLoad'
  >;
}

/** Withholds most rows until FlashList has measured some to estimate the rest. */
export function useInitialRows<Row>(
  rows: readonly Row[],
  initialScrollIndex: number,
): InitialRows<Row> {
  const [isLoaded, setIsLoaded] = useState(false);
  // The render that adds the withheld rows completes the first screen.
  const hasFirstScreen = useDeferredValue(isLoaded);
  const { height } = useWindowDimensions();
  const isRestoring = !isLoaded && initialScrollIndex > 0;
  // Rows past `initialScrollIndex` would be misplaced (Shopify/flash-list#2307).
  const rowCount = isRestoring
    ? initialScrollIndex + 1
    : FIRST_SCREEN_ROW_COUNT;
  return {
    hasFirstScreen,
    listProps: {
      data: isLoaded ? rows : rows.slice(0, rowCount),
      // Lets the last row scroll to the top.
      contentContainerStyle: isRestoring
        ? { paddingBottom: height }
        : undefined,
      onLoad: () => setIsLoaded(true),
    },
  };
}
