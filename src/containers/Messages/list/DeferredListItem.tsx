import { useLayoutState } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { SkeletonRow } from '../../../components/ListSkeleton';
import { MessageListItem, type MessageListItemProps } from './MessageListItem';
import type { RenderQueue } from './renderQueue';

/** Scrolling recycles a cell by about one screen of rows; more is a jump. */
const MAX_SCROLL_STEP = 50;

interface DeferredListItemProps {
  index: number;
  /** The query whose results the list shows. */
  searchQuery: string | undefined;
  /** False while the list renders its first screen. */
  startsAsSkeleton: boolean;
  renderQueue: RenderQueue;
  item: MessageListItemProps;
}

function shouldDefer(
  previous: DeferredListItemProps,
  next: DeferredListItemProps,
): boolean {
  const replacesAllRows =
    previous.searchQuery !== next.searchQuery ||
    Math.abs(previous.index - next.index) > MAX_SCROLL_STEP;
  return replacesAllRows && !isEqual(previous.item, next.item);
}

/**
 * A jump or a search result replaces every row at once. Such rows render in the
 * background, where input can interrupt them; all other updates are immediate.
 */
export function DeferredListItem(props: DeferredListItemProps): ReactNode {
  const [dequeuedProps, setDequeuedProps] = useState(
    props.startsAsSkeleton ? null : props,
  );
  const [shownProps, setShownProps] = useState(dequeuedProps);
  const isReady =
    dequeuedProps === props ||
    (shownProps !== null && !shouldDefer(shownProps, props));
  if (isReady && shownProps !== props) {
    setShownProps(props);
  }

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    return props.renderQueue.addRequest({
      rowIndex: props.index,
      renderRow: () => setDequeuedProps(props),
    });
  }, [isReady, props]);

  // The list measures the new content before it is painted.
  const [wasReady, setWasReady] = useLayoutState(isReady);
  useLayoutEffect(() => {
    if (wasReady !== isReady) {
      const skipsListLayout = !isReady;
      setWasReady(isReady, skipsListLayout);
    }
  }, [isReady, setWasReady, wasReady]);

  if (!shownProps) {
    return <SkeletonRow index={props.index} className="mx-4 h-24 bg-surface" />;
  }
  const isStale = shownProps.item.message.id !== props.item.message.id;
  return (
    <>
      <MessageListItem {...shownProps.item} />
      {/* Dims the row and takes its taps, since it is about to be replaced. */}
      {isStale && (
        <View
          testID="stale-row-cover"
          className="absolute inset-0 bg-canvas opacity-60"
        />
      )}
    </>
  );
}
