import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { NotLoadedState } from '../../components/mail/NotLoadedState';
import { ScrollBody } from '../../components/ScrollBody';
import { isMailboxComplete } from '../../core/mail/completeness';
import { useActiveMail } from '../../hooks/useActiveMail';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { useAppSelector } from '../../hooks/useStore';
import { DetailFrame } from './detail/DetailFrame';
import { MessageDetail } from './detail/MessageDetail';
import { useInitialSelector } from './useInitialSelector';

function MissingMessage(): ReactNode {
  const { t } = useTranslation();
  const isComplete = useActiveMail(isMailboxComplete);
  return isComplete ? (
    <EmptyState
      tone="neutral"
      icon="email-remove-outline"
      title={t('messages.detail.missingTitle')}
      text={t('messages.detail.missingText')}
    />
  ) : (
    <NotLoadedState />
  );
}

export function MessageDetailPane(): ReactNode {
  const { t } = useTranslation();
  const isSinglePane = usePaneLayout() === 'single';
  const initialId = useInitialSelector(state => state.selection.messageId);
  // A stacked pane keeps its message while it slides out after being closed.
  const messageId = useAppSelector(
    state => state.selection.messageId ?? (isSinglePane ? initialId : null),
  );
  const message = useActiveMail(({ messages }) =>
    messageId === null ? undefined : messages.byId.get(messageId),
  );

  if (message) {
    return <MessageDetail key={message.id} message={message} />;
  }
  return (
    <DetailFrame title={t('messages.detail.title')}>
      <ScrollBody>
        {messageId === null ? (
          <EmptyState
            tone="neutral"
            icon="email-outline"
            title={t('messages.detail.noSelectionTitle')}
            text={t('messages.detail.noSelectionText')}
          />
        ) : (
          <MissingMessage />
        )}
      </ScrollBody>
    </DetailFrame>
  );
}
