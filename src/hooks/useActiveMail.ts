import type { MailState } from '../models/mail';
import { selectMail } from '../reducers/mail';
import { useActiveAccount } from './useActiveAccount';
import { useAppSelector } from './useStore';

/** Selects from the mail state of the active mailbox. */
export function useActiveMail<Value>(
  selectValue: (mail: MailState) => Value,
): Value {
  const account = useActiveAccount();
  return useAppSelector(state => selectValue(selectMail(state, account.id)));
}
