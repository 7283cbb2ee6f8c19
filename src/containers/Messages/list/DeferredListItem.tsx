import { useLayoutState } from '@shopify/flash-list';
import {
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import { SkeletonRow } from '../../../components/ListSkeleton';
import { MessageListItem, type MessageListItemProps } from './MessageListItem';

/** Scrolling recycles a cell by about one screen of rows; more is a jump. */
const MAX_SCROLL_STEP = 50;

interface DeferredListItemProps {
  index: number;
  /** The query whose results the list shows. */
  searchQuery: string | undefined;
  /** False while the list renders its first screen. */
  startsAsSkeleton: boolean;
  item: MessageListItemProps;
}

function replacesAllRows(
  previous: DeferredListItemProps,
  next: DeferredListItemProps,
): boolean {
  return (
    previous.searchQuery !== next.searchQuery ||
    Math.abs(previous.index - next.index) > MAX_SCROLL_STEP
  );
}

/**
 * A jump or a search result replaces every row at once. Such rows render in the
 * background, where input can interrupt them; all other updates are immediate.
 */
export function DeferredListItem(props: DeferredListItemProps): ReactNode {
  const initialProps = props.startsAsSkeleton ? null : props;
  const deferredProps = useDeferredValue(props, initialProps);
  const [shownProps, setShownProps] = useState(initialProps);
  const isReady =
    deferredProps === props ||
    (shownProps !== null && !replacesAllRows(shownProps, props));
  if (isReady && shownProps !== props) {
    setShownProps(props);
  }

  // The list measures the new content before it is painted.
  const [wasReady, setWasReady] = useLayoutState(isReady);
  useLayoutEffect(() => {
    if (wasReady !== isReady) {
      const skipsListLayout = !isReady;
      setWasReady(isReady, skipsListLayout);
    }
  }, [isReady, setWasReady, wasReady]);

  const isStale = shownProps?.item.message.id !== props.item.message.id;
  return (
    <View
      // Without it, each change of opacity would move the native views.
      collapsable={false}
      pointerEvents={isStale ? 'none' : 'auto'}
      className={isStale ? 'opacity-40' : 'opacity-100'}
    >
      {shownProps ? (
        <MessageListItem {...shownProps.item} />
      ) : (
        <SkeletonRow index={props.index} className="mx-4 h-24 bg-surface" />
      )}
    </View>
  );
}
