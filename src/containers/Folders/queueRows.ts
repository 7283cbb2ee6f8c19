import { partition } from 'es-toolkit';

import { sortCriticalFirst } from '../../core/mail/noticeOrder';
import {
  type ActionNotice,
  isAnswer,
  type PendingAction,
} from '../../models/pendingAction';

type Section = 'notices' | 'answers' | 'others';

export type QueueRow =
  | { type: 'heading'; id: Section }
  | { type: 'notice'; id: string; notice: ActionNotice }
  | {
      type: 'action';
      id: string;
      action: PendingAction;
      isFirst: boolean;
      isLast: boolean;
    };

function createSection(id: Section, rows: QueueRow[]): QueueRow[] {
  return rows.length > 0 ? [{ type: 'heading', id }, ...rows] : [];
}

function createActionRows(actions: PendingAction[]): QueueRow[] {
  return actions.map((action, index) => ({
    type: 'action',
    id: action.id,
    action,
    isFirst: index === 0,
    isLast: index === actions.length - 1,
  }));
}

/** Answers come first, so that hundreds of moves cannot hide one. */
export function listQueueRows(
  actions: readonly PendingAction[],
  notices: readonly ActionNotice[],
): QueueRow[] {
  const [answers, others] = partition(actions, isAnswer);
  const noticeRows = sortCriticalFirst(notices).map((notice): QueueRow => ({
    type: 'notice',
    id: notice.id,
    notice,
  }));
  return [
    ...createSection('answers', createActionRows(answers)),
    ...createSection('notices', noticeRows),
    ...createSection('others', createActionRows(others)),
  ];
}
