import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FoldersPane } from '../containers/Folders/FoldersPane';
import { MessageDetailPane } from '../containers/Messages/MessageDetailPane';
import { MessageListPane } from '../containers/Messages/MessageListPane';
import { useActiveAccount } from '../hooks/useActiveAccount';
import { usePaneLayout } from '../hooks/usePaneLayout';
import { MailStack } from './MailStack';

/** Keyed by account, so that no pane keeps state of the previous mailbox. */
export function MailLayout(): ReactNode {
  const layout = usePaneLayout();
  const account = useActiveAccount();
  if (layout === 'single') {
    return <MailStack key={account.id} />;
  }
  const isWide = layout === 'wide';
  return (
    <View key={account.id} className="flex-1 flex-row">
      <View
        className={clsx(
          'border-r border-line',
          isWide ? 'w-[290px]' : 'w-[88px]',
        )}
      >
        <FoldersPane />
      </View>
      <View
        className={clsx(
          'max-w-[420px] border-r border-line',
          isWide ? 'w-[34%]' : 'w-[42%]',
        )}
      >
        <MessageListPane />
      </View>
      <View className="flex-1">
        <MessageDetailPane />
      </View>
    </View>
  );
}
