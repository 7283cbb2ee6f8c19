import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MailboxWarnings } from '../../../components/mail/MailboxWarnings';
import { NoticeSummary } from '../../../components/mail/NoticeSummary';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { usePaneLayout } from '../../../hooks/usePaneLayout';

/** Repeats warnings of the folder list in the layouts where it is not visible. */
export function ListWarnings(): ReactNode {
  const layout = usePaneLayout();
  const noticeCount = useActiveMail(mail => mail.notices.length);
  return (
    <View className="gap-3 px-4">
      {layout === 'rail' && <MailboxWarnings />}
      {layout === 'single' && noticeCount > 0 && (
        <NoticeSummary count={noticeCount} />
      )}
      {/* Adds the gap below the last card, and no space without cards. */}
      <View />
    </View>
  );
}
