import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../../components/CardSegment';
import type { DayPosition } from '../../../core/mail/dayGroups';
import type { GetMessageActions } from '../actions/useMessageActions';
import { DayHeading } from './DayHeading';
import { MessageRow, type MessageRowState } from './MessageRow';
import { SwipeableRow } from './SwipeableRow';

export interface MessageListItemProps extends MessageRowState, DayPosition {
  today: string;
  getActions: GetMessageActions;
  onSwipedChange: (messageId: string, isSwiped: boolean) => void;
}

/** Compared by value: a pending action gives its row a new identity each time. */
export const MessageListItem = memo(function MessageListItem({
  day,
  today,
  isFirstOfDay,
  isLastOfDay,
  getActions,
  onSwipedChange,
  ...row
}: MessageListItemProps): ReactNode {
  const actions = getActions([row.message]);
  return (
    <View className={isLastOfDay ? 'px-4 pb-3' : 'px-4'}>
      {isFirstOfDay && <DayHeading day={day} today={today} />}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <SwipeableRow
          messageId={row.message.id}
          actions={actions}
          isEnabled={row.isChecked === undefined}
          isSwiped={row.isSwiped}
          onSwipedChange={onSwipedChange}
        >
          <MessageRow {...row} actions={Object.values(actions)} />
        </SwipeableRow>
      </CardSegment>
    </View>
  );
}, isEqual);
