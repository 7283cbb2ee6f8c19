import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Tone } from '../../../styles/tones';
import { ActionButton, type MessageAction } from '../actions/ActionButton';
import type { GetMessageActions } from '../actions/useMessageActions';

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

  const handleWillOpen = (direction: SwipeDirection): void => {
    if (direction === SwipeDirection.RIGHT) {
      swipeableRef.current?.close();
      actions.toggleRead.onPress();
    }
  };

  const renderButton = (action: MessageAction, tone: Tone): ReactNode =>
    isSwiped && (
      <ActionButton
        {...action}
        tone={tone}
        onPress={() => {
          onSwipedChange(messageId, false);
          action.onPress();
        }}
      />
    );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(messageId, true)}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableClose={() => onSwipedChange(messageId, false)}
      renderLeftActions={() => (
        <View className="w-24 flex-row">
          {renderButton(actions.toggleRead, 'info')}
        </View>
      )}
      renderRightActions={() => (
        <View className="w-44 flex-row">
          {renderButton(actions.move, 'attention')}
          {renderButton(actions.trash, 'danger')}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
