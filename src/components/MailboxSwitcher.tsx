import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useActiveAccount } from '../hooks/useActiveAccount';
import { useServerTime } from '../hooks/useServerTime';
import { useAppSelector } from '../hooks/useStore';
import { selectOtherMailboxNeedsAttention } from '../reducers/mailboxOverview';
import { Icon } from '../styles/Icon';
import { Text } from '../styles/Text';
import { MailboxAvatar } from './mailboxes/MailboxAvatar';
import { SwitcherSheet } from './mailboxes/SwitcherSheet';
import { useSheets } from './sheets/useSheets';

interface MailboxSwitcherProps {
  /** Leaves out the name, for the folder rail. */
  isCompact?: boolean;
}

/** The pill that names the active mailbox and opens the list of all. */
export function MailboxSwitcher({
  isCompact = false,
}: MailboxSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useSheets();
  const account = useActiveAccount();
  const time = useServerTime();
  const hasDot = useAppSelector(state =>
    selectOtherMailboxNeedsAttention(state, time),
  );

  return (
    <Pressable
      role="button"
      aria-label={t(
        hasDot ? 'mailboxes.switcherWithAttention' : 'mailboxes.switcher',
        {
          name: account.displayName,
        },
      )}
      onPress={() => void showSheet(close => <SwitcherSheet onClose={close} />)}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center rounded-full bg-inset p-1.5 active:opacity-60',
        isCompact ? 'self-center' : 'gap-2 self-start pr-2.5',
      )}
    >
      <MailboxAvatar account={account} size="small" />
      {!isCompact && (
        <Text weight="bold" numberOfLines={1} className="shrink">
          {account.displayName}
        </Text>
      )}
      <Icon name="chevron-down" size={20} />
      {hasDot && (
        <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-surface bg-danger" />
      )}
    </Pressable>
  );
}
