import { partition } from 'es-toolkit';

import { type ActionNotice, isAnswer } from '../../models/pendingAction';

/** A lost answer can cost a deadline, and a corrupt action may have been one. */
export function isCriticalNotice(notice: ActionNotice): boolean {
  return notice.type === 'corrupt' || isAnswer(notice.action);
}

export function sortCriticalFirst(
  notices: readonly ActionNotice[],
): ActionNotice[] {
  return partition(notices, isCriticalNotice).flat();
}
