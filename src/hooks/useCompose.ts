import type { DirectoryEntry } from '@siegelpost/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { showToast } from '../components/Toast';
import { createRecipient } from '../core/outbox/drafts';
import type { MailMessage } from '../models/mail';
import type { DraftTemplate } from '../models/outbox';
import { selectMessage } from '../reducers/mail';
import { createDraft } from '../reducers/outbox';
import type { RootState } from '../reducers/rootReducer';
import { useActiveAccount } from './useActiveAccount';
import { useAppNavigation } from './useAppNavigation';
import { useReplyTemplates } from './useReplyTemplates';
import { useAppDispatch } from './useStore';

interface ComposeActions {
  composeNew: (entries?: readonly DirectoryEntry[]) => void;
  reply: (messageId: string) => void;
  forward: (messageId: string) => void;
  openDraft: (draftId: string) => void;
}

/** The ways into the Compose screen, for the active mailbox. */
export function useCompose(): ComposeActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const accountId = useActiveAccount().id;
  const templates = useReplyTemplates();

  return useMemo(() => {
    const openDraft = (draftId: string): void =>
      navigation.navigate('Compose', { draftId });
    const openTemplate = (template: DraftTemplate): void =>
      openDraft(dispatch(createDraft(accountId, template)));

    const composeFromMessage = async (
      messageId: string,
      loadTemplate: (message: MailMessage) => Promise<DraftTemplate | null>,
    ): Promise<void> => {
      const message = selectMessage(store.getState(), accountId, messageId);
      const template = message && (await loadTemplate(message));
      // A second tap, or the user has moved on while the content loaded.
      if (!navigation.isFocused()) {
        return;
      }
      if (template) {
        openTemplate(template);
      } else {
        showToast({ text: t('compose.originalUnavailable'), isError: true });
      }
    };

    return {
      openDraft,
      composeNew: (entries = []) =>
        openTemplate({ draft: { recipients: entries.map(createRecipient) } }),
      reply: messageId =>
        void composeFromMessage(messageId, templates.loadReplyTemplate),
      forward: messageId =>
        void composeFromMessage(messageId, templates.loadForwardTemplate),
    };
  }, [accountId, dispatch, navigation, store, t, templates]);
}
