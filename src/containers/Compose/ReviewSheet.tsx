import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { CancelButton } from '../../components/sheets/CancelButton';
import { SheetLayout } from '../../components/sheets/SheetLayout';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useFormats } from '../../hooks/useFormats';
import { useAppSelector } from '../../hooks/useStore';
import {
  type Draft,
  findRepliedCourt,
  hasCourtRecipient,
  type OutboxItem,
} from '../../models/outbox';
import { selectIsOffline } from '../../reducers/connection';
import { Text } from '../../styles/Text';
import { CourtFileWarnings } from './CourtFileWarnings';
import { DraftFilesHeading } from './DraftFilesHeading';
import { FileSummaryCard } from './FileSummaryCard';
import { useCourtFindings } from './useCourtFindings';
import { useOutboxItem } from './useOutboxItem';

export type ReviewChoice =
  { type: 'send' } | { type: 'changeRecipient'; safeId: string };

function AddressCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const reference = draft.otherReference.trim();
  const details = compact([
    reference && t('compose.review.reference', { reference }),
    draft.requestAck && t('receipts.requestTitle'),
  ]);
  return (
    <Card>
      {draft.recipients.map(({ safeId, displayName, kind, city }) => (
        <ListRow
          key={safeId}
          leading={<Avatar name={displayName} kind={kind} />}
          title={displayName}
          subtitle={compact([t(`common.kinds.${kind}`), city]).join(' · ')}
        />
      ))}
      <View accessible className="px-4 py-3">
        <Text weight="semibold" numberOfLines={3}>
          {draft.subject}
        </Text>
        {details.length > 0 && (
          <Text size="xs" color="muted">
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** Memoized, so that a repair of all names renders it in the deferred pass. */
const FileReview = memo(function FileReview({
  item,
}: {
  item: OutboxItem;
}): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const { draftId, draft, attachments } = item;
  const findings = useCourtFindings(draftId, attachments);
  if (attachments.length === 0) {
    const isForCourt = hasCourtRecipient(draft);
    return (
      <Callout
        tone={isForCourt ? 'attention' : 'neutral'}
        icon="paperclip-off"
        text={t(
          isForCourt ? 'compose.court.noAttachment' : 'compose.review.noFiles',
        )}
      />
    );
  }
  return (
    <View className="gap-2">
      <DraftFilesHeading attachments={attachments} />
      <FileSummaryCard
        files={attachments}
        getSubtitle={file => formatSize(file.sizeBytes)}
      >
        {findings && (
          <CourtFileWarnings draftId={draftId} findings={findings} />
        )}
      </FileSummaryCard>
    </View>
  );
});

interface ReviewSheetProps {
  draftId: string;
  onClose: (choice?: ReviewChoice) => void;
}

/** The user's confirmation, without which nothing is sent. */
export function ReviewSheet({ draftId, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const item = useOutboxItem(draftId);
  const deferredItem = useDeferredValue(item);
  const isOffline = useAppSelector(selectIsOffline);
  if (!item) {
    return null;
  }
  const court = findRepliedCourt(item);
  return (
    <SheetLayout
      title={t('compose.review.title')}
      text={t('compose.review.from', { name: account.displayName })}
    >
      <AddressCard draft={item.draft} />
      {court && (
        <Callout
          tone="info"
          icon="information-outline"
          text={t('compose.review.appealNote', { name: court.displayName })}
          actions={[
            {
              label: t('compose.review.changeRecipient'),
              onPress: () =>
                onClose({ type: 'changeRecipient', safeId: court.safeId }),
            },
          ]}
        />
      )}
      <FileReview item={deferredItem ?? item} />
      {isOffline && (
        <Callout
          tone="info"
          icon="cloud-off-outline"
          text={t('compose.review.offlineNote')}
        />
      )}
      <Button
        icon="send-outline"
        label={t('compose.review.confirm')}
        onPress={() => onClose({ type: 'send' })}
      />
      <CancelButton onPress={onClose} />
    </SheetLayout>
  );
}
