import type { ReactNode } from 'react';

import type { MessageAttachments } from '../../models/attachments';
import { Avatar } from '../Avatar';
import { CardSegment } from '../CardSegment';
import { ListRow } from '../ListRow';
import { useSaveForOfflineAction } from './useSaveForOfflineAction';

/** The last row of the attachment list. */
export function SaveForOfflineRow(message: MessageAttachments): ReactNode {
  const { icon, label, subtitle, onPress } = useSaveForOfflineAction(message);
  return (
    <CardSegment isFirst={false} isLast>
      <ListRow
        leading={<Avatar icon={icon} />}
        title={label}
        subtitle={subtitle}
        onPress={onPress}
      />
    </CardSegment>
  );
}
