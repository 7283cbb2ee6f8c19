import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDraftSummary } from '../../components/outbox/useDraftSummary';
import { SectionLabel } from '../../components/SectionLabel';
import { getReplyRecipients } from '../../core/outbox/replyTemplates';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useReplyTemplates } from '../../hooks/useReplyTemplates';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { MailMessage } from '../../models/mail';
import {
  type Draft,
  type DraftTemplate,
  isEditable,
} from '../../models/outbox';
import { selectLastExport } from '../../reducers/attachments';
import { selectMessage } from '../../reducers/mail';
import { createDraft, selectDrafts } from '../../reducers/outbox';
import type { RootState } from '../../reducers/rootReducer';

/** The message of this mailbox that a file last left from. */
function selectExportedMessage(
  state: RootState,
  accountId: string,
): MailMessage | undefined {
  const lastExport = selectLastExport(state, accountId);
  return lastExport
    ? selectMessage(state, accountId, lastExport.messageId)
    : undefined;
}

interface DraftChoiceProps {
  draft: Draft;
  onPress: () => void;
}

function DraftChoice({ draft, onPress }: DraftChoiceProps): ReactNode {
  const { subject, recipientNames } = useDraftSummary(draft);
  return (
    <ListRow
      leading={<Avatar icon="file-edit-outline" />}
      title={subject}
      subtitle={recipientNames}
      numberOfLines={2}
      hasChevron
      onPress={onPress}
    />
  );
}

/** The drafts of the active mailbox that files can go to, new ones included. */
export function IncomingDestinations({
  onSelect,
}: {
  onSelect: (draftId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { loadReplyTemplate } = useReplyTemplates();
  const accountId = useActiveAccount().id;
  const drafts = useAppSelector(state => selectDrafts(state, accountId));
  const exportedMessage = useAppSelector(state =>
    selectExportedMessage(state, accountId),
  );
  const editableDrafts = drafts.filter(isEditable);

  const selectNewDraft = (template: DraftTemplate): void =>
    onSelect(dispatch(createDraft(accountId, template)));

  return (
    <>
      <SectionLabel label={t('compose.incoming.destination')} />
      <Card>
        {exportedMessage && (
          <ListRow
            leading={<Avatar icon="reply-outline" tone="accent" />}
            title={t('compose.incoming.reply', {
              name: getReplyRecipients(exportedMessage)
                .map(({ displayName }) => displayName)
                .join(', '),
            })}
            subtitle={exportedMessage.subject}
            numberOfLines={2}
            hasChevron
            onPress={() =>
              void loadReplyTemplate(exportedMessage).then(selectNewDraft)
            }
          />
        )}
        <ListRow
          leading={<Avatar icon="pencil-outline" tone="accent" />}
          title={t('compose.titles.new')}
          hasChevron
          onPress={() => selectNewDraft({})}
        />
      </Card>
      {editableDrafts.length > 0 && (
        <>
          <SectionLabel label={t('compose.incoming.drafts')} />
          <Card>
            {editableDrafts.map(({ draftId, draft }) => (
              <DraftChoice
                key={draftId}
                draft={draft}
                onPress={() => onSelect(draftId)}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
