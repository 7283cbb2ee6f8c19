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
  actions: ReturnType<GetMessageActions>;
  isEnabled: boolean;
  /** True from the start of a drag until the row has closed again. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  children: ReactNode;
}

/** Swiping right toggles the read state; swiping left reveals two buttons. */
export function SwipeableRow({
  actions,
  isEnabled,
  isSwiped,
  onSwipedChange,
  children,
}: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Closes the row when another one is swiped, or when the list recycles it.
  useLayoutEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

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
          onSwipedChange(false);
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
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableClose={() => onSwipedChange(false)}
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
