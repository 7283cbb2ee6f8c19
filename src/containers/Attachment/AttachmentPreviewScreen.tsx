import { type Attachment, getLegalDay } from '@siegelpost/contract';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pairSignatures } from '../../core/attachments/signatures';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { createMessageFile } from '../../models/attachments';
import type { PreviewSource, ScreenProps } from '../../models/navigation';
import { getServerTime } from '../../reducers/connection';
import { loadMessageContent } from '../../reducers/mail';
import { selectOutboxItem } from '../../reducers/outbox';
import { type PreviewEntry, PreviewPager } from './PreviewPager';

type SourceOf<Type> = Extract<PreviewSource, { type: Type }>;

function MessagePreview({
  messageId,
  attachmentIndex,
}: SourceOf<'message'>): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const account = useActiveAccount();
  const showError = useErrorToast();
  const [attachments, setAttachments] = useState<Attachment[]>([]);

  useEffect(() => {
    dispatch(loadMessageContent(account.id, messageId)).then(
      content => setAttachments(content.attachments),
      (error: unknown) => {
        if (navigation.isFocused()) {
          showError(error);
          navigation.goBack();
        }
      },
    );
  }, [dispatch, navigation, showError, account.id, messageId]);

  const entries = useMemo(
    () =>
      pairSignatures(attachments).map(({ file, index, signatures }) => ({
        index,
        file: createMessageFile(messageId, file),
        signatures: signatures.map(item => createMessageFile(messageId, item)),
      })),
    [attachments, messageId],
  );
  return <PreviewPager entries={entries} initialIndex={attachmentIndex} />;
}

function DraftPreview({
  draftId,
  attachmentIndex,
}: SourceOf<'draft'>): ReactNode {
  const account = useActiveAccount();
  const attachments = useAppSelector(
    state => selectOutboxItem(state, account.id, draftId)?.attachments,
  );
  const entries = useMemo(
    () =>
      (attachments ?? []).map((attachment, index): PreviewEntry => ({
        index,
        file: { type: 'draft', attachment },
        signatures: [],
      })),
    [attachments],
  );
  return <PreviewPager entries={entries} initialIndex={attachmentIndex} />;
}

function ReportPreview({ messageId }: SourceOf<'report'>): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [entries] = useState((): PreviewEntry[] => {
    const day = getLegalDay(dispatch(getServerTime()));
    const fileName = t('attachments.reportFileName', { day });
    const { language } = i18n;
    const file = { type: 'report', messageId, fileName, language } as const;
    return [{ index: 0, file, signatures: [] }];
  });
  return <PreviewPager entries={entries} initialIndex={0} />;
}

export function AttachmentPreviewScreen({
  route,
}: ScreenProps<'AttachmentPreview'>): ReactNode {
  const { source } = route.params;
  switch (source.type) {
    case 'message':
      return <MessagePreview {...source} />;
    case 'draft':
      return <DraftPreview {...source} />;
    case 'report':
      return <ReportPreview {...source} />;
  }
}
