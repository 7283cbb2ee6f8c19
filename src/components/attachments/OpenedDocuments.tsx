import type { Attachment } from '@siegelpost/contract';
import { partition } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getKnownMimeType } from '../../core/attachments/fileTypes';
import { pairSignatures } from '../../core/attachments/signatures';
import { useAppSelector } from '../../hooks/useStore';
import type { MessageAttachments } from '../../models/attachments';
import { selectMessageFiles } from '../../reducers/attachments';
import { Text } from '../../styles/Text';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { FileIcon } from './FileIcon';
import { useStoredFileStates } from './useStoredFileStates';

const MAX_ROW_COUNT = 4;

interface DocumentRowProps {
  icon: ReactNode;
  title: string;
  /** Null if it was opened. */
  warning: string | null;
}

function DocumentRow({ icon, title, warning }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      {icon}
      <View className="flex-1 items-start gap-0.5">
        <Text weight="bold" numberOfLines={2} className="self-stretch">
          {title}
        </Text>
        {warning === null ? (
          <Badge
            tone="success"
            icon="check"
            label={t('attachments.opened.yes')}
          />
        ) : (
          <Badge tone="attention" icon="eye-off-outline" label={warning} />
        )}
      </View>
    </View>
  );
}

/** Shows which documents of a message were opened on this device. */
export function OpenedDocuments(props: MessageAttachments): ReactNode {
  const { t } = useTranslation();
  useStoredFileStates(props);
  const { fileStates, openedIds } = useAppSelector(state =>
    selectMessageFiles(state, props.accountId, props.messageId),
  );
  const documents = useMemo(
    () => pairSignatures(props.attachments),
    [props.attachments],
  );
  if (documents.length === 0) {
    return null;
  }

  const openedIdSet = new Set(openedIds);
  const isUnopened = ({ file }: { file: Attachment }): boolean =>
    !openedIdSet.has(file.id);
  // A shortened list starts with the documents that need attention.
  const isShortened = documents.length > MAX_ROW_COUNT;
  const ordered = isShortened
    ? partition(documents, isUnopened).flat()
    : documents;
  const listedCount = isShortened ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT;
  const omitted = ordered.slice(listedCount);
  const unopenedCount = omitted.filter(isUnopened).length;

  return (
    <Card>
      {ordered.slice(0, listedCount).map(({ file, index }) => (
        <DocumentRow
          key={index}
          icon={
            <FileIcon mimeType={getKnownMimeType(file, fileStates[file.id])} />
          }
          title={file.fileName}
          warning={isUnopened({ file }) ? t('attachments.opened.no') : null}
        />
      ))}
      {isShortened && (
        <DocumentRow
          icon={<Avatar icon="file-multiple-outline" />}
          title={t('attachments.opened.more', { count: omitted.length })}
          warning={
            unopenedCount > 0
              ? t('attachments.opened.moreUnopened', { count: unopenedCount })
              : null
          }
        />
      )}
    </Card>
  );
}
