import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileExport } from '../../components/attachments/useFileExport';
import { useFileMenu } from '../../components/attachments/useFileMenu';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { SignedFile } from '../../core/attachments/signatures';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type FileSource, getSourceFileName } from '../../models/attachments';
import { FilePreview } from './FilePreview';
import { PreviewFooter } from './PreviewFooter';
import { SignatureNote } from './SignatureNote';

export type PreviewEntry = SignedFile<FileSource>;

interface PreviewPagerProps {
  /** Empty while they load. */
  entries: readonly PreviewEntry[];
  /** The `index` of the entry to show first. */
  initialIndex: number;
}

/** Shows one file of a list at a time, with the actions on it. */
export function PreviewPager({
  entries,
  initialIndex,
}: PreviewPagerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useActiveAccount();
  const startExport = useFileExport(account.id);
  const showFileMenu = useFileMenu(startExport);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const entry = entries.find(({ index }) => index === currentIndex);

  return (
    <Screen
      header={
        <Header
          title={entry && getSourceFileName(entry.file)}
          subtitle={account.displayName}
          onClose={() => navigation.goBack()}
          actions={
            entry && (
              <IconButton
                icon="dots-vertical"
                label={t('attachments.preview.actions')}
                onPress={() => showFileMenu(entry.file, entry.signatures)}
              />
            )
          }
        />
      }
      footer={
        entry && (
          <PreviewFooter
            entries={entries}
            entry={entry}
            onSelect={({ index }) => setCurrentIndex(index)}
            onExport={target => startExport({ target, sources: [entry.file] })}
          />
        )
      }
    >
      {entry && entry.signatures.length > 0 && (
        <SignatureNote accountId={account.id} signatures={entry.signatures} />
      )}
      {entry && (
        <FilePreview
          key={entry.index}
          accountId={account.id}
          source={entry.file}
        />
      )}
    </Screen>
  );
}
