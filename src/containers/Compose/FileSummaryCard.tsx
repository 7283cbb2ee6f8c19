import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileIcon } from '../../components/attachments/FileIcon';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { detectMimeType } from '../../core/attachments/fileTypes';
import { Text } from '../../styles/Text';

/** Sheets are not virtualized. */
const MAX_ROW_COUNT = 10;

interface SummarizedFile {
  fileName: string;
  mimeType?: string;
}

interface FileSummaryCardProps<File> {
  files: readonly File[];
  getSubtitle?: (file: File) => string;
  /** A last row. */
  children?: ReactNode;
}

export function FileSummaryCard<File extends SummarizedFile>({
  files,
  getSubtitle,
  children,
}: FileSummaryCardProps<File>): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = files.length - MAX_ROW_COUNT;
  return (
    <Card>
      {files.slice(0, MAX_ROW_COUNT).map((file, index) => (
        <ListRow
          key={index}
          leading={
            <FileIcon mimeType={detectMimeType({ mimeType: '', ...file })} />
          }
          title={file.fileName}
          subtitle={getSubtitle?.(file)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text color="muted" className="px-4 py-3">
          {t('compose.files.more', { count: hiddenCount })}
        </Text>
      )}
      {children}
    </Card>
  );
}
