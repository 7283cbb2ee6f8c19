import {
  createContext,
  memo,
  type ReactNode,
  type RefObject,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Tone } from '../../../styles/tones';
import { ActionButton, type MessageAction } from '../actions/ActionButton';
import type { GetMessageActions } from '../actions/useMessageActions';

type Slots = Partial<Record<'left' | 'row' | 'right', ReactNode>>;

const SlotsContext = createContext<Slots>({});

function Slot({ name }: { name: keyof Slots }): ReactNode {
  return useContext(SlotsContext)[name];
}

interface SwipeHandlers {
  onStart: () => void;
  onWillOpen: (direction: SwipeDirection) => void;
  onClose: () => void;
}

interface SwipeFrameProps {
  swipeableRef: RefObject<SwipeableMethods | null>;
  handlersRef: RefObject<SwipeHandlers | null>;
  isEnabled: boolean;
}

/**
 * Each render of `Swipeable` rebuilds its gestures. Content therefore arrives by
 * context and handlers by ref, so that recycling a row does not render it.
 */
const SwipeFrame = memo(function SwipeFrame({
  swipeableRef,
  handlersRef,
  isEnabled,
}: SwipeFrameProps): ReactNode {
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => handlersRef.current?.onStart()}
      onSwipeableWillOpen={side => handlersRef.current?.onWillOpen(side)}
      onSwipeableClose={() => handlersRef.current?.onClose()}
      renderLeftActions={() => (
        <View className="w-24 flex-row">
          <Slot name="left" />
        </View>
      )}
      renderRightActions={() => (
        <View className="w-44 flex-row">
          <Slot name="right" />
        </View>
      )}
    >
      <Slot name="row" />
    </Swipeable>
  );
});

interface SwipeableRowProps {
  messageId: string;
  actions: ReturnType<GetMessageActions>;
  isEnabled: boolean;
  /** True from the start of a drag until the row has closed again. */
  isSwiped: boolean;
  onSwipedChange: (messageId: string, isSwiped: boolean) => void;
  children: ReactNode;
}

/** Swiping right toggles the read state; swiping left reveals two buttons. */
export function SwipeableRow({
  messageId,
  actions,
  isEnabled,
  isSwiped,
  onSwipedChange,
  children,
}: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const handlersRef = useRef<SwipeHandlers>(null);

  useLayoutEffect(() => {
    handlersRef.current = {
      onStart: () => onSwipedChange(messageId, true),
      onWillOpen: direction => {
        if (direction === SwipeDirection.RIGHT) {
          swipeableRef.current?.close();
          actions.toggleRead.onPress();
        }
      },
      onClose: () => onSwipedChange(messageId, false),
    };
  });

  // Ends the swipe when another row is swiped, or this one is recycled or removed.
  useLayoutEffect(() => {
    const swipeable = swipeableRef.current;
    return () => {
      if (isSwiped) {
        swipeable?.close();
        onSwipedChange(messageId, false);
      }
    };
  }, [isSwiped, messageId, onSwipedChange]);

  const renderButton = (action: MessageAction, tone: Tone): ReactNode => (
    <ActionButton
      {...action}
      tone={tone}
      onPress={() => {
        onSwipedChange(messageId, false);
        action.onPress();
      }}
    />
  );

  const slots: Slots = {
    left: isSwiped && renderButton(actions.toggleRead, 'info'),
    row: children,
    right: isSwiped && (
      <>
        {renderButton(actions.move, 'attention')}
        {renderButton(actions.trash, 'danger')}
      </>
    ),
  };

  return (
    <SlotsContext value={slots}>
      <SwipeFrame
        swipeableRef={swipeableRef}
        handlersRef={handlersRef}
        isEnabled={isEnabled}
      />
    </SlotsContext>
  );
}
