import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sortCriticalFirst } from '../../core/mail/noticeOrder';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useActiveMail } from '../../hooks/useActiveMail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueueFailure } from '../../hooks/useQueueFailure';
import { useAppDispatch } from '../../hooks/useStore';
import { listOpened } from '../../reducers/selection';
import { Callout } from '../Callout';
import { CertificateCallout } from '../mailboxes/CertificateCallout';
import { LostMailboxesCallout } from '../mailboxes/LostMailboxesCallout';
import { UnsentCard } from '../outbox/UnsentCard';
import { NoticeCard } from './NoticeCard';
import { NoticeSummary } from './NoticeSummary';

const MAX_NOTICE_CARDS = 2;

/** The cards for everything that did not reach the backend, or soon cannot. */
export function MailboxWarnings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const account = useActiveAccount();
  const queueFailure = useQueueFailure();
  const notices = useActiveMail(mail => mail.notices);
  const answerCount = useActiveMail(mail => mail.pendingAnswers.length);
  const draftsFolderId = useActiveMail(
    mail => mail.folders.find(({ type }) => type === 'drafts')?.id ?? null,
  );

  return (
    <>
      <CertificateCallout account={account} />
      <LostMailboxesCallout />
      {queueFailure && answerCount > 0 && (
        <Callout
          tone="danger"
          icon="cloud-upload-outline"
          title={t('queue.answersNotSent', { count: answerCount })}
          onPress={() => navigation.navigate('PendingActions')}
        />
      )}
      <UnsentCard
        onPress={() =>
          dispatch(listOpened({ type: 'folder', folderId: draftsFolderId }))
        }
      />
      {sortCriticalFirst(notices)
        .slice(0, MAX_NOTICE_CARDS)
        .map(notice => (
          <NoticeCard key={notice.id} notice={notice} />
        ))}
      {notices.length > MAX_NOTICE_CARDS && (
        <NoticeSummary count={notices.length} />
      )}
    </>
  );
}
