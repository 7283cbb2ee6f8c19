import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { type FileSource, getSourceFileName } from '../../models/attachments';
import type { MenuItem } from '../sheets/MenuSheet';
import { useSheets } from '../sheets/useSheets';
import type { StartExport } from './useFileExport';

type ShowFileMenu = (
  source: FileSource,
  signatures: readonly FileSource[],
) => void;

/** The ways in which one file can leave the app. */
export function useFileMenu(startExport: StartExport): ShowFileMenu {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showMenu } = useSheets();

  return (source, signatures) => {
    const isSigned = signatures.length > 0;
    showMenu({
      title: getSourceFileName(source),
      text: isSigned ? t('attachments.signatureNote') : undefined,
      items: compact<MenuItem | false>([
        {
          icon: 'open-in-new',
          label: t('attachments.openIn'),
          onPress: () => startExport({ target: 'share', sources: [source] }),
        },
        sharing.viewFile !== null && {
          icon: 'book-open-outline',
          label: t('attachments.openWith'),
          subtitle: t('attachments.openWithHint'),
          onPress: () => startExport({ target: 'view', sources: [source] }),
        },
        isSigned && {
          icon: 'signature-freehand',
          label: t('attachments.openInWithSignature'),
          subtitle: signatures.map(getSourceFileName).join(', '),
          onPress: () =>
            startExport({ target: 'share', sources: [source, ...signatures] }),
        },
        {
          icon: 'tray-arrow-down',
          label: t('attachments.save'),
          subtitle: t('attachments.saveHint'),
          onPress: () => startExport({ target: 'save', sources: [source] }),
        },
      ]),
    });
  };
}
