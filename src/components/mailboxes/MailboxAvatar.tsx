import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Account } from '../../models/account';
import { Avatar } from '../Avatar';

const MAILBOX_COLORS = [
  { tone: 'accent', ringClass: 'border-accent' },
  { tone: 'info', ringClass: 'border-info' },
  { tone: 'success', ringClass: 'border-success' },
  { tone: 'danger', ringClass: 'border-danger' },
  { tone: 'neutral', ringClass: 'border-ink' },
  { tone: 'attention', ringClass: 'border-attention' },
] as const;

interface MailboxAvatarProps {
  account: Account;
  size?: 'medium' | 'small';
}

/** Shows a mailbox in its own colour. The ring sets a pale tint off the pill. */
export function MailboxAvatar({
  account,
  size,
}: MailboxAvatarProps): ReactNode {
  const color = MAILBOX_COLORS[account.colorIndex % MAILBOX_COLORS.length];
  return (
    <View>
      <Avatar name={account.displayName} tone={color?.tone} size={size} />
      <View
        className={clsx(
          'absolute aspect-square w-full rounded-full border-2',
          color?.ringClass,
        )}
      />
    </View>
  );
}
