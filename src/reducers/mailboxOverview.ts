import { sumBy } from 'es-toolkit';

import { getCertificateStatus } from '../core/accounts/certificateStatus';
import type { Account } from '../models/account';
import { selectAccounts, selectActiveAccount } from './accounts';
import { selectIsOffline, selectSession } from './connection';
import { selectQueueFailure, selectMail } from './mail';
import { selectDraftCount, selectUnsentCount } from './outbox';
import type { RootState } from './rootReducer';

export interface MailboxCounts {
  unreadCount: number;
  openReceiptCount: number;
  /** Messages and actions that are waiting, have failed or were refused. */
  notSentCount: number;
}

/** Counts of what exists only on this device. */
export interface UnsentWork {
  answers: number;
  messages: number;
  drafts: number;
  changes: number;
}

/** Returns a new object: select it with `shallowEqual`. */
export function selectMailboxCounts(
  state: RootState,
  accountId: string,
): MailboxCounts {
  const { folders, messages, notices, pendingActions } = selectMail(
    state,
    accountId,
  );
  const blockedActionCount = selectQueueFailure(state, accountId)
    ? pendingActions.length
    : 0;
  return {
    unreadCount: sumBy(folders, folder =>
      folder.type === 'trash' ? 0 : folder.unreadCount,
    ),
    openReceiptCount: messages.openReceipts.length,
    notSentCount:
      selectUnsentCount(state, accountId) + blockedActionCount + notices.length,
  };
}

function selectNeedsAttention(
  state: RootState,
  account: Account,
  time: number,
): boolean {
  const { notSentCount, openReceiptCount } = selectMailboxCounts(
    state,
    account.id,
  );
  const { failure } = selectSession(state, account.id);
  return (
    notSentCount + openReceiptCount > 0 ||
    getCertificateStatus(account, failure, time).kind !== 'valid'
  );
}

export function selectOtherMailboxNeedsAttention(
  state: RootState,
  time: number,
): boolean {
  const activeAccount = selectActiveAccount(state);
  return selectAccounts(state).some(
    account =>
      account !== activeAccount && selectNeedsAttention(state, account, time),
  );
}

export function selectCanReloadAllMail(state: RootState): boolean {
  return (
    !selectIsOffline(state) &&
    selectAccounts(state).every(({ id }) => !selectSession(state, id).failure)
  );
}

/** Returns a new object: select it with `shallowEqual`. */
export function selectUnsentWork(
  state: RootState,
  accounts: readonly Account[],
): UnsentWork {
  const mailStates = accounts.map(({ id }) => selectMail(state, id));
  const actions = sumBy(mailStates, mail => mail.pendingActions.length);
  const answers = sumBy(mailStates, mail => mail.pendingAnswers.length);
  const messages = sumBy(accounts, ({ id }) => selectUnsentCount(state, id));
  return {
    answers,
    messages,
    drafts: sumBy(accounts, ({ id }) => selectDraftCount(state, id)) - messages,
    changes: actions - answers,
  };
}
