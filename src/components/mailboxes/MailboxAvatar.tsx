import type { ReactNode } from 'react';

import type { Account } from '../../models/account';
import { Avatar, type AvatarTone } from '../Avatar';

const MAILBOX_TONES: readonly AvatarTone[] = [
  'accent',
  'info',
  'success',
  'danger',
  'attention',
  'neutral',
];

interface MailboxAvatarProps {
  account: Account;
  size?: 'medium' | 'small';
}

/** Shows a mailbox in its own colour. */
export function MailboxAvatar({
  account,
  size,
}: MailboxAvatarProps): ReactNode {
  const tone = MAILBOX_TONES[account.colorIndex % MAILBOX_TONES.length];
  return <Avatar name={account.displayName} tone={tone} size={size} />;
}
