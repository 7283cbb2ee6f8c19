import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelButton } from '../../components/sheets/CancelButton';
import { SheetLayout } from '../../components/sheets/SheetLayout';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { FolderTree } from './FolderTree';
import { LastUpdated } from './LastUpdated';

/** The whole folder tree, for which the rail has no room. */
export function FolderSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useActiveAccount();
  return (
    <SheetLayout title={t('folders.allFolders')} text={account.displayName}>
      <FolderTree onFolderOpened={onClose} />
      <LastUpdated />
      <CancelButton label={t('common.close')} onPress={onClose} />
    </SheetLayout>
  );
}
