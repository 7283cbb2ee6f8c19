import { compact, noop } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '../../hooks/useStore';
import { type FileSource, getMessageFile } from '../../models/attachments';
import { downloadFile } from '../../reducers/attachments';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';

interface SignatureNoteProps {
  accountId: string;
  signatures: readonly FileSource[];
}

/** Also caches the signatures, so that they stay with their document offline. */
export function SignatureNote({
  accountId,
  signatures,
}: SignatureNoteProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const files = compact(signatures.map(getMessageFile));
    for (const { messageId, attachment } of files) {
      // "Save for offline" lists a signature that is still missing.
      dispatch(downloadFile(accountId, messageId, attachment)).catch(noop);
    }
  }, [dispatch, accountId, signatures]);

  return (
    <View className="flex-row items-center gap-2 border-t border-line bg-surface px-4 py-1.5">
      <Icon name="signature-freehand" size={16} color="muted" />
      <Text size="xs" color="muted" className="flex-1">
        {t('attachments.signatureNote')}
      </Text>
    </View>
  );
}
