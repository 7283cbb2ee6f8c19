import type { Attachment } from '@siegelpost/contract';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import {
  getSignatureExtension,
  type SignedFile,
} from '../../core/attachments/signatures';
import { useFormats } from '../../hooks/useFormats';
import { useAppSelector } from '../../hooks/useStore';
import type { FileState } from '../../models/attachments';
import { selectIsOffline } from '../../reducers/connection';

/** The parts of a row's second line: size, signature and state. */
export function useRowStatus(
  { file, signatures: [signature] }: SignedFile<Attachment>,
  state: FileState | undefined,
): string[] {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const isOffline = useAppSelector(selectIsOffline);

  if (file.sizeBytes === 0) {
    return [t('attachments.row.empty')];
  }
  const total = formatSize(file.sizeBytes);
  const details = compact([
    total,
    signature &&
      t('attachments.row.withSignature', {
        extension: getSignatureExtension(signature.fileName),
      }),
  ]);
  switch (state?.status) {
    case undefined:
      return details;
    case 'remote':
      return [
        ...details,
        t(isOffline ? 'common.notAvailableOffline' : 'attachments.row.remote'),
      ];
    case 'loading': {
      const received = formatSize(state.receivedBytes);
      return [t('attachments.row.progress', { received, total })];
    }
    case 'cached':
      return [...details, t('attachments.row.cached')];
    case 'failed':
      return [...details, t(`attachments.failures.${state.failure}.title`)];
  }
}
