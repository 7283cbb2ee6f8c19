import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createForwardTemplate,
  createReplyTemplate,
} from '../core/outbox/replyTemplates';
import type { MailMessage, MessageContent } from '../models/mail';
import type { DraftTemplate } from '../models/outbox';
import { loadContentToQuote } from '../reducers/outbox';
import { useActiveAccount } from './useActiveAccount';
import { useFormats } from './useFormats';
import { useAppDispatch } from './useStore';

const EMPTY_CONTENT: MessageContent = { body: '', attachments: [] };

interface ReplyTemplates {
  /** Quotes nothing if the message's content is unavailable. */
  loadReplyTemplate: (message: MailMessage) => Promise<DraftTemplate>;
  /** Resolves with null if the message's content is unavailable. */
  loadForwardTemplate: (message: MailMessage) => Promise<DraftTemplate | null>;
}

export function useReplyTemplates(): ReplyTemplates {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;

  return useMemo(() => {
    const getAttribution = ({ sentAt, senderName }: MailMessage): string =>
      t('compose.attribution', {
        time: formatDateTime(sentAt),
        name: senderName,
      });
    const loadContent = ({ id }: MailMessage): Promise<MessageContent | null> =>
      dispatch(loadContentToQuote(accountId, id));
    return {
      loadReplyTemplate: async message => {
        const content = (await loadContent(message)) ?? EMPTY_CONTENT;
        const attribution = getAttribution(message);
        return createReplyTemplate({ message, content, attribution });
      },
      loadForwardTemplate: async message => {
        const content = await loadContent(message);
        const attribution = getAttribution(message);
        return (
          content && createForwardTemplate({ message, content, attribution })
        );
      },
    };
  }, [accountId, dispatch, formatDateTime, t]);
}
